import { stat } from "node:fs/promises";
import { text } from "node:stream/consumers";
import type { Geometry } from "geojson";
import { z } from "zod";
import { WGS84 } from "../../municipalities/imports/shapes";
import { readText } from "./text";

/** A file is parsed whole, which takes about ten times its size in memory. */
const MAX_MEGABYTES = 200;

// Not z.array(z.number()), which would copy each of millions of positions. Heights are dropped later.
const position = z.custom<number[]>(
  (value) => Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]),
  "Expected a position of two numbers",
);
const line = z.array(position);

const geometrySchema: z.ZodType<Geometry> = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: z.array(z.number()) }),
  z.object({ type: z.literal(["MultiPoint", "LineString"]), coordinates: line }),
  z.object({ type: z.literal(["MultiLineString", "Polygon"]), coordinates: z.array(line) }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(line)) }),
  z.object({
    type: z.literal("GeometryCollection"),
    geometries: z.array(z.lazy(() => geometrySchema)),
  }),
]);

/** Some exporters write these in place of a null geometry. */
const emptyGeometrySchema = z.union([z.strictObject({}), z.object({ coordinates: z.null() })]);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.unknown().optional(),
  geometry: z
    .preprocess(
      (value) => (emptyGeometrySchema.safeParse(value).success ? null : value),
      geometrySchema.nullable(),
    )
    .optional(),
});
export type Feature = z.infer<typeof featureSchema>;

const collectionSchema = z.object({ features: z.array(featureSchema) });

const headSchema = z.object({
  type: z.string(),
  crs: z.object({ properties: z.record(z.string(), z.unknown()) }).nullish(),
});

function check<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const { path = [], message } = result.error.issues[0] ?? {};
  throw new Error(
    `The file is not valid GeoJSON at ${z.core.toDotPath(path) || "the top"}. ${message}.`,
  );
}

async function readJson(path: string): Promise<unknown> {
  const { size } = await stat(path).catch(() => ({ size: 0 }));
  if (size > MAX_MEGABYTES * 1e6) {
    throw new Error(`A GeoJSON file may have ${MAX_MEGABYTES} MB. Split it, and import each part.`);
  }
  const source = await text(readText(path));
  try {
    return JSON.parse(source);
  } catch (cause) {
    throw new Error(`${path} is not valid JSON: ${(cause as Error).message}`, { cause });
  }
}

/** Reads "EPSG:28992", "urn:ogc:def:crs:EPSG::28992" and the like. */
function sridOf(crs: Record<string, unknown>): number {
  const name = JSON.stringify(crs.name ?? crs.code ?? crs);
  if (/CRS:?84h?"$/i.test(name)) return WGS84;
  const code = /(?:^"?|EPSG.*[:/])(\d{1,6})"?$/i.exec(name)?.[1];
  if (code) return Number(code);
  throw new Error(`The file's crs ${name} names no EPSG code. Give the code with --srid.`);
}

function featuresOf(type: string, json: unknown): Feature[] {
  if (type === "FeatureCollection") return check(collectionSchema, json).features;
  if (type === "Feature") return [check(featureSchema, json)];
  return [{ geometry: check(geometrySchema, json) }];
}

/** Reads a collection, a feature or a bare geometry. A given `srid` overrules the file's own. */
export async function readGeoJson(
  path: string,
  srid?: number,
): Promise<{ features: Feature[]; srid: number }> {
  const json = await readJson(path);
  const { type, crs } = check(headSchema, json);
  return { features: featuresOf(type, json), srid: srid ?? (crs ? sridOf(crs.properties) : WGS84) };
}
