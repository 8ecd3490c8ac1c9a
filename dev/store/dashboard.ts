import { SECOND_MS, type Period } from "@townmend/core";
import type { DashboardStore } from "@townmend/server/dashboard/store";
import type { ReportRow } from "@townmend/server/database/tables";
import { isDuring } from "./report-views";
import { byId, select } from "./rows";
import type { MemoryTables } from "./tables";

function medianSeconds(reports: ReportRow[], until: "acknowledgedAt" | "closedAt"): number | null {
  const spans = reports
    .flatMap(({ submittedAt, [until]: end }) =>
      end ? Date.parse(end) - Date.parse(submittedAt) : [],
    )
    .sort((a, b) => a - b);
  const [lower, upper] = [spans[(spans.length - 1) >> 1], spans[spans.length >> 1]];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2 / SECOND_MS;
}

export function memoryDashboard({ reports, categories }: MemoryTables): DashboardStore {
  const received = (municipalityId: string, period: Period): ReportRow[] =>
    select(reports, { municipalityId }).filter(({ submittedOn }) => isDuring(period, submittedOn));

  return {
    received: async (municipalityId, period) =>
      received(municipalityId, period).map(({ categoryId, status }) => ({
        category: byId(categories, categoryId),
        status,
        count: 1,
      })),
    days: async (municipalityId, period, column) =>
      select(reports, { municipalityId }).flatMap(({ [column]: day }) =>
        day && isDuring(period, day) ? { day, count: 1 } : [],
      ),
    async medians(municipalityId, period) {
      const all = received(municipalityId, period);
      return {
        medianSecondsToAcknowledge: medianSeconds(all, "acknowledgedAt"),
        medianSecondsToResolve: medianSeconds(select(all, { status: "resolved" }), "closedAt"),
      };
    },
  };
}
