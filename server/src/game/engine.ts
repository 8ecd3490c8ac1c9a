import { pointsApplied, SCORE_RULES } from "@townmend/core";
import type { Account, NewScoreEventRow } from "../database/tables";
import type { Records, Store } from "../store";

/** Scores one event for a locked account, and gives the account with its new score. */
export async function award(
  { game }: Records,
  account: Account,
  event: Pick<NewScoreEventRow, "reportId" | "reason" | "at">,
): Promise<Account> {
  const earned = SCORE_RULES[event.reason].reversesEarned
    ? await game.pointsEarnedBy(event.reportId)
    : 0;
  const points = pointsApplied(event.reason, earned, account.score);
  await game.addScoreEvent({ ...event, userId: account.id, points });
  return { ...account, score: account.score + points };
}

/** Turns a locked account's waiting events into points and notifications, each once, in order. */
export async function settleAccount(records: Records, account: Account): Promise<Account> {
  let settled = account;
  for (const { seq, ...event } of await records.game.takeUnsettledEvents(account.id)) {
    const { reportId, status, at } = event;
    if (status) settled = await award(records, settled, { reportId, reason: status, at });
    if (status !== "submitted") await records.game.addNotification(event);
  }
  return settled;
}

/** Settles a reporter's events. A report whose reporter has left has none. */
export async function settle(records: Records, userId: string | null): Promise<void> {
  const account = userId && (await records.accounts.lock(userId));
  if (account) await settleAccount(records, account);
}

/** Settles what case systems wrote straight to the database. */
export async function settleOutsideEvents(store: Store): Promise<void> {
  for (const userId of await store.game.usersWithUnsettledEvents()) {
    await store.transaction((records) => settle(records, userId));
  }
}
