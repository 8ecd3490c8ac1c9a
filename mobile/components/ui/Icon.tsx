import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { MaterialIcons } from "@/constants/icon-set";
import { tint, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ name, color = "ink", size = 22 }: Props): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ name, color = "link", size = 40 }: Props): ReactNode {
  const colors = useColors();
  const backgroundColor = color === "link" ? tint(colors.brand, 0.2) : tint(colors[color]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} color={color} size={size * 0.55} />
    </View>
  );
}
