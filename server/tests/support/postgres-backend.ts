import { sql } from "kysely";
import { connect } from "../../src/database/connect";
import { migrate } from "../../src/migrate";
import { sqlImporter } from "../../src/municipalities/importer";
import { postgresStore } from "../../src/store";
import { createScratchDatabase } from "./database";

/** A migrated scratch database, with the store and the importer on it. */
export async function openPostgres() {
  const { url, drop } = await createScratchDatabase();
  await migrate(url);
  const db = connect(url, { max: 24 });
  return {
    url,
    db,
    store: postgresStore(db),
    importer: sqlImporter(db),
    /** A tagged template that gives the rows. */
    query: async (text, ...values) => (await sql(text, ...values).execute(db)).rows,
    close: () => db.destroy().then(drop),
  };
}
