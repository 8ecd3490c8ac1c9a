import { sql } from "kysely";
import { connect } from "../../src/database/connect";
import { sqlImporter } from "../../src/municipalities/importer";
import { postgresStore } from "../../src/store";

/** The store and the importer on a database that exists already. */
export function backendAt(url) {
  const db = connect(url, { max: 24 });
  return {
    url,
    db,
    store: postgresStore(db),
    importer: sqlImporter(db),
    /** A tagged template that gives the rows. */
    query: async (text, ...values) => (await sql(text, ...values).execute(db)).rows,
    close: () => db.destroy(),
  };
}
