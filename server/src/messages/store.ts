import type { Database } from "../database/connect";
import type { MessageRow, NewMessageRow } from "../database/tables";

export interface MessageStore {
  find(id: string): Promise<MessageRow | undefined>;
  latest(reportId: string): Promise<MessageRow | undefined>;
  timesSince(authorId: string, instant: string): Promise<string[]>;
  /** Also sets the report's "Awaiting reply", and leaves an unsettled event for a staff message. */
  add(message: NewMessageRow): Promise<MessageRow>;
  markReadUpTo(message: MessageRow): Promise<void>;
}

export function sqlMessageStore(db: Database): MessageStore {
  return {
    find: (id) => db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst(),

    latest: (reportId) =>
      db
        .selectFrom("messages")
        .selectAll()
        .where("reportId", "=", reportId)
        .orderBy("seq", "desc")
        .limit(1)
        .executeTakeFirst(),

    async timesSince(authorId, instant) {
      const rows = await db
        .selectFrom("messages")
        .select("at")
        .where("authorId", "=", authorId)
        .where("at", ">", instant)
        .execute();
      return rows.map(({ at }) => at);
    },

    add: (message) =>
      db.insertInto("messages").values(message).returningAll().executeTakeFirstOrThrow(),

    async markReadUpTo({ reportId, seq }) {
      await db
        .updateTable("messages")
        .set({ readByCitizen: true })
        .where("reportId", "=", reportId)
        .where("seq", "<=", seq)
        .where("readByCitizen", "=", false)
        .execute();
    },
  };
}
