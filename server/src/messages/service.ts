import {
  QUOTAS,
  quotaWindowStart,
  type Message,
  type NewMessage,
  type ReadMark,
} from "@townmend/core";
import { lockCaller } from "../accounts/service";
import type { Account } from "../database/tables";
import { settle } from "../game/engine";
import type { Parts } from "../parts";
import { Refusal, requireQuota } from "../refusal";
import { lockReport } from "../reports/sides";
import type { Records, Store } from "../store";

async function requireMessageQuota(records: Records, citizen: Account, now: Date): Promise<void> {
  const quota = QUOTAS.citizenMessages;
  await lockCaller(records, citizen);
  const sentAt = await records.messages.timesSince(citizen.id, quotaWindowStart(quota, now));
  requireQuota(quota, sentAt, now, `You can send ${quota.count} messages an hour.`);
}

export function sendMessage(
  { store, clock }: Parts,
  author: Account,
  reportId: string,
  { id, body }: NewMessage,
): Promise<{ isNew: boolean; message: Message }> {
  return store.transaction(async (records) => {
    const { report, side } = await lockReport(records, author, reportId);
    const authorName = author.displayName;

    const earlier = await records.messages.find(id);
    if (earlier) {
      if (earlier.reportId !== reportId || earlier.authorId !== author.id) {
        throw new Refusal("conflict", "That id belongs to another message.");
      }
      return { isNew: false, message: { ...earlier, authorName } };
    }

    if (side === "citizen") await requireMessageQuota(records, author, clock());
    const message = await records.messages.add({
      id,
      reportId,
      body,
      authorId: author.id,
      authorRole: side,
      at: clock().toISOString(),
    });
    if (side === "staff") await settle(records, report.userId);
    return { isNew: true, message: { ...message, authorName } };
  });
}

/** A message that came after `messageId` stays unread, or keeps the report awaiting a reply. */
export function markSeen(
  store: Store,
  reader: Account,
  reportId: string,
  { messageId }: ReadMark,
): Promise<void> {
  return store.transaction(async (records) => {
    const { side } = await lockReport(records, reader, reportId);
    const latest = await records.messages.latest(reportId);
    const seen = messageId ? await records.messages.find(messageId) : latest;
    if (messageId && seen?.reportId !== reportId) {
      throw new Refusal("invalid", "messageId: That is not a message of this report.");
    }

    if (side === "citizen") {
      await settle(records, reader.id);
      await records.game.markNotificationsRead(reportId);
      if (seen) await records.messages.markReadUpTo(seen);
    } else if (seen?.id === latest?.id) {
      await records.reports.update(reportId, { awaitingReply: false });
    }
  });
}
