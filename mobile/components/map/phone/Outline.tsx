import { memo, type ReactNode } from "react";
import { Polygon, type LatLng } from "react-native-maps";
import { MAP_COLORS } from "@/constants/map-colors";
import { useScheme } from "@/hooks/use-theme";
import { toLatLng } from "./coordinates";

const toRing = (ring: number[][]): LatLng[] =>
  ring.map(([lng = 0, lat = 0]) => toLatLng({ lat, lng }));

/** One polygon of a municipality's boundary. `rings` is GeoJSON: the outer ring, then the holes. */
export const Outline = memo(function Outline({ rings }: { rings: number[][][] }): ReactNode {
  const colors = MAP_COLORS[useScheme()];
  const [outerRing = [], ...holes] = rings.map(toRing);
  return (
    <Polygon
      coordinates={outerRing}
      holes={holes}
      fillColor={colors.covered}
      strokeColor={colors.boundary}
      strokeWidth={2}
      // A tap has to reach the map, to place the pin.
      tappable={false}
    />
  );
});
