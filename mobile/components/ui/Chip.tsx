import type { ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { RADIUS, SIZE, type ColorName } from "@/constants/theme";
import { useIsWide } from "@/hooks/use-layout";
import { themed, useColors } from "@/hooks/use-theme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable, type Action } from "./Touchable";

interface Props extends Action {
  /** Left out for a chip that opens something and is no toggle. */
  selected?: boolean;
  icon?: IconName;
  dot?: ColorName;
  count?: number;
}

/** How a toggle button says that it is on: browsers and phones name the state differently. */
export function toggleState(on: boolean | undefined): object {
  return { [Platform.OS === "web" ? "aria-pressed" : "aria-selected"]: on };
}

export function Chip({ label, onPress, selected, icon, dot, count }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const content = selected ? "onBrand" : "ink";
  const number = count?.toLocaleString("en");
  return (
    <Touchable
      label={number ? `${label}, ${number}` : label}
      onPress={onPress}
      {...toggleState(selected)}
      style={styles.target}
    >
      <Row gap={6} style={[styles.pill, selected && styles.selected]}>
        {dot && (
          <View style={[styles.dot, { backgroundColor: colors[selected ? content : dot] }]} />
        )}
        {icon && <Icon name={icon} color={content} size={17} />}
        <Text variant="label" color={content} numberOfLines={2}>
          {label}
        </Text>
        {number !== undefined && (
          <Text variant="small" color={selected ? content : "muted"} style={styles.count}>
            {number}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

/** A line of chips in a padded page. It scrolls from edge to edge on a phone, and wraps if wide. */
export function ChipBar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useIsWide()) return <ChipGroup label={label}>{children}</ChipGroup>;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  target: {
    justifyContent: "center",
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    maxWidth: "100%",
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    justifyContent: "center",
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  dot: { width: 8, height: 8, borderRadius: 4 },
  count: { flexShrink: 0 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZE.pagePadding },
  barContent: { gap: 6, paddingHorizontal: SIZE.pagePadding },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
}));
