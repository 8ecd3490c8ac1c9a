import type { QueueFilter, QueuePage, QueueQuery, QueueRow } from "@townmend/core";
import type { StaffAccount } from "../http/access";
import { BY_SUBMISSION, readPage } from "../paging";
import { sumByStatus, total } from "../reports/counts";
import { nearestTo } from "../reports/nearby";
import { readReport } from "../reports/read";
import type { Records } from "../store";
import type { QueueSearch } from "./search";

/** A reference is also found as people write it down: "100 482" or "#100482". */
export function searchOf({ municipalityId }: StaffAccount, filter: QueueFilter): QueueSearch {
  const digits = /^#?(\d{1,15})$/.exec(filter.q?.replace(/\s/g, "") ?? "")?.[1];
  return { ...filter, municipalityId, reference: digits ? Number(digits) : undefined };
}

export async function readQueue(
  { queue }: Records,
  staff: StaffAccount,
  query: QueueQuery,
): Promise<QueuePage> {
  const [page, tallies] = await Promise.all([
    readPage(query, BY_SUBMISSION, (slice) => queue.list(searchOf(staff, query), slice)),
    queue.tallies(staff.municipalityId, query.category),
  ]);
  const chosen = tallies.filter(({ inCategories }) => inCategories);
  return {
    ...page,
    counts: sumByStatus(tallies),
    categoryCounts: sumByStatus(chosen),
    awaitingReplyCount: total(chosen.filter(({ awaitingReply }) => awaitingReply)),
  };
}

export async function listOpenNearby(
  records: Records,
  staff: StaffAccount,
  reportId: string,
): Promise<QueueRow[]> {
  return nearestTo(await readReport(records, staff, reportId), async (bbox) => {
    const open = await records.queue.openIn(bbox, staff.municipalityId);
    return open.filter(({ id }) => id !== reportId);
  });
}
