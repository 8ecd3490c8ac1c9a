import {
  distanceM,
  offsetPoint,
  PLACE,
  splitBbox,
  wrapLng,
  type Bbox,
  type Point,
} from "@townmend/core";
import type { MunicipalityStore } from "@townmend/server/municipalities/store";
import { bbox as bboxOf } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { pointOnFeature } from "@turf/point-on-feature";
import type { Position } from "geojson";
import { find, select } from "./rows";
import type { MemoryMunicipality, MemoryTables } from "./tables";

function nearestFirst<Row>(rows: Row[], radiusM: number, metresTo: (row: Row) => number): Row[] {
  return rows.filter((row) => metresTo(row) <= radiusM).sort((a, b) => metresTo(a) - metresTo(b));
}

/** The spot on each edge of the lines that is closest to a point. */
function closestSpots(lines: Position[][], { lat, lng }: Point): Point[] {
  const squeeze = Math.cos((lat * Math.PI) / 180) ** 2;
  return lines.flatMap((line) =>
    line.slice(1).map(([x2 = 0, y2 = 0], index) => {
      const [x = 0, y = 0] = line[index] ?? [];
      const [dx, dy] = [x2 - x, y2 - y];
      const along =
        (wrapLng(lng - x) * dx * squeeze + (lat - y) * dy) / (dx * dx * squeeze + dy * dy);
      const share = Math.max(0, Math.min(1, along || 0));
      return { lng: x + share * dx, lat: y + share * dy };
    }),
  );
}

const metresToLines = (lines: Position[][], point: Point): number =>
  Math.min(...closestSpots(lines, point).map((spot) => distanceM(point, spot)));

const covers = ({ boundary }: MemoryMunicipality, { lat, lng }: Point): boolean =>
  booleanPointInPolygon([lng, lat], boundary);

const ringsOf = ({ boundary }: MemoryMunicipality): Position[][] => boundary.coordinates.flat();

function boxOf(lines: Position[][]): Bbox {
  const box = bboxOf({ type: "MultiLineString", coordinates: lines }) as Bbox;
  if (box[2] - box[0] <= 180) return box;
  const longitudes = lines.flat().map(([lng = 0]) => (lng + 360) % 360);
  return [Math.min(...longitudes), box[1], Math.max(...longitudes) - 360, box[3]];
}

const inView = (lines: Position[][], view: Bbox): boolean =>
  lines.some((line) => {
    const [west, south, east, north] = boxOf([line]);
    return splitBbox(view).some(
      (side) => west <= side[2] && east >= side[0] && south <= side[3] && north >= side[1],
    );
  });

/** A few centimetres from a spot in every direction, which is on both sides of a border there. */
function around(spot: Point): Point[] {
  const steps = [-0.05, 0, 0.05];
  return steps.flatMap((northM) => steps.map((eastM) => offsetPoint(spot, northM, eastM)));
}

export function memoryMunicipalities(tables: MemoryTables): MunicipalityStore {
  const active = (q = ""): MemoryMunicipality[] =>
    select(tables.municipalities, { active: true }).filter(({ name }) =>
      name.toUpperCase().includes(q.normalize().toUpperCase()),
    );

  const route = (point: Point): MemoryMunicipality | undefined =>
    active()
      .filter((municipality) => covers(municipality, point))
      .sort(
        (a, b) => a.areaM2 - b.areaM2 || (a.countryCode + a.code < b.countryCode + b.code ? -1 : 1),
      )[0];

  function neighbourOf(point: Point, marginM: number): MemoryMunicipality | null {
    const ownId = route(point)?.id;
    const borders = closestSpots(active().flatMap(ringsOf), point);
    for (const spot of nearestFirst(borders, marginM, (spot) => distanceM(point, spot))) {
      const other = around(spot)
        .map(route)
        .find((found) => found && found.id !== ownId);
      if (other) return other;
    }
    return null;
  }

  return {
    async surroundings(point, marginM) {
      const [address] = nearestFirst(tables.addresses, PLACE.addressRadiusM, (other) =>
        distanceM(point, other),
      );
      const [street] = nearestFirst(tables.streets, PLACE.streetRadiusM, ({ line }) =>
        metresToLines(line.coordinates, point),
      );
      return {
        municipality: route(point) ?? null,
        address: address ?? (street ? { label: street.name, city: null } : null),
        neighbour: marginM === undefined ? null : neighbourOf(point, marginM),
      };
    },
    list: async ({ bbox, q }, { after, limit }) =>
      active(q)
        .filter((municipality) => !bbox || inView(ringsOf(municipality), bbox))
        .filter(
          ({ name, id }) =>
            !after || (name.localeCompare(after[0]) || id.localeCompare(after[1])) > 0,
        )
        .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id))
        .slice(0, limit)
        .map((municipality) => {
          const [lng = 0, lat = 0] = pointOnFeature(municipality.boundary).geometry.coordinates;
          return { ...municipality, centre: { lat, lng }, bbox: boxOf(ringsOf(municipality)) };
        }),
    async streets(bbox, maxLines) {
      const seen = tables.streets.filter(({ line }) => inView(line.coordinates, bbox));
      return seen.length <= maxLines ? seen : undefined;
    },
    staffed: async (near, { exceptId, id, q, limit }) =>
      active(q)
        .filter((other) => other.id !== exceptId && other.id === (id ?? other.id))
        .filter((other) => find(tables.users, { municipalityId: other.id, blocked: false }))
        .map((other) => ({
          ...other,
          distanceM: covers(other, near) ? 0 : metresToLines(ringsOf(other), near),
        }))
        .sort((a, b) => a.distanceM - b.distanceM)
        .slice(0, limit),
  };
}
