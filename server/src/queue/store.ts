import { OPEN_STATUSES, type Bbox, type QueueRow } from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { ReportRow } from "../database/tables";
import type { ReportKey, Slice } from "../paging";
import { SUMMARY_COLUMNS } from "../reports/columns";
import { ofKind, type Sql } from "../reports/conditions";
import { selectIdsInBoxes, stepsAround } from "../reports/grid";
import { selectReportsByIds } from "../reports/filtered-page";
import { queueOrder, queueSlice, type QueueSearch } from "./search";

export type ExportRow = QueueRow &
  Pick<ReportRow, "capturedAt" | "acknowledgedAt" | "closedAt" | "locality">;

interface Tally extends Pick<ReportRow, "status" | "awaitingReply"> {
  /** Whether the reports' category is in `categoryIds`. Always true if that is undefined. */
  inCategories: boolean;
  count: number;
}

export interface QueueStore {
  list(search: QueueSearch, slice: Slice<ReportKey>): Promise<QueueRow[]>;
  listForExport(search: QueueSearch, slice: Slice<ReportKey>): Promise<ExportRow[]>;
  /** Together they count each of the municipality's reports once. */
  tallies(municipalityId: string, categoryIds?: string[]): Promise<Tally[]>;
  /** The open reports in the box, and perhaps some just outside it. */
  openIn(bbox: Bbox, municipalityId: string): Promise<QueueRow[]>;
}

const ROW_COLUMNS = sql`${SUMMARY_COLUMNS}, r.awaiting_reply`;
const EXPORT_COLUMNS = sql`${ROW_COLUMNS}, r.locality, iso_instant(r.captured_at) AS captured_at,
  iso_instant(r.acknowledged_at) AS acknowledged_at, iso_instant(r.closed_at) AS closed_at`;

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

    async tallies(municipalityId, category) {
      const { rows } = await sql<Tally>`
        SELECT status, awaiting_reply, ${ofKind({ category })} AS in_categories, sum(count) AS count
        FROM queue_counts WHERE municipality_id = ${municipalityId} GROUP BY 1, 2, 3
      `.execute(db);
      return rows;
    },

    async openIn(bbox, municipalityId) {
      const open = selectIdsInBoxes(stepsAround(bbox), sql`status = ANY (${OPEN_STATUSES})`);
      const { rows } = await sql<QueueRow>`
        SELECT ${ROW_COLUMNS} FROM (${selectReportsByIds(open)} OFFSET 0) r
        WHERE municipality_id = ${municipalityId}
      `.execute(db);
      return rows;
    },
  };
}
