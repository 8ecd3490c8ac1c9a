import { splitBbox, STATUSES, type QueueFilter } from "@townmend/core";
import { sql } from "kysely";
import type { ReportKey, Slice } from "../paging";
import { allOf, during, inBoxes, ofKind, walkOrLookUp, type Sql } from "../reports/conditions";
import { reportsOn, stepsAround } from "../reports/grid";

export interface QueueSearch extends QueueFilter {
  municipalityId: string;
  /** What `q` says if read as a reference. The report that has it matches too. */
  reference?: number;
}

/** A page is looked for among this many times its size in rows, before an index is asked. */
const PAGES_WALKED = 40;
const MAX_MERGED_CATEGORIES = 6;

/** A text without three letters or digits in a row has no trigram to look up. */
const HAS_TRIGRAM = /[\p{L}\p{N}]{3}/u;

export function queueOrder({ sort }: QueueSearch): Sql {
  return sort === "oldest"
    ? sql`ORDER BY r.submitted_at, r.reference`
    : sql`ORDER BY r.submitted_at DESC, r.reference DESC`;
}

/** The stretch of the list to read. No time zone is a whole day off UTC, which bounds the instants. */
function stretch(search: QueueSearch, after: ReportKey | undefined): Sql {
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
function inOrder(search: QueueSearch, { after, limit }: Slice<ReportKey>): Sql {
  const { status = STATUSES, category, awaitingReply } = search;
  const byCategory = category && category.length <= MAX_MERGED_CATEGORIES && !awaitingReply;
  const [order, shared] = [queueOrder(search), stretch(search, after)];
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

/** The rows of `reports` that make up a slice of the queue. */
export function queueSlice(search: QueueSearch, { after, limit }: Slice<ReportKey>): Sql {
  const { municipalityId, q, reference = null, bbox } = search;
  if (!q && !bbox) return inOrder(search, { after, limit });

  const hasText =
    q &&
    sql`search_text(address, note) LIKE (SELECT caseless(${`%${q.replace(/[\\%_]/g, "\\$&")}%`}))`;
  const hasReference = sql`reference = ${reference}`;
  const isSought = hasText && sql`(${hasText} OR ${hasReference})`;
  const isInView = bbox && inBoxes(splitBbox(bbox), sql`lng`, sql`lat`);
  const walk = (rows: number): Sql =>
    sql`SELECT id FROM (${inOrder(search, { after, limit: rows })}) r
      WHERE ${allOf(isInView, isSought)} ${queueOrder(search)}`;

  const withIds = (ids: Sql): Sql => sql`SELECT * FROM reports WHERE id = ANY (ARRAY(${ids}))`;
  // OFFSET 0 keeps the planner from trading the candidates' index for one in the list's order.
  const orLookUp = (candidates: Sql, rest: Sql): Sql =>
    walkOrLookUp(
      walk(limit * PAGES_WALKED),
      sql`SELECT id FROM (${candidates} OFFSET 0) r
        WHERE ${allOf(stretch(search, after), ofKind(search), rest)} ${queueOrder(search)}`,
      limit,
    );

  if (q && HAS_TRIGRAM.test(q)) {
    const byText = sql`SELECT * FROM reports WHERE ARRAY[municipality_id] @> ${[municipalityId]} AND ${hasText} OR ${hasReference}`;
    return withIds(orLookUp(byText, allOf(isInView)));
  }
  if (bbox) {
    const byPlace = withIds(sql`SELECT id FROM ${reportsOn(stepsAround(bbox), ofKind(search))}`);
    return withIds(orLookUp(byPlace, allOf(isInView, isSought)));
  }
  return withIds(sql`${walk(Number.MAX_SAFE_INTEGER)} LIMIT ${limit}`);
}
