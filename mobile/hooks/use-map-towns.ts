import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { PAGE_SIZE, type Bbox, type Municipality } from "@townmend/core";
import type { MapViewport } from "@/components/map/types";
import { MAP_FRESH_MS } from "@/constants/map";
import type { Http } from "@/services/http";
import { fetchMunicipalities } from "@/services/places";
import { snappedBbox } from "@/utils/map-view";
import { useHttp } from "./use-parts";

const NONE: Municipality[] = [];

/** With more than this in view, each is a speck. */
const MAX_TOWNS = 2000;

async function readTowns(http: Http, bbox: Bbox, signal: AbortSignal): Promise<Municipality[]> {
  const towns: Municipality[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchMunicipalities(http, { bbox, cursor, limit: PAGE_SIZE.max });
    towns.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && towns.length < MAX_TOWNS && !signal.aborted);
  return towns;
}

/** The covered municipalities in and just around a view. None while they cannot be had. */
export function useMapTowns(view: MapViewport | undefined): Municipality[] {
  const http = useHttp();
  const bbox = view && snappedBbox(view);
  const { data } = useQuery({
    queryKey: ["map", "towns", bbox],
    queryFn: bbox ? ({ signal }) => readTowns(http, bbox, signal) : skipToken,
    staleTime: MAP_FRESH_MS,
    placeholderData: keepPreviousData,
  });
  return data ?? NONE;
}
