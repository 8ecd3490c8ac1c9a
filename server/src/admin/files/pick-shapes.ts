import type { Geometry } from "geojson";
import type { NamedShape } from "../../municipalities/imports/shapes";
import type { Feature } from "./geojson";
import { placeNameSchema, tidy } from "./place-name";

type Kind = "Polygon" | "LineString";

export interface PickedShape extends NamedShape {
  /** The value of the code property or, if none is named, the feature's id. */
  code?: string;
}

interface Naming {
  name?: string;
  nameProperty?: string;
  codeProperty?: string;
}

/** Every plain value among nested properties, by its dotted path. */
function flatten(value: unknown, prefix = ""): [path: string, value: unknown][] {
  if (typeof value !== "object" || value === null) return prefix ? [[prefix, value]] : [];
  return Object.entries(value).flatMap(([key, inner]) =>
    flatten(inner, prefix ? `${prefix}.${key}` : key),
  );
}

/** The value at a dotted path, or under a key that has dots in it. */
function valueAt({ properties }: Feature, path: string): unknown {
  const step = (parent: unknown, key: string): unknown =>
    (parent as Record<string, unknown> | null | undefined)?.[key];
  return step(properties, path) ?? path.split(".").reduce(step, properties);
}

export function describeProperties(features: Feature[]): string {
  const paths = new Set(
    features.flatMap(({ properties }) => flatten(properties).map(([path]) => path)),
  );
  return paths.size > 0
    ? `Properties found: ${[...paths].join(", ")}`
    : "The file has no properties.";
}

function requireProperty(features: Feature[], path: string | undefined, remedy: string): void {
  if (!path || features.some((feature) => valueAt(feature, path) !== undefined)) return;
  throw new Error(
    `No feature has the property “${path}”. ${remedy} ${describeProperties(features)}`,
  );
}

function holds(geometry: Geometry, kind: Kind): boolean {
  return geometry.type === "GeometryCollection"
    ? geometry.geometries.some((part) => holds(part, kind))
    : geometry.type.endsWith(kind) && geometry.coordinates.length > 0;
}

function textOf(value: unknown, where: string): string | undefined {
  const text = typeof value === "string" || typeof value === "number" ? tidy(String(value)) : "";
  if (!text) return undefined;
  const { data, error } = placeNameSchema.safeParse(text);
  if (error)
    throw new Error(`The name or code of ${where} cannot be used. ${error.issues[0]?.message}`);
  return data;
}

/** The features that have a shape of this kind and the named properties. Lists those that do not. */
export function pickShapes(features: Feature[], kind: Kind, naming: Naming): PickedShape[] {
  const { nameProperty, codeProperty } = naming;
  if (!features.some(({ geometry }) => geometry && holds(geometry, kind))) {
    throw new Error(`The file holds no ${kind} or Multi${kind}.`);
  }
  const orName = kind === "Polygon" ? ", or use --name for a file of one municipality" : "";
  requireProperty(features, nameProperty, `Give another --name-property${orName}.`);
  requireProperty(features, codeProperty, "Give another --code-property.");

  const shapes = features.flatMap((feature, index) => {
    const { geometry, id } = feature;
    const where = `feature ${index + 1}`;
    const name = nameProperty ? textOf(valueAt(feature, nameProperty), where) : naming.name;
    const code = textOf(codeProperty ? valueAt(feature, codeProperty) : id, where);
    const skip = (lack: string): [] => {
      console.log(`Skipped ${where}${(name ?? code) ? ` (${name ?? code})` : ""}: no ${lack}.`);
      return [];
    };

    if (!geometry) return skip("geometry");
    if (!holds(geometry, kind)) return skip(kind);
    if (!name) return skip(`value for ${nameProperty}`);
    if (codeProperty && !code) return skip(`value for ${codeProperty}`);
    return [{ name, code, geometry }];
  });
  if (shapes.length === 0)
    throw new Error(`Every feature was skipped. ${describeProperties(features)}`);
  return shapes;
}
