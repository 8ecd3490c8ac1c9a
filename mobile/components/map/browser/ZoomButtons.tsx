import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { ZOOM } from "@/constants/map";
import { SIZE } from "@/constants/theme";
import { MAP } from "@/constants/wording/map";
import type { Rect } from "@/utils/map-shapes";
import type { MapSize } from "../types";
import { useStage } from "./stage";

const GAP = 8;
const MARGIN = 12;

/** The part of the map that the buttons cover. */
export function zoomButtonsRect({ width, height }: MapSize, inset: number): Rect {
  const [right, bottom] = [width - MARGIN, height - inset - MARGIN];
  return { left: right - SIZE.touch, top: bottom - GAP - 2 * SIZE.touch, right, bottom };
}

export function ZoomButtons({ inset }: { inset: number }): ReactNode {
  const { map, view } = useStage();
  return (
    <Column gap={GAP} style={{ position: "absolute", bottom: inset + MARGIN, right: MARGIN }}>
      <IconButton
        look="raised"
        icon="add"
        label={MAP.zoomIn}
        disabled={view.zoom >= ZOOM.max}
        onPress={() => map.zoomIn()}
      />
      <IconButton
        look="raised"
        icon="remove"
        label={MAP.zoomOut}
        disabled={view.zoom <= ZOOM.min}
        onPress={() => map.zoomOut()}
      />
    </Column>
  );
}
