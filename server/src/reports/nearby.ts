import { bboxAround, distanceM, PLACE, type Bbox, type Point } from "@townmend/core";

const NEARBY_SHOWN = 20;

/** The reports near a point, nearest first. `read` gives the candidates in a box. */
export async function nearestTo<Row extends Point & { id: string }>(
  point: Point,
  read: (bbox: Bbox) => Promise<Row[]>,
): Promise<Row[]> {
  const candidates = await read(bboxAround(point, PLACE.nearbyRadiusM));
  return candidates
    .map((row) => ({ row, metres: distanceM(point, row) }))
    .filter(({ metres }) => metres <= PLACE.nearbyRadiusM)
    .sort((a, b) => a.metres - b.metres || (a.row.id < b.row.id ? -1 : 1))
    .slice(0, NEARBY_SHOWN)
    .map(({ row }) => row);
}
