import type { Dashboard, Period, Status } from "@townmend/core";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connect";
import { CATEGORY_REF } from "../reports/columns";
import { during } from "../reports/conditions";

export type CategoryCount = Dashboard["categories"][number];
export type Medians = Pick<Dashboard, "medianSecondsToAcknowledge" | "medianSecondsToResolve">;

export interface DayCount {
  day: string;
  count: number;
}

export interface DashboardStore {
  /** Together they count each report received in the period once. */
  received(municipalityId: string, period: Period): Promise<(CategoryCount & { status: Status })[]>;
  /** Together they count each report that has this day in the period once. */
  days(
    municipalityId: string,
    period: Period,
    day: "submittedOn" | "closedOn",
  ): Promise<DayCount[]>;
  /** From submission, over the reports received in the period that have come that far. */
  medians(municipalityId: string, period: Period): Promise<Medians>;
}

const medianSecondsUntil = (column: string): RawBuilder<number | null> =>
  sql`percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', ${sql.ref(column)} - submitted_at))`;

export function sqlDashboardStore(db: Database): DashboardStore {
  return {
    async received(municipalityId, period) {
      const { rows } = await sql<CategoryCount & { status: Status }>`
        SELECT ${CATEGORY_REF} AS category, status, count(*) FROM reports r
        WHERE municipality_id = ${municipalityId} AND ${during(period)}
        GROUP BY category_id, status
      `.execute(db);
      return rows;
    },

    async days(municipalityId, period, day) {
      const { rows } = await sql<DayCount>`
        SELECT ${sql.ref(day)} AS day, count(*) FROM reports
        WHERE municipality_id = ${municipalityId} AND ${sql.ref(day)} IS NOT NULL
          AND ${during(period, sql.ref(day))}
        GROUP BY 1
      `.execute(db);
      return rows;
    },

    medians: (municipalityId, period) =>
      db
        .selectFrom("reports")
        .select([
          medianSecondsUntil("acknowledgedAt").as("medianSecondsToAcknowledge"),
          sql<
            number | null
          >`${medianSecondsUntil("closedAt")} FILTER (WHERE status = 'resolved')`.as(
            "medianSecondsToResolve",
          ),
        ])
        .where("municipalityId", "=", municipalityId)
        .where(sql<boolean>`${during(period)}`)
        .executeTakeFirstOrThrow(),
  };
}
