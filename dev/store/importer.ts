import { randomUUID } from "node:crypto";
import type { Importer } from "@townmend/server/municipalities/importer";
import { area } from "@turf/area";
import type { Geometry, MultiLineString, MultiPolygon } from "geojson";
import type { MemoryTables } from "./tables";

function asAreas(shape: Geometry): MultiPolygon {
  return shape.type === "Polygon"
    ? { type: "MultiPolygon", coordinates: [shape.coordinates] }
    : (shape as MultiPolygon);
}

function asLines(shape: Geometry): MultiLineString {
  return shape.type === "LineString"
    ? { type: "MultiLineString", coordinates: [shape.coordinates] }
    : (shape as MultiLineString);
}

/** Takes clean shapes once each. Repairing and updating operators' files is PostGIS's work. */
export function memoryImporter(tables: MemoryTables): Importer {
  return {
    async municipalities(outlines, { countryCode, activate }) {
      for (const { code, name, geometry } of outlines) {
        tables.municipalities.push({
          id: randomUUID(),
          countryCode,
          code,
          name,
          boundary: asAreas(geometry),
          areaM2: Math.round(area(geometry)),
          active: activate,
        });
      }
    },
    async streets(streets) {
      for (const { name, geometry } of streets)
        tables.streets.push({ name, line: asLines(geometry) });
    },
    addresses: async (addresses) => void tables.addresses.push(...addresses),
  };
}
