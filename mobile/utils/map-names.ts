import type { MapViewport } from "@/components/map/types";
import { overlap, type Line, type NamedShape, type Rect, type Scenery } from "./map-shapes";
import { pixelIn } from "./map-view";
import { project, worldPx, type XY } from "./mercator";

export type NameKind = "town" | "border" | "street";

/** The middle of a name, in pixels from the view's top left corner, and its slope in radians. */
interface Spot extends XY {
  angle: number;
}

export interface PlacedName extends Spot {
  kind: NameKind;
  text: string;
}

export interface NameSetting {
  view: MapViewport;
  /** What stands on the map and must not be written over. */
  obstacles: Rect[];
  /** The streets nearest to this pixel are named first. Without it, the longest are. */
  interest?: XY;
  measure: (text: string, kind: NameKind) => number;
}

const STEP_PX = 6;
const HALF_HEIGHT_PX = 8;
/** How far a line may bend away from under its straight name. */
const MAX_BEND_PX = 3.5;
const REPEAT_PX = 520;
const BORDER_OFFSET_PX = 13;
/** Among this many towns, nobody could tell which name belongs to which speck. */
const CROWD = { towns: 30, namedFromPx: 80 };
/** Where a town's name tries to stand, seen from its centre, if a marker is in the way. */
const TOWN_SHIFTS = [0, 12, -12, 24, -24, 36, -36, 48, -48, 60, -60].flatMap((y) =>
  [0, 24, -24].map((x) => ({ x, y })),
);

const apart = (a: XY, b: XY): number => Math.hypot(a.x - b.x, a.y - b.y);

export function squareAround({ x, y }: XY, reach: number): Rect {
  return { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach };
}

