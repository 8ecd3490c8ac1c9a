import { DUPLICATE, isPossibleDuplicate, QUOTAS, type Sighting } from "@townmend/core";
import type { Records } from "../store";
import type { RecentSubmission } from "./store";

const LOOK_BACK_MS = Math.max(QUOTAS.reports.windowMs, DUPLICATE.windowMs);

/** A citizen's submissions, far enough back for the daily limit and the duplicate warning. */
export function recentSubmissions(
  { reports }: Records,
  userId: string,
  now: Date,
): Promise<RecentSubmission[]> {
  return reports.submissionsSince(userId, new Date(now.getTime() - LOOK_BACK_MS).toISOString());
}

export function countLookalikes(recent: RecentSubmission[], report: Sighting): number {
  return recent.filter(({ sighting }) => sighting && isPossibleDuplicate(sighting, report)).length;
}
