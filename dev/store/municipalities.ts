import { distanceM, PLACE, splitBbox, type Bbox, type Point } from "@townmend/core";
import type { MunicipalityStore } from "@townmend/server/municipalities/store";
import { bbox as bboxOf } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { pointOnFeature } from "@turf/point-on-feature";
import { pointToLineDistance } from "@turf/point-to-line-distance";
import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import type { Geometry } from "geojson";
import { find, select } from "./rows";
import type { MemoryMunicipality, MemoryTables } from "./tables";

const METRES = { units: "meters" } as const;

function nearest<Row>(
  rows: Row[],
  radiusM: number,
  distanceOf: (row: Row) => number,
): Row | undefined {
  return rows
    .filter((row) => distanceOf(row) <= radiusM)
    .sort((a, b) => distanceOf(a) - distanceOf(b))[0];
}

function touches(shape: Geometry, view: Bbox): boolean {
  const [west, south, east, north] = bboxOf(shape);
  return splitBbox(view).some(
    (side) => west <= side[2] && east >= side[0] && south <= side[3] && north >= side[1],
  );
}

const metresTo = ({ boundary }: MemoryMunicipality, { lat, lng }: Point): number =>
  Math.max(0, pointToPolygonDistance([lng, lat], boundary, METRES));

export function memoryMunicipalities(tables: MemoryTables): MunicipalityStore {
  const active = (q = ""): MemoryMunicipality[] =>
    select(tables.municipalities, { active: true }).filter(({ name }) =>
      name.toLowerCase().includes(q.toLowerCase()),
    );

  return {
    async surroundings(point) {
      const position = [point.lng, point.lat];
      const [municipality = null] = active()
        .filter(({ boundary }) => booleanPointInPolygon(position, boundary))
        .sort(
          (a, b) =>
            a.areaM2 - b.areaM2 || (a.countryCode + a.code < b.countryCode + b.code ? -1 : 1),
        );
      const address = nearest(tables.addresses, PLACE.addressRadiusM, (other) =>
        distanceM(point, other),
      );
      const street = nearest(tables.streets, PLACE.streetRadiusM, ({ line }) =>
        Math.min(
          ...line.coordinates.map((coordinates) =>
            pointToLineDistance(position, { type: "LineString", coordinates }, METRES),
          ),
        ),
      );
      return { municipality, address: address ?? null, street: street?.name ?? null };
    },
    neighbour: async (point, radiusM, ownId) =>
      nearest(
        active().filter(({ id }) => id !== ownId),
        radiusM,
        (other) => metresTo(other, point),
      ),
    list: async ({ bbox, q }, { after, limit }) =>
      active(q)
        .filter(({ boundary }) => !bbox || touches(boundary, bbox))
        .filter(
          ({ name, id }) =>
            !after || (name.localeCompare(after[0]) || id.localeCompare(after[1])) > 0,
        )
        .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id))
        .slice(0, limit)
        .map((municipality) => {
          const [lng = 0, lat = 0] = pointOnFeature(municipality.boundary).geometry.coordinates;
          return {
            ...municipality,
            centre: { lat, lng },
            bbox: bboxOf(municipality.boundary) as Bbox,
          };
        }),
    streets: async (bbox, limit) =>
      tables.streets.filter(({ line }) => touches(line, bbox)).slice(0, limit),
    staffed: async (near, { exceptId, id, q, limit }) =>
      active(q)
        .filter((other) => other.id !== exceptId && other.id === (id ?? other.id))
        .filter((other) => find(tables.users, { municipalityId: other.id, blocked: false }))
        .map((other) => ({ ...other, distanceM: metresTo(other, near) }))
        .sort((a, b) => a.distanceM - b.distanceM)
        .slice(0, limit),
  };
}
