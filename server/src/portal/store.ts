import {
  OPEN_STATUSES,
  PUBLIC_STEPS_PER_DEGREE,
  type Bbox,
  type PublicReport,
  type ReportFilter,
} from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../database/connect";
import { municipalityRef } from "../municipalities/store";
import type { Slice } from "../paging";
import { CATEGORY_REF } from "../reports/columns";
import { allOf, during, inBox, ofKind, type Condition } from "../reports/conditions";

/** Public fields alone. The time of day is looked up in the submission, which outlives a report. */
export type PortalKey = [date: string, id: string];

/** The reports whose public steps, shifted right by the grid's level, are `x` and `y`. */
export interface GridCell {
  x: number;
  y: number;
  count: number;
  latStepsSum: number;
  lngStepsSum: number;
}

/** Only public reports are ever found, and every box is held against the rounded point. */
export interface PortalStore {
  find(id: string): Promise<PublicReport | undefined>;
  /** Newest first. */
  list(filter: ReportFilter, slice: Slice<PortalKey>): Promise<PublicReport[]>;
  openIn(bbox: Bbox, categoryId: string, exceptUserId: string): Promise<PublicReport[]>;
  /** The occupied cells of the grid whose cells are 2^level public steps wide. */
  cells(filter: ReportFilter, level: number): Promise<GridCell[]>;
}

const LAT = sql`lat_steps::float8 / ${sql.lit(PUBLIC_STEPS_PER_DEGREE)}`;
const LNG = sql`lng_steps::float8 / ${sql.lit(PUBLIC_STEPS_PER_DEGREE)}`;

const PUBLIC_COLUMNS = sql`
  r.id, r.photo_key, ${CATEGORY_REF} AS category, r.status, r.submitted_on AS date,
  ${municipalityRef(sql`r.municipality_id`)} AS municipality, ${LAT} AS lat, ${LNG} AS lng`;

const matching = (filter: ReportFilter): Condition =>
  allOf(
    sql`is_public`,
    ofKind(filter),
    during(filter),
    filter.bbox && inBox(filter.bbox, LNG, LAT),
  );

export function sqlPortalStore(db: Database): PortalStore {
  return {
    async find(id) {
      const { rows } = await sql<PublicReport>`
        SELECT ${PUBLIC_COLUMNS} FROM reports r WHERE id = ${id} AND is_public
      `.execute(db);
      return rows[0];
    },

    async list(filter, { after, limit }) {
      const { rows } = await sql<PublicReport>`
        SELECT ${PUBLIC_COLUMNS} FROM reports r WHERE ${allOf(matching(filter), after && sql`(submitted_on, submitted_at, id) < (${after[0]}, (SELECT at FROM submissions WHERE report_id = ${after[1]}), ${after[1]})`)}
        ORDER BY submitted_on DESC, submitted_at DESC, id DESC LIMIT ${limit}
      `.execute(db);
      return rows;
    },

    async openIn(bbox, categoryId, exceptUserId) {
      const { rows } = await sql<PublicReport>`
        SELECT ${PUBLIC_COLUMNS} FROM reports r WHERE ${matching({ bbox, category: [categoryId], status: [...OPEN_STATUSES] })} AND user_id IS DISTINCT FROM ${exceptUserId}
      `.execute(db);
      return rows;
    },

    async cells(filter, level) {
      const { rows } = await sql<GridCell>`
        SELECT lng_steps >> ${level} AS x, lat_steps >> ${level} AS y, count(*),
          sum(lat_steps) AS lat_steps_sum, sum(lng_steps) AS lng_steps_sum
        FROM reports WHERE ${matching(filter)} GROUP BY 1, 2
      `.execute(db);
      return rows;
    },
  };
}
