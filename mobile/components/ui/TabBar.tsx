import { BlurView } from "expo-blur";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOW, tint } from "@/constants/theme";
import { TABS } from "@/constants/wording/tabs";
import { useIsWide } from "@/hooks/use-layout";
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

export function TabBar({ items }: { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  const share = 100 / items.length;
  const position = items.findIndex(({ selected }) => selected);
  return (
    <View
      role="navigation"
      style={[
        styles.dock,
        useIsWide() && styles.dockLeft,
        { bottom: useSafeAreaInsets().bottom + MARGIN },
      ]}
    >
      <View style={styles.pill}>
        <BlurView tint={useScheme()} intensity={60} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, styles.glass]} />
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            style={{
              position: "absolute",
              top: 0,
              bottom: 0,
              width: `${share}%`,
              left: `${share * position}%`,
              transitionProperty: "left",
              transitionDuration: 180,
            }}
          >
            <View style={styles.highlight} />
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
  // Under the list of a wide screen, which leaves the open report its full height.
  dockLeft: { alignItems: "flex-start", left: 20 },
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
  tabs: { flex: 1, flexDirection: "row" },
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
