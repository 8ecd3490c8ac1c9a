import { basename } from "node:path";
import type { Command } from "commander";
import type { Database } from "../database/connect";
import { importAddresses } from "../municipalities/imports/addresses";
import type { Edition } from "../municipalities/imports/editions";
import { importStreets } from "../municipalities/imports/streets";
import { FILE, SRID, SWAP_AXES } from "./arguments";
import { withDatabase } from "./database";
import { readAddresses } from "./files/addresses";
import { readGeoJson } from "./files/geojson";
import { pickShapes } from "./files/pick-shapes";
import { figure, withProgress } from "./output";

interface StreetOptions {
  nameProperty: string;
  srid?: number;
  swapAxes?: boolean;
}

async function runImport(
  noun: string,
  work: (onProgress: (rowsRead: number) => void) => Promise<Edition>,
): Promise<void> {
  const { written, replaced } = await withProgress(noun, work);
  console.log(`Imported ${noun}: ${figure(written)}, in place of ${figure(replaced)} from before.`);
}

function importAddressFile(db: Database, path: string): Promise<void> {
  return runImport("addresses", (onProgress) =>
    importAddresses(db, readAddresses(path), { fileName: basename(path), onProgress }),
  );
}

async function importStreetFile(db: Database, path: string, options: StreetOptions): Promise<void> {
  const { features, srid } = await readGeoJson(path, options.srid);
  const streets = pickShapes(features, "LineString", options);
  await runImport("street lines", (onProgress) =>
    importStreets(db, streets, { ...options, srid, fileName: basename(path), onProgress }),
  );
}

export function addAddressCommands(program: Command): void {
  program
    .command("addresses")
    .description("address points, which name a report's place")
    .command("import")
    .description(
      "add or correct addresses from an OpenAddresses CSV (LON, LAT, NUMBER, STREET, CITY)",
    )
    .addArgument(FILE)
    .action((path: string) => withDatabase((db) => importAddressFile(db, path)));
}

export function addStreetCommands(program: Command): void {
  program
    .command("streets")
    .description("street centre lines, for the browser map and for addresses")
    .command("import")
    .description("add or correct streets from GeoJSON lines")
    .addArgument(FILE)
    .requiredOption("--name-property <p>", "the property that holds the name; may be a dotted path")
    .addOption(SRID)
    .addOption(SWAP_AXES)
    .action((path: string, options: StreetOptions) =>
      withDatabase((db) => importStreetFile(db, path, options)),
    );
}
