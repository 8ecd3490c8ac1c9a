import { connect, type Database } from "@townmend/server/database/connect";
import { migrate } from "@townmend/server/migrate";
import { sqlImporter } from "@townmend/server/municipalities/importer";
import { postgresStore } from "@townmend/server/store";
import { DEMO_COUNTRY, OUTLINES } from "./demo/towns";
import type { Backend } from "./store/memory-store";

async function holdsOtherData(db: Database): Promise<boolean> {
  const tables = (await db.introspection.getTables())
    .filter(
      ({ schema, name, isView }) => schema === "public" && !isView && name !== "spatial_ref_sys",
    )
    .map(({ name }) => name);
  if (!tables.includes("municipalities")) return tables.some((name) => name !== "migrations");

  const towns = await db.selectFrom("municipalities").select(["countryCode", "code"]).execute();
  if (towns.length === 0)
    return (await db.selectFrom("users").select("id").limit(1).execute()).length > 0;
  return towns.some(
    ({ countryCode, code }) =>
      countryCode !== DEMO_COUNTRY || !OUTLINES.some((demo) => demo.code === code),
  );
}

/** Opens a database that is empty or holds the demo, so that test logins never reach a real one. */
export async function openDemoDatabase(url: string): Promise<Backend> {
  const db = connect(url);
  if (await holdsOtherData(db)) {
    await db.destroy();
    throw new Error(
      "The database at DATABASE_URL holds data that is not the demo's. Use an empty one, or unset DATABASE_URL.",
    );
  }
  await migrate(url);
  return { store: postgresStore(db), importer: sqlImporter(db), close: () => db.destroy() };
}
