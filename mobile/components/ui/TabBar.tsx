import { BlurView } from "expo-blur";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOW, tint } from "@/constants/theme";
import { TABS } from "@/constants/wording/tabs";
import { themed, useScheme } from "@/hooks/use-theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type Action } from "./Touchable";

export interface TabItem extends Action {
  icon: IconName;
  selected: boolean;
  unread?: number;
}

const HEIGHT = 62;
const MARGIN = 8;
const RAIL_TAB_WIDTH = 72;
export const TAB_BAR_COVER = HEIGHT + MARGIN;

function TabButton({ label, icon, selected, unread = 0, onPress }: TabItem): ReactNode {
  const styles = useStyles();
  const color = selected ? "onBrand" : "muted";
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      label={unread > 0 ? TABS.withUnread(label, unread) : label}
      style={styles.tab}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.word}
      >
        {label}
      </Text>
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="surface" allowFontScaling={false} style={styles.word}>
            {Math.min(unread, 99)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** A floating pill at the bottom, or a navigation rail beside the screen when `vertical`. */
export function TabBar({ items, vertical }: { items: TabItem[]; vertical: boolean }): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const selectedIndex = items.findIndex(({ selected }) => selected);
  const tabSize = `${100 / items.length}%` as const;
  const tabOffset = `${(100 * selectedIndex) / items.length}%` as const;
  const highlightFrame = vertical
    ? { left: 0, right: 0, top: tabOffset, height: tabSize }
    : { top: 0, bottom: 0, left: tabOffset, width: tabSize };
  const containerStyle = vertical
    ? [styles.rail, { paddingTop: insets.top + MARGIN, paddingLeft: insets.left + MARGIN }]
    : [styles.dock, { bottom: insets.bottom + MARGIN }];

  return (
    <View role="navigation" style={containerStyle}>
      <View
        style={vertical ? { width: RAIL_TAB_WIDTH, height: HEIGHT * items.length } : styles.pill}
      >
        {!vertical && (
          <>
            <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
            <View style={[StyleSheet.absoluteFill, styles.glass]} />
          </>
        )}
        <View role="tablist" style={[styles.tabs, { flexDirection: vertical ? "column" : "row" }]}>
          <Animated.View
            style={{
              ...highlightFrame,
              position: "absolute",
              transitionProperty: ["left", "top"],
              transitionDuration: 180,
            }}
          >
            <View style={[styles.highlight, vertical && { borderRadius: RADIUS.card }]} />
          </Animated.View>
          {items.map((item) => (
            <TabButton key={item.label} {...item} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: {
    position: "absolute",
    left: MARGIN,
    right: MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  rail: {
    paddingRight: MARGIN,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  pill: {
    width: "100%",
    maxWidth: 366,
    height: HEIGHT,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: "hidden",
    boxShadow: SHADOW.floating,
  },
  glass: { backgroundColor: tint(colors.surface, 0.86) },
  tabs: { flex: 1 },
  highlight: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: RADIUS.pill,
  },
  // Like the systems' own tab bars, this one keeps its size when text is enlarged.
  word: { fontSize: 10.5, lineHeight: 14 },
  badge: {
    position: "absolute",
    top: 3,
    left: "55%",
    minWidth: 18,
    alignItems: "center",
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));
