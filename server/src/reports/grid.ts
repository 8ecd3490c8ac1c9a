import { PUBLIC_STEPS_PER_DEGREE, splitBbox, toPublicSteps, type Bbox } from "@townmend/core";
import { sql } from "kysely";
import { inBoxes, type Sql } from "./conditions";

/** The database keeps counts and places by tiles of 2^8 public steps. */
export const TILE_LEVEL = 8;

export const WORLD: Bbox = [-180, -90, 180, 90];

export const tileOf = (steps: Sql): Sql => sql`(${steps} >> ${sql.lit(TILE_LEVEL)})`;

/** Compared in degrees, because multiplying an edge by 1000 can carry it across a step. */
function lastStepUpTo(degrees: number): number {
  const steps = toPublicSteps(degrees);
  return steps / PUBLIC_STEPS_PER_DEGREE > degrees ? steps - 1 : steps;
}

/** The public points in a box, in steps: one box for each side of longitude 180. */
export function stepsWithin(bbox: Bbox): Bbox[] {
  return splitBbox(bbox).map(([west, south, east, north]) => [
    -lastStepUpTo(-west),
    -lastStepUpTo(-south),
    lastStepUpTo(east),
    lastStepUpTo(north),
  ]);
}

/** The public points that the exact points in a box round to, in steps. */
export function stepsAround(bbox: Bbox): Bbox[] {
  return splitBbox(bbox).map((side) => side.map(toPublicSteps) as Bbox);
}

/** The `x` of every tile that `boxes`, in public steps, intersect. */
export function listTileColumns(boxes: Bbox[]): number[] {
  const columns = new Set<number>();
  for (const [west, , east] of boxes) {
    for (let x = west >> TILE_LEVEL; x <= east >> TILE_LEVEL; x++) columns.add(x);
  }
  return [...columns];
}

export function onSteps(boxes: Bbox[]): Sql {
  return inBoxes(boxes, sql`lng_steps`, sql`lat_steps`);
}

/** `boxes` are in public steps. OFFSET 0 forces the planner to use `reports_by_place`. */
export function selectIdsInBoxes(boxes: Bbox[], condition: Sql): Sql {
  const sides = boxes.map(
    (box) => sql`
      SELECT found.* FROM generate_series(${box[0] >> TILE_LEVEL}::int, ${box[2] >> TILE_LEVEL}) x, LATERAL (
        SELECT id, submitted_on, submitted_at FROM reports
        WHERE ${tileOf(sql`lng_steps`)} = x AND ${onSteps([box])} AND ${condition} OFFSET 0
      ) found`,
  );
  return sql`SELECT id FROM (${sql.join(sides, sql` UNION ALL `)}) located`;
}
