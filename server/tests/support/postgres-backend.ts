import { migrate } from "../../src/migrate";
import { backendAt } from "./backend-at";
import { createScratchDatabase } from "./database";

/** A migrated scratch database, with the store and the importer on it. */
export async function openPostgres() {
  const { url, drop } = await createScratchDatabase();
  await migrate(url);
  const backend = backendAt(url);
  return { ...backend, close: () => backend.close().then(drop) };
}
