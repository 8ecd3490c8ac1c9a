import { sql } from "kysely";
import type { Database } from "../../database/connect";

/** Runs an import whole or not at all, after any other into the same table. Readers never wait. */
export function inImport<Result>(
  db: Database,
  table: string,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`SELECT pg_advisory_xact_lock(${table}::regclass::oid::bigint)`.execute(trx);
    return work(trx);
  });
}
