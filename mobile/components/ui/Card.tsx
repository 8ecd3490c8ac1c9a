import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SHADOW } from "@/constants/theme";
import { themed } from "@/hooks/use-theme";

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.surface, styles.padded, style]} />;
}

export function BrandCard({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().brand}>{children}</View>;
}

/** Rows on one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.card,
    overflow: "hidden",
  },
  brand: { gap: 14, padding: 18, borderRadius: RADIUS.hero, backgroundColor: colors.brand },
  padded: { padding: 16, gap: 12 },
  // Every row has a line above it. The first one's is pushed out of the card.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderColor: colors.line },
}));
