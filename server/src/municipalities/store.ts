import {
  bboxAround,
  PLACE,
  splitBbox,
  type Bbox,
  type HandoverTarget,
  type Municipality,
  type MunicipalityRef,
  type Point,
  type Street,
} from "@townmend/core";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../database/connect";
import type { Slice } from "../paging";

/** What lies at a point, each part null where there is none. */
export interface Surroundings {
  municipality: (MunicipalityRef & { countryCode: string }) | null;
  address: { label: string; city: string | null } | null;
  street: string | null;
}

export interface MunicipalitySearch {
  bbox?: Bbox;
  q?: string;
  /** How far a simplified outline may stray from the real one, in degrees. */
  tolerance: number;
}

export type MunicipalityKey = [name: string, id: string];

/** Only active municipalities are ever found. */
export interface MunicipalityStore {
  /** Of several that cover the point: the smallest, then the lowest country and code. */
  surroundings(point: Point): Promise<Surroundings>;
  /** The nearest one, other than `ownId`, that a point within the radius would be routed to. */
  neighbour(
    point: Point,
    radiusM: number,
    ownId: string | null,
  ): Promise<MunicipalityRef | undefined>;
  list(search: MunicipalitySearch, slice: Slice<MunicipalityKey>): Promise<Municipality[]>;
  streets(bbox: Bbox, limit: number): Promise<Street[]>;
  /** Those with staff, nearest first. */
  staffed(
    near: Point,
    search: { exceptId: string; id?: string; q?: string; limit: number },
  ): Promise<HandoverTarget[]>;
}

export function municipalityRef(id: Expression<unknown>): RawBuilder<MunicipalityRef> {
  return sql`(SELECT json_build_object('id', m.id, 'name', m.name) FROM municipalities m WHERE m.id = ${id})`;
}

const at = ({ lat, lng }: Point): RawBuilder<unknown> => sql`ST_Point(${lng}, ${lat}, 4326)`;

const metres = (column: string, point: Point): RawBuilder<number> =>
  sql`ST_Distance(${sql.ref(column)}::geography, ${at(point)}::geography, false)`;

function touches(column: string, bbox: Bbox): RawBuilder<boolean> {
  const sides = splitBbox(bbox).map(
    (side) => sql`${sql.ref(column)} && ST_MakeEnvelope(${sql.join(side)}, 4326)`,
  );
  return sql`(${sql.join(sides, sql` OR `)})`;
}

function nearestWithin(column: string, point: Point, radiusM: number): RawBuilder<unknown> {
  return sql`${touches(column, bboxAround(point, radiusM))} AND ${metres(column, point)} <= ${radiusM}
    ORDER BY ${metres(column, point)} LIMIT 1`;
}

const named = (q = ""): RawBuilder<boolean> => sql`strpos(lower(name), lower(${q})) > 0`;

export function sqlMunicipalityStore(db: Database): MunicipalityStore {
  return {
    surroundings: (point) =>
      db
        .selectNoFrom([
          sql<Surroundings["municipality"]>`(
            SELECT json_build_object('id', id, 'name', name, 'countryCode', country_code)
            FROM municipalities WHERE active AND ST_Covers(boundary, ${at(point)})
            ORDER BY area_m2, country_code, code LIMIT 1
          )`.as("municipality"),
          sql<Surroundings["address"]>`(
            SELECT json_build_object('label', label, 'city', city)
            FROM addresses WHERE ${nearestWithin("point", point, PLACE.addressRadiusM)}
          )`.as("address"),
          sql<Surroundings["street"]>`(
            SELECT name FROM streets WHERE ${nearestWithin("line", point, PLACE.streetRadiusM)}
          )`.as("street"),
        ])
        .executeTakeFirstOrThrow(),

    async neighbour(point, radiusM, ownId) {
      const { rows } = await sql<MunicipalityRef>`
        SELECT id, name FROM municipalities
        WHERE active AND id IS DISTINCT FROM ${ownId} AND ${nearestWithin("boundary", point, radiusM)}
      `.execute(db);
      return rows[0];
    },

    async list({ bbox, q, tolerance }, { after, limit }) {
      const { rows } = await sql<Municipality>`
        SELECT id, name, country_code,
          json_build_array(ST_XMin(boundary), ST_YMin(boundary), ST_XMax(boundary), ST_YMax(boundary)) AS bbox,
          json_build_object('lat', ST_Y(ST_PointOnSurface(boundary)), 'lng', ST_X(ST_PointOnSurface(boundary))) AS centre,
          ST_AsGeoJSON(ST_Multi(ST_Simplify(boundary, ${tolerance}, true)), 6)::json AS boundary
        FROM municipalities
        WHERE active AND ${named(q)} AND ${bbox ? touches("boundary", bbox) : sql`true`}
          AND ${after ? sql`(name, id) > (${sql.join(after)})` : sql`true`}
        ORDER BY name, id LIMIT ${limit}
      `.execute(db);
      return rows;
    },

    async streets(bbox, limit) {
      const { rows } = await sql<Street>`
        SELECT name, ST_AsGeoJSON(line, 6)::json AS line FROM streets WHERE ${touches("line", bbox)} LIMIT ${limit}
      `.execute(db);
      return rows;
    },

    async staffed(near, { exceptId, id, q, limit }) {
      const { rows } = await sql<HandoverTarget>`
        SELECT id, name, country_code, ${metres("boundary", near)} AS distance_m FROM municipalities
        WHERE active AND id <> ${exceptId} AND ${id ? sql`id = ${id}` : named(q)}
          AND EXISTS (SELECT FROM users WHERE municipality_id = municipalities.id AND NOT blocked)
        ORDER BY distance_m, name LIMIT ${limit}
      `.execute(db);
      return rows;
    },
  };
}
