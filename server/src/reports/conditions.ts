import type { Bbox, Period, ReportFilter } from "@townmend/core";
import { sql, type RawBuilder } from "kysely";

export type Sql = RawBuilder<unknown>;

/** Leaves out the conditions of filters that are not set, so that one plan suits the statement. */
export function allOf(...conditions: (Sql | false | "" | undefined)[]): Sql {
  return sql.join([sql`true`, ...conditions.filter(Boolean)], sql` AND `);
}

export function during({ from, to }: Period, day: Sql = sql`submitted_on`): Sql {
  return allOf(from && sql`${day} >= ${from}`, to && sql`${day} <= ${to}`);
}

/** A single value is compared with `=`, which leaves an index in its order. */
function oneOf(column: Sql, values: readonly string[]): Sql {
  return values.length === 1 ? sql`${column} = ${values[0]}` : sql`${column} = ANY (${values})`;
}

export function ofKind({ status, category }: ReportFilter): Sql {
  return allOf(status && oneOf(sql`status`, status), category && oneOf(sql`category_id`, category));
}

/** None of the boxes may lie across longitude 180. */
export function inBoxes(boxes: Bbox[], x: Sql, y: Sql): Sql {
  const sides = boxes.map(
    ([west, south, east, north]) =>
      sql`${x} BETWEEN ${west} AND ${east} AND ${y} BETWEEN ${south} AND ${north}`,
  );
  return sql`(${sql.join([sql`false`, ...sides], sql` OR `)})`;
}
