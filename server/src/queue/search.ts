import { splitBbox, STATUSES, type QueueFilter } from "@townmend/core";
import { sql } from "kysely";
import type { ReportKey, Slice } from "../paging";
import { allOf, during, inBoxes, ofKind, type Sql } from "../reports/conditions";
import { selectIdsInBoxes, stepsAround } from "../reports/grid";
import { selectFilteredPage, selectReportsByIds } from "../reports/filtered-page";

export interface QueueSearch extends QueueFilter {
  municipalityId: string;
  /** What `q` says if read as a reference. The report that has it matches too. */
  reference?: number;
}

/** The scan in list order reads at most this many times the page size. */
const MAX_SCANNED_PAGES = 40;
const MAX_MERGED_CATEGORIES = 6;

export function queueOrder({ sort }: QueueSearch): Sql {
  return sort === "oldest"
    ? sql`ORDER BY r.submitted_at, r.reference`
    : sql`ORDER BY r.submitted_at DESC, r.reference DESC`;
}

/** The index range to read. No UTC offset reaches 24 hours, so `from` and `to` bound `submitted_at`. */
function buildRangeCondition(search: QueueSearch, after: ReportKey | undefined): Sql {
  const { municipalityId, from, to, awaitingReply, sort } = search;
  return allOf(
    sql`municipality_id = ${municipalityId}`,
    during(search),
    from && sql`submitted_at >= (${from}::date - 1)::timestamp AT TIME ZONE 'UTC'`,
    to && sql`submitted_at < (${to}::date + 2)::timestamp AT TIME ZONE 'UTC'`,
    awaitingReply !== undefined && sql`awaiting_reply = ${sql.lit(awaitingReply)}`,
    after &&
      sql`(submitted_at, reference) ${sort === "oldest" ? sql`>` : sql`<`} (${sql.join(after)})`,
  );
}

/** Each status and category has its own ordered run in an index. PostgreSQL merges them row by row. */
function selectInOrder(search: QueueSearch, { after, limit }: Slice<ReportKey>): Sql {
  const { status = STATUSES, category, awaitingReply } = search;
  const byCategory = category && category.length <= MAX_MERGED_CATEGORIES && !awaitingReply;
  const [order, shared] = [queueOrder(search), buildRangeCondition(search, after)];
  const runs = status.flatMap((one) =>
    (byCategory ? category.map((id) => [id]) : [category]).map(
      (ids) => sql`(
        SELECT * FROM reports r WHERE ${shared} AND ${ofKind({ status: [one], category: ids })}
        ${order} LIMIT ${limit}
      )`,
    ),
  );
  return sql`SELECT * FROM (${sql.join(runs, sql` UNION ALL `)}) r ${order} LIMIT ${limit}`;
}

const buildTextCondition = (q: string): Sql =>
  sql`strpos(search_text(address, note), (SELECT caseless(${q}))) > 0`;

/** The rows of `reports` that make up a slice of the queue. */
export function queueSlice(search: QueueSearch, { after, limit }: Slice<ReportKey>): Sql {
  const { municipalityId, q, reference = null, bbox } = search;
  const selectNextRows = (rows: number): Sql => selectInOrder(search, { after, limit: rows });
  const candidates = q
    ? sql`SELECT * FROM reports WHERE reference = ${reference}
        OR build_search_keys(municipality_id, search_text(address, note))
          @@ (SELECT build_search_query(${municipalityId}, caseless(${q})))`
    : bbox && selectReportsByIds(selectIdsInBoxes(stepsAround(bbox), ofKind(search)));
  if (!candidates) return selectNextRows(limit);

  const condition = allOf(
    bbox && inBoxes(splitBbox(bbox), sql`lng`, sql`lat`),
    q && sql`(${buildTextCondition(q)} OR reference = ${reference})`,
  );
  // OFFSET 0 keeps the planner from trading the candidates' index for one in the list's order.
  const indexedIds = sql`SELECT id FROM (${candidates} OFFSET 0) r
    WHERE ${allOf(buildRangeCondition(search, after), ofKind(search), condition)} ${queueOrder(search)}`;
  const scanLimit = limit * MAX_SCANNED_PAGES;
  return selectFilteredPage({ selectNextRows, scanLimit, condition, indexedIds, limit });
}
