import {
  PUBLIC_STEPS_PER_DEGREE,
  splitBbox,
  type Bbox,
  type Cell,
  type CellsQuery,
} from "@townmend/core";
import { WORLD } from "../reports/grid";
import type { Records } from "../store";
import type { GridCell } from "./store";

// A grid's cells are 2^level public steps wide, so four cells make one of the next level.

const MAX_CELLS = 1000;

/** Each read is this many levels finer than the last, so none gives more cells than the limit below. */
const LEVELS_PER_READ = 2;
const MAX_CELLS_READ = MAX_CELLS * 4 ** LEVELS_PER_READ;

/** Cells 33 to 66 px wide, and single public points once those lie 23 px apart. */
function levelAt(zoom: number): number {
  return zoom >= 15 ? 0 : 16 - Math.round(zoom);
}

function possibleCells(bbox: Bbox, level: number): number {
  const across = (degrees: number): number => (degrees * PUBLIC_STEPS_PER_DEGREE) / 2 ** level + 2;
  return splitBbox(bbox).reduce(
    (sum, [west, south, east, north]) => sum + across(east - west) * across(north - south),
    0,
  );
}

/** The same reports on a grid that is some levels coarser. */
export function mergeCells(cells: GridCell[], levels: number): GridCell[] {
  const merged = new Map<string, GridCell>();
  for (const cell of cells) {
    const [x, y] = [cell.x >> levels, cell.y >> levels];
    const parent = merged.get(`${x} ${y}`) ?? { x, y, count: 0, latStepsSum: 0, lngStepsSum: 0 };
    parent.count += cell.count;
    parent.latStepsSum += cell.latStepsSum;
    parent.lngStepsSum += cell.lngStepsSum;
    merged.set(`${x} ${y}`, parent);
  }
  return [...merged.values()];
}

function atMeanPoint({ count, latStepsSum, lngStepsSum }: GridCell): Cell {
  const mean = (sum: number): number => Math.round(sum / count) / PUBLIC_STEPS_PER_DEGREE;
  return { lat: mean(latStepsSum), lng: mean(lngStepsSum), count };
}

/** The cells of the zoom's own grid, or of the finest one that has few enough occupied cells. */
export async function readCells({ portal }: Records, query: CellsQuery): Promise<Cell[]> {
  const wanted = levelAt(query.zoom);
  let level = wanted;
  // A box that fits a screen takes one read. A far larger one is read coarsely first.
  while (possibleCells(query.bbox ?? WORLD, level) > MAX_CELLS_READ) level += LEVELS_PER_READ;

  let cells = await portal.cells(query, level);
  while (level > wanted && cells.length <= MAX_CELLS) {
    level -= LEVELS_PER_READ;
    cells = await portal.cells(query, level);
  }
  while (cells.length > MAX_CELLS) cells = mergeCells(cells, 1);
  // The order a store finds them in could tell which report came first.
  return cells.sort((a, b) => a.y - b.y || a.x - b.x).map(atMeanPoint);
}
