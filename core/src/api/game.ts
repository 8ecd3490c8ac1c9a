import { z } from "zod";
import { SCORE_REASONS } from "../game";
import { idSchema, instantSchema, statusSchema } from "./common";

export const scoreEventSchema = z.object({
  id: idSchema,
  points: z.int().describe("As really applied, after the floor at 0"),
  reason: z.enum(SCORE_REASONS),
  reportId: idSchema,
  categoryName: z.string().nullable().describe("Null once the report is deleted"),
  at: instantSchema,
});
export type ScoreEvent = z.infer<typeof scoreEventSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(["status", "handover", "message"]),
  reportId: idSchema,
  categoryName: z.string(),
  municipalityName: z.string().describe("The one that acted; for a handover, the one taking over"),
  status: statusSchema.nullable().describe("The new status, for a status change"),
  read: z.boolean(),
  at: instantSchema,
});
/** One entry of a citizen's notifications. */
export type Notice = z.infer<typeof noticeSchema>;
