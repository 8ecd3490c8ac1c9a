import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { MapSettings } from "@townmend/core";
import { useMemo, useState } from "react";
import type { MapViewport } from "@/components/map/types";
import { MAP_FRESH_MS, ZOOM } from "@/constants/map";
import { loadCountries } from "@/services/countries";
import { fetchMapSettings, fetchStreets } from "@/services/places";
import { streetShape, townShape, type Scenery } from "@/utils/map-shapes";
import { snappedBbox } from "@/utils/map-view";
import { useMapTowns } from "./use-map-towns";
import { useHttp } from "./use-parts";

/** What the browser's map draws in a view. Whatever cannot be had is left out without a word. */
export function useMapScenery(view: MapViewport): Partial<MapSettings> & { scenery: Scenery } {
  const http = useHttp();
  const settings = useQuery({
    queryKey: ["map", "settings"],
    queryFn: () => fetchMapSettings(http),
    staleTime: MAP_FRESH_MS,
  });
  const tiles = settings.data?.tiles;
  const drawsGround = !settings.isPending && !tiles;

  // The fine coast is a large download, which waits until somebody moves the map.
  const [opening] = useState(view);
  const detail = view === opening || view.zoom < ZOOM.fineCoast ? "coarse" : "fine";
  const showsCoast = drawsGround && view.zoom <= ZOOM.lastCoast[detail];
  const { data: countries } = useQuery({
    queryKey: ["map", "countries", detail],
    queryFn: () => loadCountries(detail),
    enabled: showsCoast,
    staleTime: "static",
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  const showsStreets = drawsGround && view.zoom >= ZOOM.streets;
  const bbox = snappedBbox(view);
  const { data: streetPage } = useQuery({
    queryKey: ["map", "streets", bbox],
    queryFn: () => fetchStreets(http, bbox),
    enabled: showsStreets,
    staleTime: MAP_FRESH_MS,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  const towns = useMapTowns(view);
  const scenery = useMemo(
    () => ({
      countries: showsCoast ? countries : undefined,
      towns: towns.map(townShape),
      streets: showsStreets && streetPage ? streetPage.items.map(streetShape) : [],
    }),
    [showsCoast, countries, towns, showsStreets, streetPage],
  );
  return { tiles, scenery };
}
