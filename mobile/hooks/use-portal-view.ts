import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { PAGE_SIZE, type Bbox } from "@townmend/core";
import { useEffect, useEffectEvent } from "react";
import { useWindowDimensions } from "react-native";
import type { MapFocus } from "@/components/map/types";
import { MAP_FRESH_MS } from "@/constants/map";
import { fetchMunicipalities } from "@/services/places";
import { cameraFor, enclosingBbox, viewportAt } from "@/utils/map-view";
import { useMapView, type MapViewState } from "./use-map-view";
import { useHttp } from "./use-parts";
import type { Portal } from "./use-portal-state";
import { useSettled } from "./use-settled";

const WORLD: Bbox = [-180, -90, 180, 90];

/** The box around the covered municipalities, asked for while the address holds no view. */
export function useCoverage({ camera }: Portal): UseQueryResult<MapFocus> {
  const http = useHttp();
  return useQuery({
    queryKey: ["map", "coverage"],
    async queryFn() {
      // For a view of the world, the outlines that come along are a few points each.
      const { items } = await fetchMunicipalities(http, { bbox: WORLD, limit: PAGE_SIZE.max });
      return { bbox: enclosingBbox(items.map(({ bbox }) => bbox)) ?? WORLD };
    },
    enabled: !camera,
    staleTime: MAP_FRESH_MS,
  });
}

/** The area that the portal shows. The address follows the map whenever it has come to rest. */
export function usePortalView(portal: Portal, start: MapFocus, showsMap: boolean): MapViewState {
  const map = useMapView(start);
  const window = useWindowDimensions();

  const atRest = useSettled(map.view);
  const remember = useEffectEvent(() => portal.change({ camera: map.view }));
  useEffect(() => {
    if (atRest) remember();
  }, [atRest]);

  if (showsMap) return map;
  const size = map.view ?? window;
  return { ...map, view: viewportAt(cameraFor(map.mapProps.focus, size), size) };
}
