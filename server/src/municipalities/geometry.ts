import { splitBbox, type Bbox, type Point } from "@townmend/core";
import { sql, type RawBuilder } from "kysely";

/** An outline with more points than this, once simplified, is cut off beyond the view. */
const MAX_WHOLE_OUTLINE_POINTS = 2000;

export const at = ({ lat, lng }: Point): RawBuilder<unknown> => sql`ST_Point(${lng}, ${lat}, 4326)`;

const envelopes = (bbox: Bbox): RawBuilder<unknown>[] =>
  splitBbox(bbox).map((side) => sql`ST_MakeEnvelope(${sql.join(side)}, 4326)`);

export function inView(column: string, bbox: Bbox): RawBuilder<boolean> {
  const sides = envelopes(bbox).map((side) => sql`ST_Intersects(${sql.ref(column)}, ${side})`);
  return sql`(${sql.join(sides, sql` OR `)})`;
}

/** The longer side of a box, in degrees. */
export function spanOf([west, south, east, north]: Bbox): number {
  return Math.max(north - south, east - west + (west > east ? 360 : 0));
}

/** How far a simplified line may stray, in degrees: about a pixel when the view fills a wide screen. */
export const toleranceFor = (bbox: Bbox): number => spanOf(bbox) / 3000;

/** A municipality's boundary, simplified for a view, or without one for a small picture of itself. */
export function outlineFor(bbox: Bbox | undefined): RawBuilder<unknown> {
  if (!bbox) return sql`ST_Simplify(boundary, (bbox[4] - bbox[2]) / 300, true)`;

  const withMargins = envelopes(bbox).map(
    (side) => sql`ST_Expand(${side}, ${2 * spanOf(bbox) + 0.01})`,
  );
  const clipped = withMargins.map((box) => sql`ST_ClipByBox2D(outline, ${box})`);
  return sql`(
    SELECT CASE WHEN ST_NPoints(outline) <= ${MAX_WHOLE_OUTLINE_POINTS} THEN outline
      ELSE ST_CollectionExtract(ST_Collect(ARRAY[${sql.join(clipped)}]), 3) END
    FROM ST_Simplify(boundary, ${toleranceFor(bbox)}, true) outline
  )`;
}
