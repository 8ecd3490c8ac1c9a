import type { Municipality, Point, Street } from "@townmend/core";
import { lngNear, project, type XY } from "./mercator";

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A projected line or ring, with the rectangle around it. */
export interface Line extends Rect {
  points: XY[];
}

export interface NamedShape {
  name: string;
  lines: Line[];
}

export interface Scenery {
  /** Without them there is no sea either. */
  countries: Line[][] | undefined;
  /** A town lies on the right-hand side of each of its rings. */
  towns: (NamedShape & { centre: Point })[];
  streets: NamedShape[];
}

type Positions = number[][];

export function overlap(a: Rect, b: Rect): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

function toLine(positions: Positions): Line {
  const points = positions.map(([lng = 0, lat = 0]) => project({ lat, lng }));
  const line = { points, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    line.left = Math.min(line.left, x);
    line.top = Math.min(line.top, y);
    line.right = Math.max(line.right, x);
    line.bottom = Math.max(line.bottom, y);
  }
  return line;
}

function runsClockwise({ points, top }: Line): boolean {
  const area = points.reduce((sum, to, index) => {
    const from = points[index - 1] ?? to;
    return sum + (from.x - to.x) * (from.y + to.y - 2 * top);
  }, 0);
  return area > 0;
}

export function townShape({ name, centre, boundary }: Municipality): Scenery["towns"][number] {
  const lines = boundary.coordinates.flatMap((rings) =>
    rings.map(toLine).map((ring, index) => {
      const isHole = index > 0;
      if (runsClockwise(ring) === isHole) ring.points.reverse();
      return ring;
    }),
  );
  return { name, centre, lines };
}

export function streetShape({ name, line }: Street): NamedShape {
  return { name, lines: line.coordinates.map(toLine) };
}

/** Lays a ring of the globe flat: it runs on past longitude 180, where the atlas jumps back. */
export function coastRing(ring: Positions): Line {
  const first = ring[0]?.[0] ?? 0;
  let last = first;
  const flat = ring.map(([lng = 0, lat = 0]) => {
    last = lngNear(lng, last);
    return [last, lat];
  });
  // Antarctica's goes once round the globe, and is closed along the pole.
  if (Math.abs(last - first) > 180) flat.push([last, -90], [first, -90]);
  return toLine(flat);
}
