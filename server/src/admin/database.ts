import type { Command } from "commander";
import { connect, type Database } from "../database/connect";
import { migrate } from "../migrate";
import { postgresStore } from "../store";

function databaseUrl(): string {
  const url = process.env.DATABASE_URL ?? "";
  if (/^postgres(ql)?:\/\//.test(url)) return url;
  throw new Error("Set DATABASE_URL to an address such as postgres://user@host/townmend");
}

export async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const db = connect(databaseUrl());
  try {
    await postgresStore(db).ping();
    await work(db);
  } finally {
    await db.destroy();
  }
}

export function addMigrateCommand(program: Command): void {
  program
    .command("migrate")
    .description("create the tables, or bring them up to date")
    .action(() =>
      withDatabase(async () => {
        for (const name of await migrate(databaseUrl())) console.log(`Applied ${name}`);
        console.log("The database is up to date.");
      }),
    );
}
