import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { TYPE, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centred?: boolean;
}

export function Text({
  variant = "body",
  color = "ink",
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const look = { color: useColors()[color], flexShrink: 1, maxWidth: "100%" } as const;
  return (
    <NativeText
      {...rest}
      style={[TYPE[variant], look, centred && { textAlign: "center" }, style]}
    />
  );
}
