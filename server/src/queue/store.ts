import { OPEN_STATUSES, type Bbox, type QueueFilter, type QueueRow } from "@townmend/core";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connect";
import type { ReportRow } from "../database/tables";
import type { ReportKey, Slice } from "../paging";
import { SUMMARY_COLUMNS } from "../reports/columns";
import { allOf, during, inBox, ofKind } from "../reports/conditions";

export interface QueueSearch extends QueueFilter {
  municipalityId: string;
  /** What `q` says if read as a reference. The report that has it matches too. */
  reference?: number;
}

export type ExportRow = QueueRow &
  Pick<ReportRow, "capturedAt" | "acknowledgedAt" | "closedAt" | "locality">;

export type Tally = Pick<ReportRow, "categoryId" | "status" | "awaitingReply"> & { count: number };

export interface QueueStore {
  list(search: QueueSearch, slice: Slice<ReportKey>): Promise<QueueRow[]>;
  listForExport(search: QueueSearch, slice: Slice<ReportKey>): Promise<ExportRow[]>;
  /** Together they count each of the municipality's reports once. */
  tallies(municipalityId: string): Promise<Tally[]>;
  openIn(bbox: Bbox, municipalityId: string): Promise<QueueRow[]>;
}

const ROW_COLUMNS = sql`${SUMMARY_COLUMNS}, r.awaiting_reply`;
const EXPORT_COLUMNS = sql`${ROW_COLUMNS}, r.captured_at, r.acknowledged_at, r.closed_at, r.locality`;

export function sqlQueueStore(db: Database): QueueStore {
  async function list<Row>(
    columns: RawBuilder<unknown>,
    search: QueueSearch,
    { after, limit }: Slice<ReportKey>,
  ): Promise<Row[]> {
    const { municipalityId, bbox, q, reference, awaitingReply, sort } = search;
    const [direction, beyond] = sort === "oldest" ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
    const { rows } = await sql<Row>`
      SELECT ${columns} FROM reports r WHERE ${allOf(
        sql`municipality_id = ${municipalityId}`,
        ofKind(search),
        during(search),
        bbox && inBox(bbox, sql`lng`, sql`lat`),
        awaitingReply !== undefined && sql`awaiting_reply = ${awaitingReply}`,
        q &&
          sql`(strpos(lower(address), lower(${q})) > 0 OR strpos(lower(note), lower(${q})) > 0 OR reference = ${reference ?? null})`,
        after && sql`(submitted_at, reference) ${beyond} (${sql.join(after)})`,
      )}
      ORDER BY r.submitted_at ${direction}, r.reference ${direction} LIMIT ${limit}
    `.execute(db);
    return rows;
  }

  return {
    list: (search, slice) => list(ROW_COLUMNS, search, slice),
    listForExport: (search, slice) => list(EXPORT_COLUMNS, search, slice),

    async tallies(municipalityId) {
      const { rows } = await sql<Tally>`
        SELECT category_id, status, awaiting_reply, count(*) FROM reports
        WHERE municipality_id = ${municipalityId} GROUP BY 1, 2, 3
      `.execute(db);
      return rows;
    },

    async openIn(bbox, municipalityId) {
      const { rows } = await sql<QueueRow>`
        SELECT ${ROW_COLUMNS} FROM reports r
        WHERE municipality_id = ${municipalityId} AND status = ANY (${OPEN_STATUSES})
          AND ${inBox(bbox, sql`lng`, sql`lat`)}
      `.execute(db);
      return rows;
    },
  };
}
