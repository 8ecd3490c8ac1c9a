import type { Point, Status } from "@townmend/core";
import { useMemo } from "react";
import Supercluster from "supercluster";
import type { MapMarker } from "@/components/map/types";
import { TILE_PX, ZOOM } from "@/constants/map";
import { MAP } from "@/constants/wording/map";
import type { MapViewState } from "./use-map-view";

/** One report, or a cell that stands for `count` of them. */
export interface ClusterPoint extends Point {
  key: string;
  label: string;
  status?: Status;
  count?: number;
  selected?: boolean;
}

interface Sum {
  count: number;
  selected: boolean;
}

const RADIUS_PX = 56;

function indexOf(points: ClusterPoint[]): Supercluster<Sum & { index: number }, Sum> {
  return new Supercluster<Sum & { index: number }, Sum>({
    radius: RADIUS_PX,
    extent: TILE_PX,
    maxZoom: ZOOM.max,
    map: ({ count, selected }) => ({ count, selected }),
    reduce(sum, { count, selected }) {
      sum.count += count;
      sum.selected ||= selected;
    },
  }).load(
    points.map(({ lat, lng, count = 1, selected = false }, index) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [lng, lat] },
      properties: { count, selected, index },
    })),
  );
}

/**
 * The markers in view, with points that would overlap joined. Pressing a cluster zooms in until it
 * parts. `onOpen` gets a pressed point, or all those that no zoom can part.
 */
export function useClusterMarkers<Item extends ClusterPoint>(
  points: Item[],
  { view, goTo }: Pick<MapViewState, "view" | "goTo">,
  onOpen: (points: [Item, ...Item[]]) => void,
): MapMarker[] {
  const clusters = useMemo(() => indexOf(points), [points]);
  if (!view) return [];

  return clusters.getClusters(view.bbox, view.zoom).map(({ geometry, properties }) => {
    if (!("cluster" in properties)) {
      const point = points[properties.index] as Item;
      return { ...point, onPress: () => onOpen([point]) };
    }
    const { cluster_id: id, count, selected } = properties;
    const [lng, lat] = geometry.coordinates as [number, number];

    function onPress(): void {
      const zoom = clusters.getClusterExpansionZoom(id);
      if (zoom <= ZOOM.max) return goTo({ centre: { lat, lng }, zoom });
      const leaves = clusters.getLeaves(id, Infinity);
      onOpen(leaves.map((leaf) => points[leaf.properties.index]) as [Item, ...Item[]]);
    }
    const key = `cluster ${lat} ${lng}`;
    return { key, lat, lng, count, selected, label: MAP.reports(count), onPress };
  });
}
