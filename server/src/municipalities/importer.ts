import type { Point } from "@townmend/core";
import type { Geometry } from "geojson";
import { sql } from "kysely";
import type { Database } from "../database/connect";

export interface NamedShape {
  name: string;
  geometry: Geometry;
}

export interface Outline extends NamedShape {
  code: string;
}

export interface AddressPoint extends Point {
  label: string;
  city: string | null;
}

/** Writes geography that has been read already. Coordinates are degrees unless told otherwise. */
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
    municipalities: (outlines, { countryCode, activate }) =>
      sql`INSERT INTO municipalities (country_code, code, name, boundary, active)
        SELECT ${countryCode}, code, name, ST_Multi(ST_GeomFromGeoJSON(geometry)), ${activate}
        FROM json_to_recordset(${JSON.stringify(outlines)}) AS given (code text, name text, geometry json)`.execute(
        db,
      ),
    streets: (streets) =>
      sql`INSERT INTO streets (name, line) SELECT name, ST_Multi(ST_GeomFromGeoJSON(geometry))
        FROM json_to_recordset(${JSON.stringify(streets)}) AS given (name text, geometry json)`.execute(
        db,
      ),
    addresses: (addresses) =>
      sql`INSERT INTO addresses (label, city, point) SELECT label, city, ST_Point(lng, lat, 4326)
        FROM json_to_recordset(${JSON.stringify(addresses)}) AS given (label text, city text, lat float8, lng float8)`.execute(
        db,
      ),
  };
}
