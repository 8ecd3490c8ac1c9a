import { splitBbox, type Bbox, type Period, type ReportFilter } from "@townmend/core";
import { sql, type RawBuilder } from "kysely";

export type Condition = RawBuilder<unknown>;

/** Leaves out the conditions of filters that are not set, so that each statement has one plan. */
export function allOf(...conditions: (Condition | false | "" | undefined)[]): Condition {
  return sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` AND `)})`;
}

export function during({ from, to }: Period, day: Condition = sql`submitted_on`): Condition {
  return allOf(from && sql`${day} >= ${from}`, to && sql`${day} <= ${to}`);
}

export function ofKind({ status, category }: ReportFilter): Condition {
  return allOf(
    status && sql`status = ANY (${status})`,
    category && sql`category_id = ANY (${category})`,
  );
}

export function inBox(bbox: Bbox, x: Condition, y: Condition): Condition {
  const sides = splitBbox(bbox).map(
    ([west, south, east, north]) =>
      sql`${x} BETWEEN ${west} AND ${east} AND ${y} BETWEEN ${south} AND ${north}`,
  );
  return sql`(${sql.join(sides, sql` OR `)})`;
}
