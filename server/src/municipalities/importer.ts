import type { Database } from "../database/connect";
import { importAddresses, type AddressPoint } from "./imports/addresses";
import { importBoundaries, type Outline } from "./imports/boundaries";
import type { NamedShape } from "./imports/shapes";
import { importStreets } from "./imports/streets";

export type { AddressPoint, NamedShape, Outline };

/** Writes geography that has been read already, with coordinates in degrees. */
export interface Importer {
  municipalities(
    outlines: Outline[],
    options: { countryCode: string; activate: boolean },
  ): Promise<unknown>;
  streets(streets: NamedShape[]): Promise<unknown>;
  addresses(addresses: AddressPoint[]): Promise<unknown>;
}

export function sqlImporter(db: Database): Importer {
  return {
    municipalities: (outlines, options) => importBoundaries(db, outlines, options),
    streets: (streets) => importStreets(db, streets),
    addresses: (addresses) => importAddresses(db, [addresses]),
  };
}
