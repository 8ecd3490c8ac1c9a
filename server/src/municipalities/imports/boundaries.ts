import type { Point } from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { Refusal } from "../../refusal";
import { splitAt180, stageShapes, unwrapped, type NamedShape, type ShapeOptions } from "./shapes";
import { inImport } from "./transaction";

export interface Outline extends NamedShape {
  code: string;
}

export interface BoundaryOptions extends ShapeOptions {
  countryCode: string;
  /** The state of new municipalities. Known ones keep theirs. */
  activate: boolean;
  /** The codes are row numbers or names, which another file may use for other places. */
  makeshiftCodes?: boolean;
  dryRun?: boolean;
}

export interface ImportedBoundary extends Point {
  code: string;
  name: string;
  areaM2: number;
  /** How many of the given outlines share its code. */
  parts: number;
  change: "new" | "updated" | "unchanged";
  active: boolean;
}

/** Makes one valid boundary of each code's shapes, in the table `repaired`. */
async function repair(trx: Database): Promise<void> {
  // The default method fills some holes.
  const valid = sql`ST_MakeValid(${unwrapped(sql`geom`)}, 'method=structure keepcollapsed=false')`;
  await sql`
    CREATE TEMP TABLE repaired ON COMMIT DROP AS
    SELECT code, (array_agg(name ORDER BY seq))[1] AS name, count(DISTINCT seq) AS parts,
      ST_Multi(ST_CollectionExtract(ST_Union(${splitAt180(valid)}), 3)) AS boundary
    FROM incoming, ST_Dump(ST_CollectionExtract(shape, 3))
    GROUP BY code
  `.execute(trx);
  await sql`DELETE FROM repaired WHERE boundary IS NULL OR ST_IsEmpty(boundary)`.execute(trx);
}

/** Keeps a file's row 1, or its Springfield, from taking over the staff and reports of another's. */
async function requireSamePlaces(trx: Database, countryCode: string): Promise<void> {
  const { rows } = await sql<{ code: string; name: string; knownName: string }>`
    SELECT r.code, r.name, known.name AS known_name
    FROM repaired r JOIN municipalities known ON (known.country_code, known.code) = (${countryCode}, r.code)
    WHERE NOT CASE
      -- Only the id matches: the boundaries must overlap by half of the larger one.
      WHEN r.name <> known.name THEN 2 * ST_Area(ST_Intersection(r.boundary, known.boundary))
        >= greatest(ST_Area(r.boundary), ST_Area(known.boundary))
      -- Only the name matches.
      WHEN r.code = r.name THEN ST_Intersects(r.boundary, known.boundary)
      -- Both match: the boundaries must be within 1 degree.
      ELSE ST_Expand(known.boundary, 1) && r.boundary
    END
    LIMIT 1
  `.execute(trx);
  if (!rows[0]) return;
  const { code, name, knownName } = rows[0];
  throw new Refusal(
    "conflict",
    `“${name}” would get the code “${code}”, which belongs to “${knownName}” in another place. ` +
      "Give it a code of its own with --code-property or --code.",
  );
}

/** Adds municipalities, and updates in place those known by country and code. */
export function importBoundaries(
  db: Database,
  outlines: Outline[],
  options: BoundaryOptions,
): Promise<ImportedBoundary[]> {
  const { countryCode, activate } = options;
  return inImport(db, "municipalities", async (trx) => {
    await stageShapes(trx, outlines, options);
    await repair(trx);
    if (options.makeshiftCodes) await requireSamePlaces(trx, countryCode);

    const { rows } = await sql<ImportedBoundary>`
      SELECT r.code, r.name, parts, ST_Area(r.boundary::geography) AS area_m2,
        ST_Y(inside) AS lat, ST_X(inside) AS lng, coalesce(known.active, ${activate}) AS active,
        CASE WHEN known.id IS NULL THEN 'new'
          WHEN (known.name, known.boundary) = (r.name, r.boundary) THEN 'unchanged'
          ELSE 'updated' END AS change
      FROM repaired r CROSS JOIN ST_PointOnSurface(r.boundary) inside
      LEFT JOIN municipalities known ON (known.country_code, known.code) = (${countryCode}, r.code)
      ORDER BY r.name, r.code
    `.execute(trx);
    if (options.dryRun) return rows;

    const changed = rows.filter(({ change }) => change !== "unchanged").map(({ code }) => code);
    await sql`
      INSERT INTO municipalities (country_code, code, name, boundary, active)
      SELECT ${countryCode}, code, name, boundary, ${activate}
      FROM repaired WHERE code IN (SELECT unnest(${changed}::text[]))
      ON CONFLICT (country_code, code) DO UPDATE SET name = excluded.name, boundary = excluded.boundary
    `.execute(trx);
    return rows;
  });
}
