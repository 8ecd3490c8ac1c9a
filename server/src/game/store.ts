import type { Notice, ScoreEvent } from "@townmend/core";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connect";
import type { NewNotificationRow, NewScoreEventRow, UnsettledEventRow } from "../database/tables";
import type { Slice } from "../paging";

type Sequenced<Item> = Item & { seq: number };

export interface GameStore {
  usersWithUnsettledEvents(): Promise<string[]>;
  /** Removes and gives them, oldest first. */
  takeUnsettledEvents(userId: string): Promise<UnsettledEventRow[]>;
  pointsEarnedBy(reportId: string): Promise<number>;
  /** Writes the ledger row and adds its points to the user's score. */
  addScoreEvent(event: NewScoreEventRow): Promise<void>;
  addNotification(notification: NewNotificationRow): Promise<void>;
  markNotificationsRead(reportId: string): Promise<void>;
  /** Newest first. */
  ledger(userId: string, slice: Slice<number>): Promise<Sequenced<ScoreEvent>[]>;
  /** Newest first. */
  notifications(userId: string, slice: Slice<number>): Promise<Sequenced<Notice>[]>;
}

const CATEGORY_NAME = sql`(
  SELECT name FROM categories
  WHERE id = (SELECT category_id FROM reports WHERE user_id = e.user_id AND id = e.report_id)
)`;

/** A user's slice of one table, aliased `e`. The look-ups around it run for these rows alone. */
function newestOf(
  table: string,
  userId: string,
  { after, limit }: Slice<number>,
): RawBuilder<unknown> {
  return sql`(
    SELECT * FROM ${sql.table(table)}
    WHERE user_id = ${userId} AND seq < ${after ?? Number.MAX_SAFE_INTEGER}
    ORDER BY seq DESC LIMIT ${limit}
  ) e ORDER BY seq DESC`;
}

export function sqlGameStore(db: Database): GameStore {
  return {
    async usersWithUnsettledEvents() {
      const rows = await db.selectFrom("unsettledEvents").select("userId").distinct().execute();
      return rows.map(({ userId }) => userId);
    },

    async takeUnsettledEvents(userId) {
      const events = await db
        .deleteFrom("unsettledEvents")
        .where("userId", "=", userId)
        .returningAll()
        .execute();
      return events.sort((a, b) => a.seq - b.seq);
    },

    async pointsEarnedBy(reportId) {
      const rows = await db
        .selectFrom("scoreEvents")
        .select("points")
        .where("reportId", "=", reportId)
        .execute();
      return rows.reduce((sum, { points }) => sum + points, 0);
    },

    async addScoreEvent(event) {
      await db
        .with("entry", (query) => query.insertInto("scoreEvents").values(event))
        .updateTable("users")
        .set((eb) => ({ score: eb("score", "+", event.points) }))
        .where("id", "=", event.userId)
        .execute();
    },

    async addNotification(notification) {
      await db.insertInto("notifications").values(notification).execute();
    },

    async markNotificationsRead(reportId) {
      await db
        .updateTable("notifications")
        .set({ read: true })
        .where("reportId", "=", reportId)
        .where("read", "=", false)
        .execute();
    },

    async ledger(userId, slice) {
      const { rows } = await sql<Sequenced<ScoreEvent>>`
        SELECT id, seq, points, reason, report_id, iso_instant(at) AS at,
          ${CATEGORY_NAME} AS category_name
        FROM ${newestOf("score_events", userId, slice)}
      `.execute(db);
      return rows;
    },

    async notifications(userId, slice) {
      const { rows } = await sql<Sequenced<Notice>>`
        SELECT id, seq, kind, report_id, status, iso_instant(at) AS at, ${CATEGORY_NAME} AS category_name,
          (SELECT name FROM municipalities WHERE id = e.municipality_id) AS municipality_name,
          coalesce((SELECT read_by_citizen FROM messages WHERE id = e.message_id), read) AS read
        FROM ${newestOf("notifications", userId, slice)}
      `.execute(db);
      return rows;
    },
  };
}
