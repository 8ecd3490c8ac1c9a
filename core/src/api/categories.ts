import { z } from "zod";
import { TEXT_LIMITS } from "../limits";
import { textSchema } from "../text";
import { idSchema, instantSchema, pageQuerySchema } from "./common";

/** The global fallback category. Its id is the same in every installation. */
export const OTHER_CATEGORY_ID = "00000000-0000-4000-8000-000000000000";

/** The Material Icons that a category may have. */
export const CATEGORY_ICONS = [
  "remove-road",
  "directions-walk",
  "lightbulb",
  "delete",
  "delete-sweep",
  "format-paint",
  "traffic",
  "signpost",
  "water-drop",
  "park",
  "car-crash",
  "chair",
  "pedal-bike",
  "directions-bus",
  "local-parking",
  "pets",
  "ac-unit",
  "volume-up",
  "sports-soccer",
  "accessible",
  "fence",
  "wc",
  "construction",
  "category",
  "more-horiz",
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

const iconSchema = z.enum(CATEGORY_ICONS);
const categoryNameSchema = textSchema(TEXT_LIMITS.categoryName);

export const categoryRefSchema = z.object({ id: idSchema, name: z.string(), icon: iconSchema });
export type CategoryRef = z.infer<typeof categoryRefSchema>;

export const categorySchema = categoryRefSchema.extend({
  municipalityId: idSchema.nullable(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const categoriesQuerySchema = pageQuerySchema.extend({
  municipalityId: idSchema.optional(),
});

export const newCategorySchema = z.object({ name: categoryNameSchema, icon: iconSchema });
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categoryChangesSchema = newCategorySchema.extend({ active: z.boolean() }).partial();
export type CategoryChanges = z.infer<typeof categoryChangesSchema>;

export const newSuggestionSchema = z.object({
  name: categoryNameSchema,
  reason: textSchema(TEXT_LIMITS.suggestionReason).default(""),
});
export type NewSuggestion = z.infer<typeof newSuggestionSchema>;

export const suggestionSchema = z.object({
  id: idSchema,
  reportId: idSchema,
  name: z.string(),
  reason: z.string(),
  state: z.enum(["pending", "accepted", "rejected"]),
  createdAt: instantSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** The oldest of the pending suggestions whose names differ only by case or spaces. */
export const suggestionGroupSchema = suggestionSchema.extend({
  count: z.int(),
  reasons: z.array(z.string()).describe("The first few reasons given in the group"),
});
export type SuggestionGroup = z.infer<typeof suggestionGroupSchema>;

/** A decision holds for the whole group. */
export const suggestionDecisionSchema = z.object({
  state: z.enum(["accepted", "rejected"]),
  icon: iconSchema.optional(),
});
export type SuggestionDecision = z.infer<typeof suggestionDecisionSchema>;
