import { OPEN_STATUSES, queueFilterSchema, type QueueFilter } from "@townmend/core";

/** The queue's filters, view and open report, as they stand in its address. */
export type QueueParams = Partial<
  Record<
    "status" | "category" | "q" | "awaitingReply" | "sort" | "from" | "to" | "view" | "report",
    string
  >
>;

/** As a status or a category: no filter, not even the default one. */
export const EVERY = "all";

/** Without a word in the address: open reports of the department. What is not valid is ignored. */
export function queueFilterOf(params: QueueParams, department: string[]): QueueFilter {
  const { shape } = queueFilterSchema;
  const q = shape.q.safeParse(params.q).data || undefined;
  const awaitingReply = shape.awaitingReply.safeParse(params.awaitingReply).data;
  // Whoever searches, or looks for unanswered citizens, wants closed reports too.
  const defaultStatus = q || awaitingReply ? EVERY : OPEN_STATUSES.join();
  return {
    q,
    awaitingReply,
    status: shape.status.safeParse(params.status ?? defaultStatus).data,
    category: shape.category.safeParse(params.category ?? department.join()).data,
    sort: shape.sort.catch("oldest").parse(params.sort),
    from: shape.from.safeParse(params.from).data,
    to: shape.to.safeParse(params.to).data,
  };
}
