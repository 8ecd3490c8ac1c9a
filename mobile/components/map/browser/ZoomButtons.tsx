import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/Button";
import { ZOOM } from "@/constants/map";
import { RADIUS, SHADOW, SIZE } from "@/constants/theme";
import { MAP } from "@/constants/wording/map";
import { themed } from "@/hooks/use-theme";
import type { Rect } from "@/utils/map-shapes";
import type { MapSize } from "../types";
import { useStage } from "./stage";

const MARGIN = 12;

/** The part of the map that the buttons cover. */
export function zoomButtonsRect({ width, height }: MapSize, inset: number): Rect {
  const [right, bottom] = [width - MARGIN, height - inset - MARGIN];
  return { left: right - SIZE.touch, top: bottom - 2 * SIZE.touch, right, bottom };
}

export function ZoomButtons({ inset }: { inset: number }): ReactNode {
  const styles = useStyles();
  const { map, view } = useStage();
  return (
    <View style={[styles.group, { bottom: inset + MARGIN }]}>
      <IconButton
        icon="add"
        label={MAP.zoomIn}
        disabled={view.zoom >= ZOOM.max}
        onPress={() => map.zoomIn()}
      />
      <View style={styles.divider} />
      <IconButton
        icon="remove"
        label={MAP.zoomOut}
        disabled={view.zoom <= ZOOM.min}
        onPress={() => map.zoomOut()}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  group: {
    position: "absolute",
    right: MARGIN,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  divider: { height: 1, marginHorizontal: 10, backgroundColor: colors.line },
}));
