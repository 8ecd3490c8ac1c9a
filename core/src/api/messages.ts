import { z } from "zod";
import { TEXT_LIMITS } from "../limits";
import { textSchema } from "../text";
import { roleSchema } from "./accounts";
import { idSchema, instantSchema } from "./common";

/** The sender makes the id, so sending again makes no second message. */
export const newMessageSchema = z.object({ id: idSchema, body: textSchema(TEXT_LIMITS.message) });
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = z.object({
  id: idSchema,
  reportId: idSchema,
  authorId: idSchema.nullable().describe("Null for a deleted account, and for staff to a citizen"),
  authorRole: roleSchema,
  authorName: z.string().nullable().describe("A citizen sees the municipality's name for staff"),
  body: z.string(),
  at: instantSchema,
  readByCitizen: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const readMarkSchema = z.object({ messageId: idSchema.optional() });
export type ReadMark = z.infer<typeof readMarkSchema>;
