import { sql } from "kysely";
import type { Sql } from "./conditions";

interface FilteredPageQuery {
  /** Selects the next `rowCount` reports of the list, in order, without applying `condition`. */
  selectNextRows: (rowCount: number) => Sql;
  /** The number of those rows to test before falling back to `indexedIds`. */
  scanLimit: number;
  condition: Sql;
  /** Selects the ids of all matching reports, in order, through an index that serves `condition`. */
  indexedIds: Sql;
  limit: number;
}

export function selectReportsByIds(ids: Sql): Sql {
  return sql`SELECT * FROM reports WHERE id = ANY (ARRAY(${ids}))`;
}

/**
 * Selects a page of reports under a condition whose index is not in the list's order. If many rows
 * match, a bounded scan in list order fills the page. If it does not, few match, so all of them are
 * read from the index and sorted. A generic plan cannot choose between the two.
 */
export function selectFilteredPage(query: FilteredPageQuery): Sql {
  const { selectNextRows, scanLimit, condition, indexedIds, limit } = query;
  return selectReportsByIds(sql`
    WITH scanned AS (SELECT id, ${condition} AS is_match FROM (${selectNextRows(scanLimit)}) r),
      page AS (SELECT id FROM scanned WHERE is_match LIMIT ${limit}),
      scan AS (
        SELECT count(*) = ${limit} OR (SELECT count(*) FROM scanned) < ${scanLimit} AS is_complete FROM page
      )
    SELECT id FROM page WHERE (SELECT is_complete FROM scan)
    UNION ALL
    SELECT id FROM (${indexedIds} LIMIT ${limit}) indexed WHERE NOT (SELECT is_complete FROM scan)`);
}
