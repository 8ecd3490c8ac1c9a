import pg from "pg";
import { Refusal } from "../refusal";

/** SQLSTATEs for a table, column, type or function that does not exist. */
const NOT_MIGRATED = new Set<string | undefined>(["42P01", "42703", "42704", "42883"]);

/** What went wrong, for the operator, on one line where it can be. */
export function explain(error: unknown): string {
  if (error instanceof Refusal && error.code === "unavailable") {
    return `The database at DATABASE_URL is not available: ${explain(error.cause)}`;
  }
  if (error instanceof pg.DatabaseError && NOT_MIGRATED.has(error.code)) {
    return `The database is not up to date (${error.message}). Run: npm run admin -- migrate`;
  }
  if (error instanceof AggregateError) return error.errors.map(explain).join(", ");
  return error instanceof Error ? error.message : String(error);
}
