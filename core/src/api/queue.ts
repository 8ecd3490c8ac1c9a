import { z } from "zod";
import {
  pageQuerySchema,
  pageSchema,
  reportFilterSchema,
  searchSchema,
  statusCountsSchema,
} from "./common";
import { reportSummarySchema } from "./reports";

export const queueFilterSchema = reportFilterSchema.extend({
  q: searchSchema.optional().describe("Part of an address or a note, or a whole reference"),
  awaitingReply: z.stringbool().optional(),
  sort: z.enum(["oldest", "newest"]).default("oldest"),
});
export type QueueFilter = z.infer<typeof queueFilterSchema>;

export const queueQuerySchema = queueFilterSchema.extend(pageQuerySchema.shape);
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const queueRowSchema = reportSummarySchema.extend({ awaitingReply: z.boolean() });
export type QueueRow = z.infer<typeof queueRowSchema>;

export const queuePageSchema = pageSchema(queueRowSchema).extend({
  counts: statusCountsSchema.describe("The municipality's totals"),
  categoryCounts: statusCountsSchema.describe("Its totals within the category filter"),
  awaitingReplyCount: z.int().describe("Within the category filter, at any status"),
});
export type QueuePage = z.infer<typeof queuePageSchema>;
