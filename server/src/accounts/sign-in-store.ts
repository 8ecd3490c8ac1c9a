import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { Account, SessionRow, SignInCodeRow } from "../database/tables";

export interface SignInStore {
  /** The codes of one address or client. Holds off other callers until the transaction ends. */
  lockCodes(by: "emailHash" | "clientHash", hash: string): Promise<SignInCodeRow[]>;
  addCode(code: SignInCodeRow): Promise<void>;
  setTriesLeft(id: string, triesLeft: number): Promise<void>;
  removeCode(id: string): Promise<void>;
  /** Clears `emailHash`, which invalidates the codes. They still count against their client's quota. */
  anonymizeCodes(emailHash: string): Promise<void>;
  addSession(session: SessionRow): Promise<void>;
  findSession(tokenHash: string): Promise<(Account & { lastUsedAt: string }) | undefined>;
  touchSession(tokenHash: string, lastUsedAt: string): Promise<void>;
  removeSession(tokenHash: string): Promise<void>;
  removeOlderThan(limits: { codes: string; sessions: string }): Promise<void>;
}

export function sqlSignInStore(db: Database): SignInStore {
  return {
    async lockCodes(by, hash) {
      await sql`SELECT pg_advisory_xact_lock(hashtextextended(${hash}, 0))`.execute(db);
      return db.selectFrom("signInCodes").selectAll().where(by, "=", hash).execute();
    },

    async addCode(code) {
      await db.insertInto("signInCodes").values(code).execute();
    },

    async setTriesLeft(id, triesLeft) {
      await db.updateTable("signInCodes").set({ triesLeft }).where("id", "=", id).execute();
    },

    async removeCode(id) {
      await db.deleteFrom("signInCodes").where("id", "=", id).execute();
    },

    async anonymizeCodes(emailHash) {
      await db
        .updateTable("signInCodes")
        .set({ emailHash: "" })
        .where("emailHash", "=", emailHash)
        .execute();
    },

    async addSession(session) {
      await db.insertInto("sessions").values(session).execute();
    },

    // Runs on every authenticated request, and a SQL template compiles faster than the query builder.
    async findSession(tokenHash) {
      const { rows } = await sql<Account & { lastUsedAt: string }>`
        SELECT users.*, last_used_at FROM sessions JOIN users ON users.id = user_id
        WHERE token_hash = ${tokenHash}
      `.execute(db);
      return rows[0];
    },

    async touchSession(tokenHash, lastUsedAt) {
      await db
        .updateTable("sessions")
        .set({ lastUsedAt })
        .where("tokenHash", "=", tokenHash)
        .execute();
    },

    async removeSession(tokenHash) {
      await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
    },

    async removeOlderThan({ codes, sessions }) {
      await db.deleteFrom("signInCodes").where("createdAt", "<", codes).execute();
      await db.deleteFrom("sessions").where("lastUsedAt", "<", sessions).execute();
    },
  };
}
