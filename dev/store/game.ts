import { randomUUID } from "node:crypto";
import type { UnsettledEventRow } from "@townmend/server/database/tables";
import type { GameStore } from "@townmend/server/game/store";
import type { Slice } from "@townmend/server/paging";
import { byId, find, remove, select, update } from "./rows";
import type { MemoryTables } from "./tables";

type Happening = Pick<UnsettledEventRow, "kind" | "reportId" | "municipalityId" | "at"> &
  Partial<UnsettledEventRow>;

/** What the database's triggers do after a status event, a staff message or a handover. */
export function leaveUnsettled(tables: MemoryTables, event: Happening): void {
  const { userId } = byId(tables.reports, event.reportId);
  if (userId)
    tables.unsettledEvents.push({
      status: null,
      messageId: null,
      ...event,
      userId,
      seq: tables.lastSeq,
    });
}

function newest<Row extends { seq: number }>(
  rows: Row[],
  { after = Infinity, limit }: Slice<number>,
): Row[] {
  return rows
    .filter(({ seq }) => seq < after)
    .reverse()
    .slice(0, limit);
}

export function memoryGame(tables: MemoryTables): GameStore {
  const { unsettledEvents, scoreEvents, notifications, users, reports, categories } = tables;
  return {
    usersWithUnsettledEvents: async () => [...new Set(unsettledEvents.map(({ userId }) => userId))],
    takeUnsettledEvents: async (userId) => remove(unsettledEvents, { userId }),
    pointsEarnedBy: async (reportId) =>
      select(scoreEvents, { reportId }).reduce((sum, { points }) => sum + points, 0),
    async addScoreEvent(event) {
      scoreEvents.push({ ...event, id: randomUUID(), seq: ++tables.lastSeq });
      update(
        users,
        { id: event.userId },
        { score: byId(users, event.userId).score + event.points },
      );
    },
    async addNotification(notification) {
      notifications.push({ ...notification, id: randomUUID(), seq: ++tables.lastSeq, read: false });
    },
    markNotificationsRead: async (reportId) => update(notifications, { reportId }, { read: true }),
    ledger: async (userId, slice) =>
      newest(select(scoreEvents, { userId }), slice).map((event) => {
        const report = find(reports, { id: event.reportId });
        return { ...event, categoryName: report ? byId(categories, report.categoryId).name : null };
      }),
    notifications: async (userId, slice) =>
      newest(select(notifications, { userId }), slice).map((notice) => ({
        ...notice,
        categoryName: byId(categories, byId(reports, notice.reportId).categoryId).name,
        municipalityName: byId(tables.municipalities, notice.municipalityId).name,
        read: notice.messageId
          ? byId(tables.messages, notice.messageId).readByCitizen
          : notice.read,
      })),
  };
}
