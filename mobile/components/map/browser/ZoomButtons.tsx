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

/** The part of the map that the buttons cover. */
export function zoomButtonsRect({ width }: MapSize, inset: number): Rect {
  const bottom = inset + 2 * (GAP + SIZE.touch);
  return { left: width - GAP - SIZE.touch, top: inset, right: width, bottom };
}

export function ZoomButtons({ inset }: { inset: number }): ReactNode {
  const { map, view } = useStage();
  return (
    <Column gap={GAP} style={{ position: "absolute", top: inset + GAP, right: GAP }}>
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
