import { OPEN_STATUSES, type Bbox, type QueueRow } from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { ReportRow } from "../database/tables";
import type { ReportKey, Slice } from "../paging";
import { SUMMARY_COLUMNS } from "../reports/columns";
import type { Sql } from "../reports/conditions";
import { reportsOn, stepsAround } from "../reports/grid";
import { queueOrder, queueSlice, type QueueSearch } from "./search";

export type ExportRow = QueueRow &
  Pick<ReportRow, "capturedAt" | "acknowledgedAt" | "closedAt" | "locality">;

export type Tally = Pick<ReportRow, "categoryId" | "status" | "awaitingReply"> & { count: number };

export interface QueueStore {
  list(search: QueueSearch, slice: Slice<ReportKey>): Promise<QueueRow[]>;
  listForExport(search: QueueSearch, slice: Slice<ReportKey>): Promise<ExportRow[]>;
  /** Together they count each of the municipality's reports once. */
  tallies(municipalityId: string): Promise<Tally[]>;
  /** The open reports in the box, and perhaps some just outside it. */
  openIn(bbox: Bbox, municipalityId: string): Promise<QueueRow[]>;
}

const ROW_COLUMNS = sql`${SUMMARY_COLUMNS}, r.awaiting_reply`;
const EXPORT_COLUMNS = sql`${ROW_COLUMNS}, r.captured_at, r.acknowledged_at, r.closed_at, r.locality`;

export function sqlQueueStore(db: Database): QueueStore {
  async function list<Row>(
    columns: Sql,
    search: QueueSearch,
    slice: Slice<ReportKey>,
  ): Promise<Row[]> {
    const { rows } = await sql<Row>`
      SELECT ${columns} FROM (${queueSlice(search, slice)}) r ${queueOrder(search)}
    `.execute(db);
    return rows;
  }

  return {
    list: (search, slice) => list(ROW_COLUMNS, search, slice),
    listForExport: (search, slice) => list(EXPORT_COLUMNS, search, slice),

    async tallies(municipalityId) {
      const { rows } = await sql<Tally>`
        SELECT category_id, status, awaiting_reply, sum(count) AS count FROM queue_counts
        WHERE municipality_id = ${municipalityId} GROUP BY 1, 2, 3
      `.execute(db);
      return rows;
    },

    async openIn(bbox, municipalityId) {
      const open = reportsOn(stepsAround(bbox), sql`status = ANY (${OPEN_STATUSES})`);
      const { rows } = await sql<QueueRow>`
        SELECT ${ROW_COLUMNS} FROM reports r
        WHERE id = ANY (ARRAY(SELECT id FROM ${open})) AND municipality_id = ${municipalityId}
      `.execute(db);
      return rows;
    },
  };
}
