import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  gap?: number;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 12, fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 8,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

/** Puts its children side by side where there is room, and one below the other where there is not. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={18} style={styles.columns}>
      {Children.map(children, (child) => (
        <Column gap={18} style={styles.column}>
          {child}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
