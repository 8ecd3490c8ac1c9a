import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { PAGE_SIZE, type Municipality } from "@townmend/core";
import type { MapViewport } from "@/components/map/types";
import { MAP_FRESH_MS } from "@/constants/map";
import { fetchMunicipalities } from "@/services/places";
import { snappedBbox } from "@/utils/map-view";
import { useHttp } from "./use-parts";

const NONE: Municipality[] = [];

/** The covered municipalities in and just around a view. None while they cannot be had. */
export function useMapTowns(view: MapViewport | undefined): Municipality[] {
  const http = useHttp();
  const bbox = view && snappedBbox(view);
  const { data } = useQuery({
    queryKey: ["map", "towns", bbox],
    queryFn: bbox ? () => fetchMunicipalities(http, { bbox, limit: PAGE_SIZE.max }) : skipToken,
    staleTime: MAP_FRESH_MS,
    placeholderData: keepPreviousData,
  });
  return data?.items ?? NONE;
}
