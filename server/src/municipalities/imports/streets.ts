import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { importEdition, type Edition } from "./editions";
import { splitAt180, stageShapes, unwrapped, type NamedShape, type ShapeOptions } from "./shapes";

export function importStreets(
  db: Database,
  streets: NamedShape[],
  { fileName, ...options }: ShapeOptions & { fileName?: string } = {},
): Promise<Edition> {
  return importEdition(db, { layer: "streets", fileName }, async (trx, importId) => {
    await stageShapes(trx, streets, options);
    const { numAffectedRows } = await sql`
      INSERT INTO streets (name, line, import_id)
      SELECT name, ST_CollectionExtract(ST_Collect(${splitAt180(unwrapped(sql`geom`))}), 2) AS line, ${importId}
      FROM incoming, ST_Dump(shape) WHERE ST_Length(geom) > 0
      GROUP BY seq, name ORDER BY line
    `.execute(trx);
    return Number(numAffectedRows);
  });
}
