import type { Point } from "@townmend/core";
import { TILE_PX } from "@/constants/map";

export interface XY {
  x: number;
  y: number;
}

/** Where the square map of the world ends. */
const MAX_LAT = 85.0511287798;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** The width of the world in pixels. */
export function worldPx(zoom: number): number {
  return TILE_PX * 2 ** zoom;
}

/** Web Mercator, with the world from 0 to 1 and its north-west corner at 0, 0. */
export function project({ lat, lng }: Point): XY {
  const stretched = Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE));
  return { x: 0.5 + lng / 360, y: 0.5 - stretched / (2 * Math.PI) };
}

export function unproject({ x, y }: XY): Point {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lng: (x - 0.5) * 360 };
}

/** The map repeats sideways. This is the longitude in the copy of the world nearest to `near`. */
export function lngNear(lng: number, near: number): number {
  return lng + 360 * Math.round((near - lng) / 360);
}
