import type { Point } from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../../database/connect";
import { importEdition, type Edition } from "./editions";

export interface AddressPoint extends Point {
  label: string;
  city: string | null;
}

/** Takes one batch at a time, so a file of any length needs the memory of one batch. */
export function importAddresses(
  db: Database,
  batches: AsyncIterable<AddressPoint[]> | Iterable<AddressPoint[]>,
  { fileName, onProgress }: { fileName?: string; onProgress?: (rowsRead: number) => void } = {},
): Promise<Edition> {
  return importEdition(db, { layer: "addresses", fileName }, async (trx, importId) => {
    let written = 0;
    for await (const batch of batches) {
      await sql`
        INSERT INTO addresses (point, label, city, import_id)
        SELECT ST_Point(lng, lat, 4326), label, city, ${importId}
        FROM json_to_recordset(${JSON.stringify(batch)}) AS given (label text, city text, lat float8, lng float8)
      `.execute(trx);
      written += batch.length;
      onProgress?.(written);
    }
    return written;
  });
}
