import { sql } from "kysely";
import type { Database } from "../../database/connect";

/** Runs an import whole or not at all, after any other into the same table. Readers never wait. */
export function inImport<Result>(
  db: Database,
  table: string,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    // PostGIS declares its functions costly, which would have PostgreSQL compile every statement.
    await sql`
      SELECT set_config('jit', 'off', true), pg_advisory_xact_lock(${table}::regclass::oid::bigint)
    `.execute(trx);
    return work(trx);
  });
}
