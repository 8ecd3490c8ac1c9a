import type { ReactNode } from "react";
import { View } from "react-native";
import { themed } from "@/hooks/use-theme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { marginVertical: 4, borderRadius: 3, overflow: "hidden", backgroundColor: colors.line },
  bar: { height: 6, backgroundColor: colors.brand },
}));
