import { z } from "zod";
import { categoryRefSchema } from "./categories";
import { daySchema, statusCountsSchema } from "./common";
import { queueRowSchema } from "./queue";

export const dashboardSchema = z.object({
  counts: statusCountsSchema.describe("Reports received in the period, by their status now"),
  weeks: z
    .array(z.object({ start: daySchema, received: z.int(), closed: z.int() }))
    .describe("Weeks from Monday, from the first to the last with activity in the period"),
  categories: z
    .array(z.object({ category: categoryRefSchema, count: z.int() }))
    .describe("Reports received in the period, largest category first"),
  medianSecondsToAcknowledge: z.number().nullable(),
  medianSecondsToResolve: z.number().nullable(),
  oldestOpen: z.array(queueRowSchema).describe("Whatever the period"),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
