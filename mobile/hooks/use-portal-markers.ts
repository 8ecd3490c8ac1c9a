import { useQuery, skipToken, type UseQueryResult } from "@tanstack/react-query";
import { PAGE_SIZE, type CellsQuery, type Point, type PublicReport } from "@townmend/core";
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

/** Makes one cell for each rounded point. A point with a single report shows that report. */
function groupByPoint(reports: PublicReport[]): PortalCell[] {
  const cells = new Map<string, PortalCell>();
  for (const report of reports) {
    const { id, lat, lng, status } = report;
    const key = keyOf(report);
    const count = (cells.get(key)?.count ?? 0) + 1;
    const details =
      count === 1
        ? { label: PORTAL.marker(report), status, reportId: id }
        : { label: MAP.reports(count) };
    cells.set(key, { key, lat, lng, count, isSpot: true, ...details });
  }
  return [...cells.values()];
}

/**
 * The cells of a view. If one page holds all their reports, those replace the server's cells, so
 * that pressing a cluster zooms in exactly as far as it takes to split it.
 */
async function readCells(http: Http, { zoom, ...filter }: CellsQuery): Promise<PortalCell[]> {
  const { items: cells } = await fetchCells(http, { ...filter, zoom });
  const total = cells.reduce((sum, { count }) => sum + count, 0);
  if (total > 0 && total <= PAGE_SIZE.max) {
    const page = await fetchPublicReports(http, { ...filter, limit: PAGE_SIZE.max });
    if (!page.nextCursor) return groupByPoint(page.items);
  }
  return cells.map((cell) => ({
    ...cell,
    key: keyOf(cell),
    isSpot: cell.count === 1 || zoom >= ZOOM.close,
    label: MAP.reports(cell.count),
  }));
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
    if (cell.reportId) change({ reportId: cell.reportId, spot: undefined });
    else if (cell.isSpot) change({ reportId: undefined, spot: { lat, lng } });
    else if (view)
      goTo({ centre: { lat, lng }, zoom: Math.min(view.zoom + ZOOM_STEP, ZOOM.close) });
  });
  return { markers, query };
}
