import { connect, type Database } from "@townmend/server/database/connect";
import { migrate } from "@townmend/server/migrate";
import { sqlImporter } from "@townmend/server/municipalities/importer";
import { postgresStore } from "@townmend/server/store";
import { sql } from "kysely";
import { DEMO_COUNTRY, OUTLINES } from "./demo/towns";
import type { Backend } from "./store/memory-store";

async function hasNonDemoData(db: Database): Promise<boolean> {
  const tableNames = (await db.introspection.getTables())
    .filter(
      ({ schema, name, isView }) => schema === "public" && !isView && name !== "spatial_ref_sys",
    )
    .map(({ name }) => name);
  if (!tableNames.includes("municipalities"))
    return tableNames.some((name) => name !== "migrations");

  const municipalities = await db
    .selectFrom("municipalities")
    .select(["countryCode", "code"])
    .execute();
  if (municipalities.length > 0) {
    return municipalities.some(
      ({ countryCode, code }) =>
        countryCode !== DEMO_COUNTRY || !OUTLINES.some((demo) => demo.code === code),
    );
  }

  // These tables can have rows before any municipality exists.
  const { rows } = await sql`
    SELECT 1 FROM users UNION ALL SELECT 1 FROM addresses UNION ALL SELECT 1 FROM streets LIMIT 1
  `.execute(db);
  return rows.length > 0;
}

/** Opens a database that is empty or holds the demo, so that test logins never reach a real one. */
export async function openDemoDatabase(url: string): Promise<Backend> {
  const db = connect(url);
  if (await hasNonDemoData(db)) {
    await db.destroy();
    throw new Error(
      "The database at DATABASE_URL holds data that is not the demo's. Use an empty one, or unset DATABASE_URL.",
    );
  }
  await migrate(url);
  return { store: postgresStore(db), importer: sqlImporter(db), close: () => db.destroy() };
}
