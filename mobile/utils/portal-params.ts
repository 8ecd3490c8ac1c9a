import {
  idSchema,
  pointQuerySchema,
  queryNumberSchema,
  reportFilterSchema,
  type Point,
  type ReportFilter,
} from "@townmend/core";
import { z } from "zod";
import type { MapCamera } from "@/components/map/types";
import { WEB_APP_PATH } from "@/constants/config";
import { ZOOM } from "@/constants/map";
import { toQueryString } from "@/services/http";
import { CAMERA_DECIMALS } from "./map-view";

/** The portal's view, filters and open report, as they stand in its address. */
export type PortalParams = Partial<
  Record<"lat" | "lng" | "zoom" | "view" | keyof PortalFilter | "spot" | "report", string>
>;

export type PortalFilter = Omit<ReportFilter, "bbox">;

export interface PortalState {
  camera?: MapCamera;
  /** On a screen with room for only one, the list shows and not the map. */
  listed: boolean;
  filter: PortalFilter;
  /** The rounded point whose reports are open as a list. */
  spot?: Point;
  reportId?: string;
}

const zoomSchema = queryNumberSchema.pipe(z.number().min(ZOOM.min).max(ZOOM.max));

/** Each part is read on its own, so that a bad one is ignored and the rest still hold. */
export function readPortalParams(params: PortalParams = {}): PortalState {
  const { category, status, from, to } = reportFilterSchema.shape;
  const centre = pointQuerySchema.safeParse(params).data;
  const zoom = zoomSchema.safeParse(params.zoom).data;
  const [lat, lng] = String(params.spot).split(",");
  return {
    camera: centre && zoom ? { centre, zoom } : undefined,
    listed: params.view === "list",
    filter: {
      category: category.safeParse(params.category).data,
      status: status.safeParse(params.status).data,
      from: from.safeParse(params.from).data,
      to: to.safeParse(params.to).data,
    },
    spot: pointQuerySchema.safeParse({ lat, lng }).data,
    reportId: idSchema.safeParse(params.report).data,
  };
}

const rounded = (value: number, decimals: number): string =>
  String(Number(value.toFixed(decimals)));

/** Names every parameter, so that merging it into an address also removes what is gone. */
export function toPortalParams({
  camera,
  listed,
  filter,
  spot,
  reportId,
}: PortalState): PortalParams {
  return {
    lat: camera && rounded(camera.centre.lat, CAMERA_DECIMALS.degrees),
    lng: camera && rounded(camera.centre.lng, CAMERA_DECIMALS.degrees),
    zoom: camera && rounded(camera.zoom, CAMERA_DECIMALS.zoom),
    view: listed ? "list" : undefined,
    category: filter.category?.join() || undefined,
    status: filter.status?.join() || undefined,
    from: filter.from,
    to: filter.to,
    spot: spot && `${spot.lat},${spot.lng}`,
    report: reportId,
  };
}

export function portalPath(state: PortalState): string {
  return [`${WEB_APP_PATH}/portal`, toQueryString(toPortalParams(state))].filter(Boolean).join("?");
}
