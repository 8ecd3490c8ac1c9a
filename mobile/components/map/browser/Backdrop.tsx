import { tileLayer } from "leaflet";
import { useEffect, type ReactNode } from "react";
import { Text } from "@/components/ui/Text";
import { PIN_PX, ZOOM } from "@/constants/map";
import { useMapScenery } from "@/hooks/use-map-scenery";
import { themed } from "@/hooks/use-theme";
import { squareAround } from "@/utils/map-names";
import { pixelIn } from "@/utils/map-view";
import { markerPx } from "../MarkerFace";
import type { MapMarker, TownMapProps } from "../types";
import { Ground } from "./Ground";
import { Names } from "./Names";
import { useStage } from "./stage";
import { zoomButtonsRect } from "./ZoomButtons";

interface Props extends Pick<TownMapProps, "pin"> {
  markers: MapMarker[];
  inset: number;
}

/** All that lies under the markers: tiles or our own ground, the towns, and the names. */
export function Backdrop({ markers, pin, inset }: Props): ReactNode {
  const styles = useStyles();
  const { map, view } = useStage();
  const { tiles, scenery } = useMapScenery(view);

  useEffect(() => {
    if (!tiles) return;
    const layer = tileLayer(tiles.url, { maxZoom: ZOOM.max, zIndex: 0 }).addTo(map);
    return () => void layer.remove();
  }, [map, tiles]);

  const tip = pin ? pixelIn(view, pin) : undefined;
  const obstacles = [
    zoomButtonsRect(view, inset),
    // A name may run under a marker's halo.
    ...markers.map((marker) => squareAround(pixelIn(view, marker), markerPx(marker) / 3)),
    ...(tip ? [squareAround({ x: tip.x, y: tip.y - PIN_PX / 2 }, PIN_PX / 2)] : []),
  ];
  return (
    <>
      <Ground scenery={scenery} />
      <Names scenery={scenery} obstacles={obstacles} interest={tip} isOverTiles={Boolean(tiles)} />
      {tiles?.credit ? (
        <Text variant="caption" color="muted" style={[styles.credit, { bottom: inset }]}>
          {tiles.credit}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = themed((colors) => ({
  credit: {
    position: "absolute",
    maxWidth: "75%",
    margin: 6,
    borderRadius: 6,
    paddingHorizontal: 6,
    paddingVertical: 1,
    backgroundColor: colors.surface,
  },
}));
