import type { User } from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { Account } from "../database/tables";
import { municipalityRef } from "../municipalities/store";

type Overview = Pick<User, "municipality" | "unreadMessages" | "unreadUpdates">;

export interface AccountStore {
  /** Adds the account, unless its address has one: then that one is the result. */
  addOrFind(account: Account): Promise<Account>;
  lock(id: string): Promise<Account | undefined>;
  update(id: string, changes: Partial<Account>): Promise<void>;
  overview(account: Account): Promise<Overview>;
  releasePushToken(pushToken: string): Promise<void>;
  /** Removes the account and all that is its alone. Its reports and messages lose their author. */
  erase(id: string): Promise<void>;
}

export function sqlAccountStore(db: Database): AccountStore {
  const lock: AccountStore["lock"] = (id) =>
    db.selectFrom("users").selectAll().where("id", "=", id).forNoKeyUpdate().executeTakeFirst();

  return {
    lock,

    addOrFind: (account) =>
      db
        .insertInto("users")
        .values(account)
        .onConflict((conflict) =>
          conflict.column("authSubject").doUpdateSet({ role: sql`users.role` }),
        )
        .returningAll()
        .executeTakeFirstOrThrow(),

    async update(id, changes) {
      await db.updateTable("users").set(changes).where("id", "=", id).execute();
    },

    overview: ({ id, municipalityId }) =>
      db
        .selectNoFrom([
          municipalityRef(sql.val(municipalityId)).as("municipality"),
          sql<number>`(
            SELECT count(*) FROM reports JOIN messages ON report_id = reports.id
            WHERE user_id = ${id} AND NOT read_by_citizen
          )`.as("unreadMessages"),
          sql<number>`(
            SELECT count(*) FROM notifications WHERE user_id = ${id} AND kind <> 'message' AND NOT read
          )`.as("unreadUpdates"),
        ])
        .executeTakeFirstOrThrow(),

    async releasePushToken(pushToken) {
      await db
        .updateTable("users")
        .set({ pushToken: null })
        .where("pushToken", "=", pushToken)
        .execute();
    },

    async erase(id) {
      await db
        .selectFrom("reports")
        .select("id")
        .where("userId", "=", id)
        .forNoKeyUpdate()
        .execute();
      await lock(id);
      await db
        .updateTable("reports")
        .set({ userId: null, deviceModel: "" })
        .where("userId", "=", id)
        .execute();
      await db.deleteFrom("users").where("id", "=", id).execute();
    },
  };
}