/** The stretches of a line that are in view, each as pixels one step apart. */
function stretchesOf(line: Line, view: MapViewport): XY[][] {
  const [scale, middle] = [worldPx(view.zoom), project(view.centre)];
  const copy = Math.round(middle.x - line.left);
  const toPixel = ({ x, y }: XY): XY => ({
    x: view.width / 2 + (x + copy - middle.x) * scale,
    y: view.height / 2 + (y - middle.y) * scale,
  });
  const frame = { left: 0, top: 0, right: view.width, bottom: view.height };

  const stretches: XY[][] = [];
  let lastStep = -Infinity;
  let walked = 0;
  line.points.map(toPixel).forEach((to, index, pixels) => {
    const from = pixels[index - 1] ?? to;
    const [start, length] = [walked, apart(from, to)];
    walked += length;
    if (!overlap(squareAround(from, length), frame)) return;
    // Steps count from the start of the line, so a pan leaves them where they were.
    for (let step = Math.ceil(start / STEP_PX); step * STEP_PX < walked; step++) {
      const part = (step * STEP_PX - start) / length;
      const pixel = { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
      if (!overlap(squareAround(pixel, 0), frame)) continue;
      if (step > lastStep + 1) stretches.push([]);
      stretches.at(-1)?.push(pixel);
      lastStep = step;
    }
  });
  return stretches;
}

/** The straight places on a stretch, from its middle outwards, moved `aside` to its right. */
function* spotsAlong(stretch: XY[], width: number, aside: number): Generator<Spot> {
  const steps = Math.ceil(width / STEP_PX);
  const starts = stretch.length - steps;
  for (let turn = 0; turn < starts; turn++) {
    const start = Math.floor(starts / 2) + (turn % 2 ? -(turn + 1) / 2 : turn / 2);
    const [from, to] = [stretch[start], stretch[start + steps]] as [XY, XY];
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    const right = { x: -Math.sin(angle), y: Math.cos(angle) };
    const isStraight = stretch
      .slice(start, start + steps)
      .every(({ x, y }) => Math.abs((x - from.x) * right.x + (y - from.y) * right.y) < MAX_BEND_PX);
    if (!isStraight) continue;
    yield {
      x: (from.x + to.x) / 2 + right.x * aside,
      y: (from.y + to.y) / 2 + right.y * aside,
      // The same slope, but never upside down.
      angle: Math.atan(Math.tan(angle)),
    };
  }
}

/** Keeps track of the free parts of a view. The function takes a name's room, if that is free. */
function roomIn({ view, obstacles }: NameSetting): (spot: Spot, width: number) => boolean {
  const [columns, rows] = [Math.floor(view.width / STEP_PX), Math.floor(view.height / STEP_PX)];
  const taken = new Uint8Array(columns * rows);
  const OUTSIDE = -1;

  function cellsOf({ left, top, right, bottom }: Rect): number[] {
    const cells = [];
    for (let row = Math.floor(top / STEP_PX); row * STEP_PX < bottom; row++) {
      for (let column = Math.floor(left / STEP_PX); column * STEP_PX < right; column++) {
        cells.push(column < 0 || column >= columns ? OUTSIDE : row * columns + column);
      }
    }
    return cells;
  }
  for (const cell of obstacles.flatMap(cellsOf)) taken[cell] = 1;

  return ({ x, y, angle }, width) => {
    const needed = [];
    for (let along = -width / 2; along <= width / 2; along += STEP_PX) {
      const pixel = { x: x + along * Math.cos(angle), y: y + along * Math.sin(angle) };
      const cells = cellsOf(squareAround(pixel, HALF_HEIGHT_PX));
      if (cells.some((cell) => taken[cell] !== 0)) return false;
      needed.push(...cells);
    }
    for (const cell of needed) taken[cell] = 1;
    return true;
  };
}

/** As many names as fit whole in the view without touching: towns first, then streets. */
export function placeNames({ towns, streets }: Scenery, setting: NameSetting): PlacedName[] {
  const { view, interest, measure } = setting;
  const take = roomIn(setting);
  const inView = ({ lines }: NamedShape): XY[][] =>
    lines.flatMap((line) => stretchesOf(line, view));

  function along(stretches: XY[][], text: string, kind: NameKind, aside = 0): PlacedName[] {
    const names: PlacedName[] = [];
    const width = measure(text, kind);
    for (const stretch of stretches.sort((a, b) => b.length - a.length)) {
      for (const spot of spotsAlong(stretch, width, aside)) {
        if (names.every((name) => apart(name, spot) > REPEAT_PX) && take(spot, width))
          names.push({ ...spot, text, kind });
      }
    }
    return names;
  }

  const widthOf = ({ lines }: NamedShape): number =>
    Math.max(...lines.map(({ left, right }) => right - left)) * worldPx(view.zoom);
  const named =
    towns.length <= CROWD.towns
      ? towns
      : towns.filter((town) => widthOf(town) >= CROWD.namedFromPx);

  // A town whose middle is out of view is named along its side of the border.
  const townNames = named.flatMap((town): PlacedName[] => {
    const [middle, width] = [pixelIn(view, town.centre), measure(town.name, "town")];
    const spot = TOWN_SHIFTS.map(({ x, y }) => ({
      x: middle.x + x,
      y: middle.y + y,
      angle: 0,
    })).find((shifted) => take(shifted, width));
    if (spot) return [{ ...spot, text: town.name, kind: "town" }];
    return along(inView(town), town.name, "border", BORDER_OFFSET_PX);
  });

  const rank = (pixels: XY[]): number =>
    interest
      ? pixels.reduce((nearest, pixel) => Math.min(nearest, apart(pixel, interest)), Infinity)
      : -pixels.length;
  const streetNames = streets
    .map((street) => ({ name: street.name, stretches: inView(street) }))
    .filter(({ name, stretches }) => name && stretches.length > 0)
    .map((street) => ({ ...street, rank: rank(street.stretches.flat()) }))
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ name, stretches }) => along(stretches, name, "street"));

  return [...townNames, ...streetNames];
}
