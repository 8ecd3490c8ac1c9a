import { categorySchema, latSchema, lngSchema, newSuggestionSchema } from "@townmend/core";
import { z } from "zod";

/** A kept photo has a name. One that could not be kept has only the URI it came with. */
const photoRefSchema = z.union([z.object({ name: z.string() }), z.object({ uri: z.string() })]);
export type PhotoRef = z.infer<typeof photoRefSchema>;

/** `accuracyM` is 0 for a pin placed by hand. */
const pinSchema = z.object({ lat: latSchema, lng: lngSchema, accuracyM: z.number() });
export type Pin = z.infer<typeof pinSchema>;

const deliverySchema = z.discriminatedUnion("state", [
  // `waiting` is our own pause after a failure; `limited` is one that the server asked for.
  z.object({ state: z.enum(["waiting", "limited"]), failures: z.int(), notBefore: z.number() }),
  z.object({ state: z.literal("failed") }),
  z.object({ state: z.literal("refused"), reason: z.string() }),
]);
export type Delivery = z.infer<typeof deliverySchema>;

/**
 * A report that the server does not have yet. Queuing it only sets `delivery`, in one write, so
 * no crash can leave it both a draft and queued, or neither.
 */
export const draftSchema = z.object({
  id: z.string(),
  capturedAt: z.string(),
  timezone: z.string(),
  deviceModel: z.string(),
  original: photoRefSchema,
  enhanced: photoRefSchema.nullable(),
  prefersOriginal: z.boolean(),
  pin: pinSchema.nullable(),
  category: categorySchema.nullable(),
  suggestion: newSuggestionSchema.nullable(),
  note: z.string(),
  isPublic: z.boolean(),
  /** The address as Review last showed it. The server works it out again. */
  address: z.string().nullable(),
  /** Set once the photo is uploaded, so that a second attempt skips that part. */
  photoKey: z.string().nullable(),
  delivery: deliverySchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export function chosenPhoto({ original, enhanced, prefersOriginal }: Draft): PhotoRef {
  return prefersOriginal || !enhanced ? original : enhanced;
}
