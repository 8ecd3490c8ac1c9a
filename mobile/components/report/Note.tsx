import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { tint, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

/** Somebody's own words, with an accent edge. Nothing if there are none. */
export function Note({
  text,
  color = "brand",
}: {
  text: string | null;
  color?: ColorName;
}): ReactNode {
  const accent = useColors()[color];
  if (!text) return null;
  return (
    <View
      style={{
        paddingVertical: 10,
        paddingHorizontal: 12,
        borderRadius: 8,
        borderLeftWidth: 3,
        borderColor: accent,
        backgroundColor: tint(accent),
      }}
    >
      <Text selectable>{text}</Text>
    </View>
  );
}
