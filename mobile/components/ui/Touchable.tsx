import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { SIZE } from "@/constants/theme";

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Omit<PressableProps, "style" | "onPress">, Action {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, labelled, and dimmed under the finger. */
export function Touchable({ label, onPress, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: SIZE.touch, minWidth: SIZE.touch },
        style,
        pressed && { opacity: 0.6 },
      ]}
    />
  );
}
