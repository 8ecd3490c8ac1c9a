import { z } from "zod";
import { categoryRefSchema } from "./categories";
import {
  daySchema,
  idSchema,
  latSchema,
  lngSchema,
  pageQuerySchema,
  queryNumberSchema,
  reportFilterSchema,
  statusSchema,
} from "./common";
import { municipalityRefSchema } from "./municipalities";

/** All that the public ever learns of a report. */
export const publicReportSchema = z.object({
  id: idSchema,
  photoKey: z.string(),
  category: categoryRefSchema,
  status: statusSchema,
  municipality: municipalityRefSchema,
  date: daySchema,
  lat: latSchema.describe("Rounded to 3 decimals"),
  lng: lngSchema.describe("Rounded to 3 decimals"),
});
export type PublicReport = z.infer<typeof publicReportSchema>;

export const portalQuerySchema = reportFilterSchema.extend(pageQuerySchema.shape);
export type PortalQuery = z.infer<typeof portalQuerySchema>;

export const cellsQuerySchema = reportFilterSchema.extend({
  zoom: queryNumberSchema.pipe(z.number().min(0).max(24)),
});
export type CellsQuery = z.infer<typeof cellsQuerySchema>;

const cellSchema = z.object({ lat: latSchema, lng: lngSchema, count: z.int() });
export type Cell = z.infer<typeof cellSchema>;

export const cellsSchema = z.object({ items: z.array(cellSchema) });
