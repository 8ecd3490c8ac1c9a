import { z } from "zod";
import {
  bboxQuerySchema,
  bboxSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageQuerySchema,
  pointQuerySchema,
  queryNumberSchema,
  searchSchema,
} from "./common";

export const UNKNOWN_ADDRESS = "Unknown address";
export const NOT_COVERED_MESSAGE = "This area is not covered yet";

export const municipalityRefSchema = z.object({ id: idSchema, name: z.string() });
export type MunicipalityRef = z.infer<typeof municipalityRefSchema>;

/** GeoJSON positions, longitude first. */
const positionsSchema = z.array(z.array(z.number()));

export const municipalitySchema = municipalityRefSchema.extend({
  countryCode: z.string(),
  bbox: bboxSchema,
  centre: z.object({ lat: latSchema, lng: lngSchema }).describe("A point inside the boundary"),
  boundary: z
    .object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(positionsSchema)) })
    .describe("Simplified for the view that was asked for"),
});
export type Municipality = z.infer<typeof municipalitySchema>;

export const municipalitiesQuerySchema = pageQuerySchema.extend({
  bbox: bboxQuerySchema.optional(),
  q: searchSchema.optional(),
});
export type MunicipalitiesQuery = z.infer<typeof municipalitiesQuerySchema>;

export const placeQuerySchema = pointQuerySchema.extend({
  accuracyM: queryNumberSchema.pipe(z.number().min(0)).optional(),
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const placeSchema = z.object({
  address: z.string(),
  locality: z.string().nullable(),
  countryCode: z.string().nullable(),
  municipality: municipalityRefSchema.nullable(),
  neighbour: municipalityRefSchema
    .nullable()
    .describe("Another municipality within `accuracyM` of the point; looked for only if given"),
});
export type Place = z.infer<typeof placeSchema>;

export const streetsQuerySchema = z.object({ bbox: bboxQuerySchema });

export const streetSchema = z.object({
  name: z.string(),
  line: z.object({ type: z.literal("MultiLineString"), coordinates: z.array(positionsSchema) }),
});
export type Street = z.infer<typeof streetSchema>;

export const mapSettingsSchema = z.object({
  tiles: z
    .object({ url: z.string(), credit: z.string() })
    .nullable()
    .describe("The operator's raster tiles for the browser map"),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;
