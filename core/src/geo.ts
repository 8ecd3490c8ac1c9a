export interface Point {
  lat: number;
  lng: number;
}

/** A map box in degrees. With `west > east` it lies across longitude 180. */
export type Bbox = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance. */
export function distanceM(a: Point, b: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudes = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const arc = haversine(b.lat - a.lat) + latitudes * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(arc)));
}

/** Brings any longitude into -180..180. */
export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function offsetPoint(from: Point, northM: number, eastM: number): Point {
  const metresPerLng = METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return {
    lat: Math.max(-90, Math.min(90, from.lat + northM / METRES_PER_DEGREE)),
    lng: wrapLng(from.lng + eastM / metresPerLng),
  };
}

/** The box that holds a circle of up to a few kilometres. */
export function bboxAround(centre: Point, radiusM: number): Bbox {
  const southWest = offsetPoint(centre, -radiusM, -radiusM);
  const northEast = offsetPoint(centre, radiusM, radiusM);
  const holdsPole = southWest.lat === -90 || northEast.lat === 90;
  return holdsPole
    ? [-180, southWest.lat, 180, northEast.lat]
    : [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** The box itself, or its two sides if it lies across longitude 180. */
export function splitBbox([west, south, east, north]: Bbox): Bbox[] {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function bboxContains(bbox: Bbox, { lat, lng }: Point): boolean {
  return splitBbox(bbox).some(
    ([west, south, east, north]) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
}

/** The public sees a place in whole steps of a thousandth of a degree. */
export const PUBLIC_STEPS_PER_DEGREE = 1000;

/** Degrees as the nearest whole number of public steps. */
export function toPublicSteps(degrees: number): number {
  // Adding 0 turns -0 into 0, which would otherwise tell the side of the equator.
  return Math.round(degrees * PUBLIC_STEPS_PER_DEGREE) + 0;
}

export function publicPoint({ lat, lng }: Point): Point {
  return {
    lat: toPublicSteps(lat) / PUBLIC_STEPS_PER_DEGREE,
    lng: toPublicSteps(lng) / PUBLIC_STEPS_PER_DEGREE,
  };
}
