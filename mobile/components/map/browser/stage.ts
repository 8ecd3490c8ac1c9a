import type { Point } from "@townmend/core";
import type { Map as LeafletMap } from "leaflet";
import { lngNear } from "@/utils/mercator";
import { requiredContext } from "@/utils/required-context";
import type { MapViewport } from "../types";

/** A running map and what it showed when it last came to rest. */
export interface Stage {
  map: LeafletMap;
  view: MapViewport;
}

export const [StageContext, useStage] = requiredContext<Stage>("Stage");

/** A point in the copy of the world that the map is showing. */
export function nearestCopy(map: LeafletMap, { lat, lng }: Point): Point {
  return { lat, lng: lngNear(lng, map.getCenter().lng) };
}
