import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";

// This file and the production bundle both lie one folder below the server's root.
const MIGRATIONS = fileURLToPath(new URL("../migrations", import.meta.url));

const quiet = (): void => {};

/** Brings the schema up to date and gives the migrations it ran. Other instances wait their turn. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  try {
    const applied = await runner({
      databaseUrl,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      singleTransaction: true,
      logger: { info: quiet, warn: quiet, error: quiet },
    });
    return applied.map(({ name }) => name);
  } catch (error) {
    const extension =
      error instanceof pg.DatabaseError && /extension "(\w+)"/.exec(error.message)?.[1];
    if (!extension) throw error;
    throw new Error(
      `${error.message}. Ask an administrator to run this in the database: CREATE EXTENSION ${extension};`,
    );
  }
}
