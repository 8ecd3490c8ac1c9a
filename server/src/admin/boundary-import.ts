import { nameKey } from "@townmend/core";
import { Option, type Command } from "commander";
import { z } from "zod";
import type { Database } from "../database/connect";
import {
  importBoundaries,
  type ImportedBoundary,
  type Outline,
} from "../municipalities/imports/boundaries";
import { checkedBy, FILE, SRID, SWAP_AXES } from "./arguments";
import { withDatabase } from "./database";
import { placeNameSchema } from "./files/place-name";
import { readGeoJson } from "./files/geojson";
import { describeProperties, pickShapes, type PickedShape } from "./files/pick-shapes";
import { findMunicipalities, warnIfUnstaffed } from "./find-municipality";
import { figure, printTable, withProgress } from "./output";

interface Options {
  country: string;
  name?: string;
  nameProperty?: string;
  code?: string;
  codeProperty?: string;
  only?: string[];
  srid?: number;
  swapAxes?: boolean;
  activate?: boolean;
  dryRun?: boolean;
}

const countrySchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "Give the two letters of ISO 3166, such as NL.");

function withCodes(shapes: PickedShape[], options: Options): Outline[] {
  const outlines = shapes.map((shape) => ({ ...shape, code: shape.code ?? shape.name }));
  if (!options.name) return outlines;

  const [first, ...others] = new Set(outlines.map(({ code }) => code));
  if (options.codeProperty && others.length > 0) {
    throw new Error(
      `--name is for a file of one municipality, but “${options.codeProperty}” holds several codes. Use --name-property.`,
    );
  }
  // Ids that differ only number the parts of the one municipality.
  const code = options.code ?? (first && others.length === 0 ? first : options.name);
  return outlines.map((outline) => ({ ...outline, code }));
}

function keepOnly(outlines: Outline[], wanted: string[]): Outline[] {
  const codes = wanted.flatMap((text) => {
    const found = outlines.filter(
      ({ name, code }) => code === text || nameKey(name) === nameKey(text),
    );
    if (found.length === 0) throw new Error(`--only: The file has no boundary of “${text}”.`);
    return found.map(({ code }) => code);
  });
  return outlines.filter(({ code }) => codes.includes(code));
}

function printOutcome(imported: ImportedBoundary[], { activate, dryRun }: Options): void {
  printTable(
    ["Change", "State", "km²", "Lat, lng", "Code", "Name"],
    imported.map(({ change, active, areaM2, lat, lng, code, name, parts }) => [
      change,
      active ? "active" : "inactive",
      figure(areaM2 / 1e6),
      `${lat.toFixed(3)}, ${lng.toFixed(3)}`,
      code,
      parts > 1 ? `${name} (${parts} features joined)` : name,
    ]),
  );
  const totals = (["new", "updated", "unchanged"] as const).map(
    (kind) => `${figure(imported.filter(({ change }) => change === kind).length)} ${kind}`,
  );
  console.log(`${dryRun ? "Dry run, nothing saved" : "Imported"}: ${totals.join(", ")}.`);
  if (imported.some(({ active }) => !active)) {
    const why = activate
      ? "Known municipalities keep their state"
      : "Inactive ones take no reports";
    console.log(`${why}. To start one: npm run admin -- municipalities activate M`);
  }
}

async function importFile(db: Database, path: string, options: Options): Promise<void> {
  const { features, srid } = await readGeoJson(path, options.srid);
  if (!options.name && !options.nameProperty) {
    throw new Error(
      `Give --name-property, or --name for a file of one municipality. ${describeProperties(features)}`,
    );
  }
  if (options.code && !options.name) throw new Error("--code goes with --name.");

  const all = withCodes(pickShapes(features, "Polygon", options), options);
  const outlines = options.only ? keepOnly(all, options.only) : all;
  const imported = await withProgress("features", (onProgress) =>
    importBoundaries(db, outlines, {
      ...options,
      srid,
      onProgress,
      countryCode: options.country,
      activate: options.activate ?? false,
      makeshiftCodes: !options.code && !options.codeProperty,
    }),
  );

  const codes = new Set(imported.map(({ code }) => code));
  for (const { name, code } of outlines) {
    if (!codes.has(code)) console.log(`Skipped ${name}: its outline encloses no area.`);
  }
  if (codes.size === 0) throw new Error("The file holds nothing to import.");
  printOutcome(imported, options);
  warnIfUnstaffed(
    (await findMunicipalities(db)).filter(
      ({ countryCode, code }) => countryCode === options.country && codes.has(code),
    ),
  );
}

export function addBoundaryImport(group: Command): void {
  group
    .command("import")
    .description("add or update municipalities from GeoJSON boundaries")
    .addArgument(FILE)
    .requiredOption("--country <xx>", "the country's two letters", checkedBy(countrySchema))
    .option("--name-property <p>", "the property that holds the name; may be a dotted path")
    .option("--code-property <p>", "the property that holds the code (default: id, else name)")
    .addOption(
      new Option("--name <text>", "the name, for a file of one municipality")
        .argParser(checkedBy(placeNameSchema))
        .conflicts("nameProperty"),
    )
    .addOption(
      new Option("--code <text>", "the code, with --name")
        .argParser(checkedBy(placeNameSchema))
        .conflicts("codeProperty"),
    )
    .option("--only <name...>", "import only those with these names or codes")
    .addOption(SRID)
    .addOption(SWAP_AXES)
    .option("--activate", "let new ones take reports at once")
    .option("--dry-run", "show what would change, and save nothing")
    .action((path: string, options: Options) =>
      withDatabase((db) => importFile(db, path, options)),
    );
}
