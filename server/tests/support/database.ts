import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { sql } from "kysely";
import { connect } from "../../src/database/connect";

// Debian's PostgreSQL trusts the system user on its socket; Homebrew's and others do so on TCP.
const DEBIAN_SOCKETS = "/var/run/postgresql";
const LOCAL_HOST = existsSync(DEBIAN_SOCKETS) ? encodeURIComponent(DEBIAN_SOCKETS) : "localhost";
const SERVER_URL = process.env.DATABASE_URL || `postgres://${LOCAL_HOST}/postgres`;

/** Runs a statement on the test server, outside any test's own database. */
export async function onServer(statement: string): Promise<unknown[]> {
  const db = connect(SERVER_URL);
  try {
    return (await sql.raw(statement).execute(db)).rows;
  } finally {
    await db.destroy();
  }
}

export function uniqueName(): string {
  return `townmend_test_${randomUUID().slice(0, 8)}`;
}

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<unknown>;
}

/** An empty database, not yet migrated. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = uniqueName();
  await onServer(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return { url: url.href, drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
