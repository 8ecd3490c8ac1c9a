import { z } from "zod";
import { MAX_BULK_REPORTS, TEXT_LIMITS } from "../limits";
import { needsNote, STATUSES, type Status } from "../status";
import { textLength, textSchema } from "../text";
import { idSchema, instantSchema, searchSchema, statusSchema } from "./common";
import { errorReplySchema } from "./errors";
import { municipalityRefSchema } from "./municipalities";

export const staffNoteSchema = textSchema(TEXT_LIMITS.staffNote);

const optionalNoteSchema = textSchema({ ...TEXT_LIMITS.staffNote, min: 0 }).nullish();

const noteWhereNeeded = z.refine<{ status: Status; note?: string | null }>(
  ({ status, note }) => !needsNote(status) || textLength(note ?? "") >= TEXT_LIMITS.staffNote.min,
  { path: ["note"], error: `Use at least ${TEXT_LIMITS.staffNote.min} characters.` },
);

export const statusChangeSchema = z
  .object({ status: statusSchema, note: optionalNoteSchema })
  .check(noteWhereNeeded);
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const bulkChangeSchema = z
  .object({
    ids: z.array(idSchema).min(1).max(MAX_BULK_REPORTS),
    status: z.enum(["acknowledged", "resolved"]),
    note: optionalNoteSchema,
  })
  .check(noteWhereNeeded);
export type BulkChange = z.infer<typeof bulkChangeSchema>;

export const bulkResultSchema = z.object({
  changed: z.array(idSchema),
  refused: z.array(errorReplySchema.extend({ id: idSchema })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

const actorNameSchema = z
  .string()
  .nullable()
  .describe("A citizen sees the municipality's name for staff; null for a deleted account");

export const statusEventSchema = z.object({
  id: idSchema,
  reportId: idSchema,
  from: z.enum(["queued", ...STATUSES]),
  to: statusSchema,
  byUserId: idSchema.nullable().describe("Null for a deleted account, and for staff to a citizen"),
  byName: actorNameSchema,
  note: z.string().nullable(),
  at: instantSchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const newHandoverSchema = z.object({ municipalityId: idSchema, note: staffNoteSchema });
export type NewHandover = z.infer<typeof newHandoverSchema>;

export const handoverSchema = z.object({
  id: idSchema,
  from: municipalityRefSchema,
  to: municipalityRefSchema,
  byName: actorNameSchema,
  note: z.string(),
  at: instantSchema,
});
export type Handover = z.infer<typeof handoverSchema>;

export const handoverTargetsQuerySchema = z.object({ q: searchSchema.optional() });

export const handoverTargetSchema = municipalityRefSchema.extend({
  countryCode: z.string(),
  distanceM: z.number().describe("From the report to the municipality's boundary"),
});
export type HandoverTarget = z.infer<typeof handoverTargetSchema>;
