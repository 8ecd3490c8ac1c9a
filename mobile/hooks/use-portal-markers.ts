import { useQuery, skipToken, type UseQueryResult } from "@tanstack/react-query";
import { PAGE_SIZE, type CellsQuery, type Point } from "@townmend/core";
import { useMemo } from "react";
import type { MapMarker } from "@/components/map/types";
import { ZOOM } from "@/constants/map";
import { MAP } from "@/constants/wording/map";
import { PORTAL } from "@/constants/wording/portal";
import type { Http } from "@/services/http";
import { fetchCells, fetchPublicReports } from "@/services/portal";
import { snappedBbox } from "@/utils/map-view";
import { useClusterMarkers, type ClusterPoint } from "./use-cluster-markers";
import type { MapViewState } from "./use-map-view";
import { useHttp } from "./use-parts";
import { useFollowingView } from "./use-portal-reports";
import type { Portal } from "./use-portal-state";

interface PortalCell extends ClusterPoint {
  /** All its reports are known to lie on its point, so no zoom would part them. */
  isSpot: boolean;
  reportId?: string;
}

const ZOOM_STEP = 2;

const keyOf = ({ lat, lng }: Point): string => `${lat} ${lng}`;

/** The cells of a view. If one page holds all their reports, a lone report is shown as itself. */
async function readCells(http: Http, { zoom, ...filter }: CellsQuery): Promise<PortalCell[]> {
  const { items: cells } = await fetchCells(http, { ...filter, zoom });
  const total = cells.reduce((sum, { count }) => sum + count, 0);
  const fitsPage = total > 0 && total <= PAGE_SIZE.max;
  const reports = fitsPage
    ? (await fetchPublicReports(http, { ...filter, limit: total })).items
    : [];

  return cells.map((cell) => {
    const key = keyOf(cell);
    const known = reports.filter((report) => keyOf(report) === key);
    const lone = cell.count === 1 ? known[0] : undefined;
    return {
      ...cell,
      key,
      isSpot: cell.count === 1 || cell.count === known.length || zoom >= ZOOM.close,
      label: lone ? PORTAL.marker(lone) : MAP.reports(cell.count),
      status: lone?.status,
      reportId: lone?.id,
    };
  });
}

export function usePortalMarkers(
  { filter, spot, reportId, change }: Portal,
  { view, goTo }: MapViewState,
): { markers: MapMarker[]; query: UseQueryResult } {
  const http = useHttp();
  const asked = view && { ...filter, bbox: snappedBbox(view), zoom: Math.floor(view.zoom) };
  const query = useQuery({
    queryKey: ["reports", "portal", "cells", asked],
    queryFn: asked ? () => readCells(http, asked) : skipToken,
    ...useFollowingView(),
  });

  const openKey = spot && keyOf(spot);
  const cells = useMemo(
    () =>
      (query.data ?? []).map((cell) => ({
        ...cell,
        selected: cell.key === openKey || (reportId !== undefined && cell.reportId === reportId),
      })),
    [query.data, openKey, reportId],
  );

  const markers = useClusterMarkers(cells, { view, goTo }, ([{ lat, lng, ...cell }]) => {
    if (cell.reportId) change({ reportId: cell.reportId });
    else if (cell.isSpot) change({ spot: { lat, lng } });
    else if (view)
      goTo({ centre: { lat, lng }, zoom: Math.min(view.zoom + ZOOM_STEP, ZOOM.close) });
  });
  return { markers, query };
}
