import type { Bbox, ReportFilter } from "@townmend/core";
import { sql } from "kysely";
import { allOf, during, inBoxes, ofKind, type Sql } from "../reports/conditions";
import { onSteps, stepsWithin, TILE_LEVEL, tileOf, WORLD } from "../reports/grid";

const firstStep = (tile: Sql): Sql => sql`(${tile} << ${sql.lit(TILE_LEVEL)})`;

// Every source of counts gives these columns: a place in steps, a count, and the sums for the mean.
const OF_TILE = sql`${firstStep(sql`x`)}, ${firstStep(sql`y`)}, count, lng_steps_sum, lat_steps_sum`;
const OF_REPORT = sql`lng_steps, lat_steps, 1, lng_steps::float8, lat_steps::float8`;

/** The `category_id` of the rows that hold the totals of all categories. */
const ALL_CATEGORIES_ID = "00000000-0000-0000-0000-000000000000";

/** The condition on `tile_counts` or `monthly_tile_counts` that counts each matching report once. */
function buildCountCondition({ status, category }: ReportFilter, tiles: Bbox[]): Sql {
  const categoryIds = category?.filter((id) => id !== ALL_CATEGORIES_ID) ?? [ALL_CATEGORIES_ID];
  return allOf(ofKind({ status, category: categoryIds }), inBoxes(tiles, sql`x`, sql`y`));
}

const tilesTouching = (box: Bbox): Bbox => box.map((steps) => steps >> TILE_LEVEL) as Bbox;

function tilesWithin([west, south, east, north]: Bbox): Bbox {
  const outer = tilesTouching([west - 1, south - 1, east + 1, north + 1]);
  return [outer[0] + 1, outer[1] + 1, outer[2] - 1, outer[3] - 1];
}

/** Whole tiles come from the kept counts. Only the odd days at a period's ends need the reports. */
function wholeTiles(filter: ReportFilter, tiles: Bbox[]): Sql[] {
  const { from, to } = filter;
  const counted = buildCountCondition(filter, tiles);
  if (!from && !to) return [sql`SELECT ${OF_TILE} FROM tile_counts WHERE ${counted}`];

  const [start, end] = [sql`${from ?? "-infinity"}::date`, sql`(${to ?? "infinity"}::date + 1)`];
  const monthOf = (day: Sql): Sql => sql`date_trunc('month', (${day})::timestamp)::date`;
  const monthsStart = sql`(SELECT least(${end}, ${monthOf(sql`${start} - 1 + interval '1 month'`)}))`;
  const monthsEnd = sql`(SELECT greatest(${monthsStart}, ${monthOf(end)}))`;
  const days = (first: Sql, until: Sql): Sql => sql`
    SELECT ${OF_REPORT} FROM (
      SELECT lat_steps, lng_steps FROM reports
      WHERE is_public AND submitted_on >= ${first} AND submitted_on < ${until} AND ${ofKind(filter)} OFFSET 0
    ) dated WHERE ${inBoxes(tiles, tileOf(sql`lng_steps`), tileOf(sql`lat_steps`))}`;
  return [
    days(start, monthsStart),
    sql`SELECT ${OF_TILE} FROM monthly_tile_counts
      WHERE month >= ${monthsStart} AND month < ${monthsEnd} AND ${counted}`,
    days(monthsEnd, end),
  ];
}

/** Counts report by report in the occupied tiles that the box's edge or the grid cuts through. */
function selectPartialTiles(filter: ReportFilter, box: Bbox, whole: Bbox[]): Sql {
  return sql`
    SELECT found.* FROM (
      SELECT DISTINCT x, y FROM tile_counts
      WHERE ${buildCountCondition(filter, [tilesTouching(box)])}
        AND NOT ${inBoxes(whole, sql`x`, sql`y`)}
    ) tile, LATERAL (
      SELECT ${OF_REPORT} FROM reports
      WHERE ${tileOf(sql`lng_steps`)} = x
        AND lat_steps >= ${firstStep(sql`y`)} AND lat_steps < ${firstStep(sql`y + 1`)}
        AND ${allOf(sql`is_public`, onSteps([box]), ofKind(filter), during(filter))} OFFSET 0
    ) found`;
}

/** Selects `GridCell`s in one statement, so that kept counts and reports are of the same moment. */
export function cellQuery(filter: ReportFilter, level: number): Sql {
  const boxes = stepsWithin(filter.bbox ?? WORLD);
  const whole = level >= TILE_LEVEL ? boxes.map(tilesWithin) : [];
  const sources = [
    ...(whole.length > 0 ? wholeTiles(filter, whole) : []),
    ...boxes.map((box) => selectPartialTiles(filter, box, whole)),
  ];
  return sql`
    SELECT lng >> ${level} AS x, lat >> ${level} AS y, sum(count) AS count,
      sum(lng_sum) AS lng_steps_sum, sum(lat_sum) AS lat_steps_sum
    FROM (${sql.join(sources, sql` UNION ALL `)}) source (lng, lat, count, lng_sum, lat_sum)
    GROUP BY 1, 2 HAVING sum(count) > 0`;
}
