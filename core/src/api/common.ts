import { z } from "zod";
import { PAGE_SIZE, TEXT_LIMITS } from "../limits";
import { STATUSES } from "../status";
import { textSchema } from "../text";

export const idSchema = z.guid("Use a UUID.").toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const daySchema = z.iso
  .date("Use a date such as 2027-01-31.")
  .refine((day) => day >= "0001", "Use a year from 0001 on.");
export const statusSchema = z.enum(STATUSES);
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const searchSchema = textSchema(TEXT_LIMITS.search);

export const statusCountsSchema = z.object({
  submitted: z.int(),
  acknowledged: z.int(),
  resolved: z.int(),
  false: z.int(),
});
export type StatusCounts = z.infer<typeof statusCountsSchema>;

/** A number in a query string. Plain coercion would read an empty value as 0. */
export const queryNumberSchema = z.string().trim().min(1, "Give a number.").transform(Number);

const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(",").map((value) => value.trim()));

/** Comma-separated values of a filter. An empty one filters nothing. */
function filterSchema<Value extends string>(
  value: z.ZodType<Value, string>,
): z.ZodOptional<z.ZodType<Value[] | undefined, string>> {
  return commaSeparatedSchema
    .transform((values) => [...new Set(values.filter(Boolean))])
    .pipe(z.array(value).max(PAGE_SIZE.max))
    .transform((values) => (values.length > 0 ? values : undefined))
    .optional();
}

export const statusFilterSchema = filterSchema(statusSchema).describe(
  `Comma-separated, from: ${STATUSES.join(", ")}`,
);

export const bboxSchema = z
  .tuple([lngSchema, latSchema, lngSchema, latSchema], "Use west,south,east,north.")
  .refine(([, south, , north]) => south <= north, "South must not lie above north.");
export const bboxQuerySchema = commaSeparatedSchema
  .pipe(z.array(queryNumberSchema))
  .pipe(bboxSchema)
  .describe("west,south,east,north in degrees. west > east crosses the antimeridian.");

export const pointQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latSchema),
  lng: queryNumberSchema.pipe(lngSchema),
});

/** Days of submission in the report's own time zone, both ends included. */
export const periodSchema = z.object({ from: daySchema.optional(), to: daySchema.optional() });
export type Period = z.infer<typeof periodSchema>;

/** The filters that the portal and the staff queue share. */
export const reportFilterSchema = periodSchema.extend({
  status: statusFilterSchema,
  category: filterSchema(idSchema).describe("Comma-separated category ids"),
  bbox: bboxQuerySchema.optional(),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional().describe("The nextCursor of the previous page"),
  limit: queryNumberSchema
    .pipe(z.int().min(1).max(PAGE_SIZE.max))
    .default(PAGE_SIZE.default)
    .describe(`1 to ${PAGE_SIZE.max}, by default ${PAGE_SIZE.default}`),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
