import {
  PLACE,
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
import { at, inView, outlineFor, toleranceFor } from "./geometry";

/** What lies at a point, each part null where there is none. */
interface Surroundings {
  /** Of several that cover the point: the smallest, then the lowest country and code. */
  municipality: (MunicipalityRef & { countryCode: string }) | null;
  /** The nearest address, else the nearest street. Also null if looking it up fails. */
  address: { label: string; city: string | null } | null;
  /** The nearest other municipality that a point within the margin would be routed to. */
  neighbour: MunicipalityRef | null;
}

export type MunicipalityKey = [name: string, id: string];

/** Only active municipalities are ever found. */
export interface MunicipalityStore {
  surroundings(point: Point, marginM?: number): Promise<Surroundings>;
  list(search: { bbox?: Bbox; q?: string }, slice: Slice<MunicipalityKey>): Promise<Municipality[]>;
  /** One for each name in the view, or undefined if the view holds more than `maxLines` lines. */
  streets(bbox: Bbox, maxLines: number): Promise<Street[] | undefined>;
  /** Those with staff, nearest first. */
  staffed(
    near: Point,
    search: { exceptId: string; id?: string; q?: string; limit: number },
  ): Promise<HandoverTarget[]>;
}

/** A tenth of a millimetre, so that rounding never puts a point on a shared edge outside both sides. */
const EDGE_DEGREES = 1e-9;

export function municipalityRef(id: Expression<unknown>): RawBuilder<MunicipalityRef> {
  return sql`(SELECT m.ref FROM municipalities m WHERE m.id = ${id})`;
}

const named = (q = ""): RawBuilder<boolean> =>
  sql`strpos(upper(name), ${q.normalize().toUpperCase()}) > 0`;

const neighbourWithin = (marginM: number): RawBuilder<unknown> =>
  municipalityRef(sql`(
    SELECT municipality_id FROM territories
    WHERE municipality_id IS DISTINCT FROM own.id
      AND ST_DWithin(piece::geography, here::geography, ${marginM}, false)
    ORDER BY piece::geography <-> here::geography LIMIT 1
  )`);

export function sqlMunicipalityStore(db: Database): MunicipalityStore {
  return {
    async surroundings(point, marginM) {
      const { rows } = await sql<Surroundings>`
        SELECT to_json(own) AS municipality,
          address_near(here::geography, ${PLACE.addressRadiusM}, ${PLACE.streetRadiusM}) AS address,
          ${marginM === undefined ? sql`NULL` : neighbourWithin(marginM)} AS neighbour
        FROM (SELECT ${at(point)} AS here OFFSET 0) given
        LEFT JOIN LATERAL (
          SELECT id, name, country_code AS "countryCode" FROM municipalities
          WHERE id = ANY (ARRAY(
            SELECT municipality_id FROM territories WHERE ST_DWithin(piece, here, ${EDGE_DEGREES})
          ))
          ORDER BY area_m2, country_code, code LIMIT 1
        ) own ON true
      `.execute(db);
      return rows[0] as Surroundings;
    },

    async list({ bbox, q }, { after, limit }) {
      const { rows } = await sql<Municipality>`
        SELECT id, name, country_code, bbox,
          json_build_object('lat', ST_Y(centre), 'lng', ST_X(centre)) AS centre,
          ST_AsGeoJSON(ST_Multi(${outlineFor(bbox)}), 6)::json AS boundary
        FROM municipalities
        WHERE active AND ${named(q)} AND ${bbox ? inView("boundary", bbox) : sql`true`}
          AND ${after ? sql`(name, id) > (${sql.join(after)})` : sql`true`}
        ORDER BY name, id LIMIT ${limit}
      `.execute(db);
      return rows;
    },

    async streets(bbox, maxLines) {
      const { rows } = await sql<{ streets: Street[] }>`
        WITH seen AS (SELECT name, line FROM streets WHERE ${inView("line", bbox)} LIMIT ${maxLines + 1}),
          joined AS (
            SELECT name, ST_AsGeoJSON(ST_Multi(ST_Simplify(
              ST_LineMerge(ST_CollectionExtract(ST_Collect(line), 2)), ${toleranceFor(bbox)}, true
            )), 6)::json AS line
            FROM seen GROUP BY name
          )
        SELECT (SELECT coalesce(json_agg(joined), '[]') FROM joined) AS streets
        WHERE (SELECT count(*) FROM seen) <= ${maxLines}
      `.execute(db);
      return rows[0]?.streets;
    },

    async staffed(near, { exceptId, id, q, limit }) {
      // Measuring a whole boundary on the globe is slow, so a flat estimate picks the few to measure.
      const { rows } = await sql<HandoverTarget>`
        SELECT id, name, country_code,
          ST_Distance(boundary::geography, ${at(near)}::geography, false) AS distance_m
        FROM (
          SELECT id, name, country_code, boundary FROM municipalities
          WHERE active AND id <> ${exceptId} AND ${id ? sql`id = ${id}` : named(q)}
            AND EXISTS (SELECT FROM users WHERE municipality_id = municipalities.id AND NOT blocked)
          ORDER BY ST_ClosestPoint(boundary, ${at(near)})::geography <-> ${at(near)}::geography, name
          LIMIT ${limit}
        ) nearest
        ORDER BY distance_m, name
      `.execute(db);
      return rows;
    },
  };
}
