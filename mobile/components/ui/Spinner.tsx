import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { COMMON } from "@/constants/wording/common";
import { useColors } from "@/hooks/use-theme";

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      // The native ActivityIndicator ignores aria-label.
      accessibilityLabel={COMMON.loading}
      size="large"
      color={useColors().brand}
      style={{ flexGrow: 1, padding: 24 }}
    />
  );
}
