import type { Municipality } from "@townmend/core";
import { memo, type ReactNode } from "react";
import { Polygon, type LatLng } from "react-native-maps";
import { MAP_COLORS } from "@/constants/map-colors";
import { useScheme } from "@/hooks/use-theme";
import { toLatLng } from "./coordinates";

const toRing = (ring: number[][]): LatLng[] =>
  ring.map(([lng = 0, lat = 0]) => toLatLng({ lat, lng }));

export const Outlines = memo(function Outlines({ towns }: { towns: Municipality[] }): ReactNode {
  const colors = MAP_COLORS[useScheme()];
  return towns.flatMap(({ id, boundary }) =>
    boundary.coordinates.map(([outer = [], ...holes], part) => (
      <Polygon
        key={`${id} ${part}`}
        coordinates={toRing(outer)}
        holes={holes.map(toRing)}
        fillColor={colors.covered}
        strokeColor={colors.boundary}
        strokeWidth={2}
        // A tap has to reach the map, to place the pin.
        tappable={false}
      />
    )),
  );
});
