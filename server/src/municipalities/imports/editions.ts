import { sql, type Generated } from "kysely";
import type { Database } from "../../database/connect";
import { Refusal } from "../../refusal";
import { inImport } from "./transaction";

/** Addresses and streets have no ids. `isMoved` matches an `incoming` row to an `old` one near it. */
const LAYERS = {
  addresses: {
    shape: sql`point`,
    isMoved: sql`incoming.label = old.label AND coalesce(incoming.city, '') = coalesce(old.city, '')
      AND incoming.point::geography <-> old.point::geography < 1000`,
  },
  streets: {
    shape: sql`line`,
    // The Hausdorff distance excludes the adjacent block of the same street.
    isMoved: sql`incoming.name = old.name AND incoming.line && ST_Expand(old.line, 0.001)
      AND ST_HausdorffDistance(incoming.line, old.line) < ST_Length(old.line) / 2`,
  },
};
type Layer = keyof typeof LAYERS;

export interface Edition {
  written: number;
  /** Rows of earlier imports that these took the place of. */
  replaced: number;
}

/** Where both numbers are below 90, only the known municipalities can give a swap away. */
async function requireUnswapped(trx: Database, layer: Layer, importId: number): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    WITH sample AS (
      SELECT ${LAYERS[layer].shape} AS shape FROM ${sql.table(layer)} WHERE import_id = ${importId} LIMIT 1000
    )
    SELECT name FROM sample JOIN municipalities ON boundary && ST_FlipCoordinates(shape)
    WHERE NOT EXISTS (SELECT FROM sample JOIN municipalities ON boundary && ST_Expand(shape, 1))
    LIMIT 1
  `.execute(trx);
  if (!rows[0]) return;
  throw new Refusal(
    "invalid",
    `Latitude and longitude seem swapped: the ${layer} lie far from every municipality, ` +
      `and the other way round in ${rows[0].name}. ` +
      (layer === "streets" ? "Try --swap-axes." : "Exchange the headers LON and LAT."),
  );
}

async function removeCorrected(trx: Database, layer: Layer, importId: number): Promise<number> {
  const table = sql.table(layer);
  await sql`CREATE TEMP TABLE removed (import_id integer, total bigint) ON COMMIT DROP`.execute(
    trx,
  );
  const { shape, isMoved } = LAYERS[layer];
  const incomingRows = sql`SELECT FROM ${table} incoming WHERE incoming.import_id = ${sql.lit(importId)}`;
  const hasSameFileName = sql`file_name = (SELECT file_name FROM imports WHERE id = ${importId})`;
  const conditions = [
    sql`EXISTS (${incomingRows} AND incoming.${shape} = old.${shape})`,
    // Limited to one file name, because two parts of a split file contain distinct, similar rows.
    sql`import_id = ANY (ARRAY(SELECT id FROM imports WHERE ${hasSameFileName}))
      AND EXISTS (${incomingRows} AND ${isMoved})`,
    // What is left of the same file's last edition. The name alone would not tell: two towns may
    // each send an addresses.csv.
    sql`import_id = ANY (ARRAY(
      SELECT id FROM imports JOIN removed ON import_id = id
      WHERE ${hasSameFileName}
      GROUP BY id HAVING sum(total) >= (SELECT count(*) FROM ${table} WHERE import_id = id)
    ))`,
  ];

  let replaced = 0;
  for (const condition of conditions) {
    const { rows } = await sql<{ total: number }>`
      WITH gone AS (
        DELETE FROM ${table} old WHERE import_id < ${sql.lit(importId)} AND ${condition} RETURNING import_id
      )
      INSERT INTO removed SELECT import_id, count(*) FROM gone GROUP BY import_id RETURNING total
    `.execute(trx);
    for (const { total } of rows) replaced += total;
  }
  return replaced;
}

/** Has `write` add a file's rows under a new import's id, then removes the rows that they correct. */
export function importEdition(
  db: Database,
  { layer, fileName }: { layer: Layer; fileName?: string },
  write: (trx: Database, importId: number) => Promise<number>,
): Promise<Edition> {
  return inImport(db, layer, async (trx) => {
    const { id } = await trx
      .withTables<{ imports: { id: Generated<number>; fileName: string | null } }>()
      .insertInto("imports")
      .values({ fileName: fileName ?? null })
      .returning("id")
      .executeTakeFirstOrThrow();
    const written = await write(trx, id);
    await sql`ANALYZE ${sql.table(layer)}`.execute(trx);
    await requireUnswapped(trx, layer, id);
    return { written, replaced: await removeCorrected(trx, layer, id) };
  });
}
