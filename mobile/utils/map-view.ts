import { splitBbox, wrapLng, type Bbox, type Point } from "@townmend/core";
import type { MapCamera, MapFocus, MapSize, MapViewport } from "@/components/map/types";
import { ZOOM } from "@/constants/map";
import { clamp, lngNear, project, unproject, worldPx, type XY } from "./mercator";

const FIT_MARGIN_PX = 24;

/** An address holds the centre to about a metre. */
export const CAMERA_DECIMALS = { degrees: 5, zoom: 2 };

/** A box whose east may lie beyond 180, as the API takes it. */
function wrapped([west, south, east, north]: Bbox): Bbox {
  if (east - west >= 360) return [-180, south, 180, north];
  return [wrapLng(west), south, wrapLng(east), north];
}

function unwrapped([west, south, east, north]: Bbox): Bbox {
  return [west, south, east < west ? east + 360 : east, north];
}

/** Where a map of this size stands to show the focus. */
export function cameraFor(focus: MapFocus, { width, height }: MapSize, inset = 0): MapCamera {
  if ("centre" in focus) return focus;
  const [west, south, east, north] = unwrapped(focus.bbox);
  const from = project({ lat: north, lng: west });
  const to = project({ lat: south, lng: east });
  const room = (px: number): number => Math.max(1, px - 2 * FIT_MARGIN_PX);
  const fitting = Math.min(
    room(width) / (to.x - from.x),
    room(height - 2 * inset) / (to.y - from.y),
  );
  const { lat, lng } = unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  return {
    centre: { lat, lng: wrapLng(lng) },
    zoom: clamp(Math.floor(Math.log2(fitting / worldPx(0))), ZOOM.min, ZOOM.close),
  };
}

export function viewportAt({ centre, zoom }: MapCamera, { width, height }: MapSize): MapViewport {
  const { x, y } = project(centre);
  const [across, down] = [width / 2 / worldPx(zoom), height / 2 / worldPx(zoom)];
  const southWest = unproject({ x: x - across, y: y + down });
  const northEast = unproject({ x: x + across, y: y - down });
  return {
    centre: { lat: centre.lat, lng: wrapLng(centre.lng) },
    zoom,
    width,
    height,
    bbox: wrapped([southWest.lng, southWest.lat, northEast.lng, northEast.lat]),
  };
}

/** Pixels from the view's top left corner. */
export function pixelIn({ centre, zoom, width, height }: MapViewport, { lat, lng }: Point): XY {
  const middle = project(centre);
  const { x, y } = project({ lat, lng: lngNear(lng, centre.lng) });
  return {
    x: width / 2 + (x - middle.x) * worldPx(zoom),
    y: height / 2 + (y - middle.y) * worldPx(zoom),
  };
}

/** Whether two cameras differ by no more than an address can tell. */
export function isSameCamera(a: MapCamera, b: MapCamera): boolean {
  const apart = Math.hypot(a.centre.lat - b.centre.lat, wrapLng(a.centre.lng - b.centre.lng));
  return (
    apart < 10 ** -CAMERA_DECIMALS.degrees &&
    Math.abs(a.zoom - b.zoom) < 10 ** -CAMERA_DECIMALS.zoom
  );
}

/** The view's box, grown to the lines of a grid, so that small pans ask for the same box. */
export function snappedBbox({ bbox, zoom }: MapViewport): Bbox {
  const step = 360 / 2 ** Math.floor(zoom);
  const down = (degrees: number): number => Math.floor(degrees / step) * step;
  const up = (degrees: number): number => Math.ceil(degrees / step) * step;
  const [west, south, east, north] = unwrapped(bbox);
  return wrapped([down(west), Math.max(-90, down(south)), up(east), Math.min(90, up(north))]);
}

/** The narrowest box that holds them all, which may lie across longitude 180. */
export function enclosingBbox(boxes: Bbox[]): Bbox | undefined {
  const sides = boxes.flatMap(splitBbox).sort(([a], [b]) => a - b);
  if (sides.length === 0) return undefined;

  // It leaves out the widest stretch of longitudes that no box touches.
  let reached = Math.max(...sides.map(([, , east]) => east));
  let turn = 360;
  let gap = { degrees: 0, from: 180, to: -180 };
  for (const [west, , east] of sides) {
    const degrees = west + turn - reached;
    if (degrees > gap.degrees) gap = { degrees, from: reached, to: west };
    reached = turn ? east : Math.max(reached, east);
    turn = 0;
  }
  const latitudes = sides.flatMap(([, south, , north]) => [south, north]);
  return [gap.to, Math.min(...latitudes), gap.from, Math.max(...latitudes)];
}
