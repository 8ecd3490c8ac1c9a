import { DAY_MS, OPEN_STATUSES, type Dashboard, type Period } from "@townmend/core";
import { sumByStatus } from "../reports/counts";
import type { Records } from "../store";
import type { CategoryCount, DayCount } from "./store";

const OLDEST_SHOWN = 5;
const WEEK_MS = 7 * DAY_MS;
const A_MONDAY = Date.parse("2001-01-01");

/** Counts by the number of weeks since that Monday. */
function perWeek(days: DayCount[]): Map<number, number> {
  const weeks = new Map<number, number>();
  for (const { day, count } of days) {
    const week = Math.floor((Date.parse(day) - A_MONDAY) / WEEK_MS);
    weeks.set(week, (weeks.get(week) ?? 0) + count);
  }
  return weeks;
}

function weekSeries(
  received: Map<number, number>,
  closed: Map<number, number>,
): Dashboard["weeks"] {
  const active = [...received.keys(), ...closed.keys()];
  const last = Math.max(...active);
  const weeks = [];
  for (let week = Math.min(...active); week <= last; week++) {
    weeks.push({
      start: new Date(A_MONDAY + week * WEEK_MS).toISOString().slice(0, 10),
      received: received.get(week) ?? 0,
      closed: closed.get(week) ?? 0,
    });
  }
  return weeks;
}

function largestFirst(rows: CategoryCount[]): CategoryCount[] {
  const sums = new Map<string, CategoryCount>();
  for (const { category, count } of rows) {
    sums.set(category.id, { category, count: count + (sums.get(category.id)?.count ?? 0) });
  }
  return [...sums.values()].sort(
    (a, b) => b.count - a.count || a.category.name.localeCompare(b.category.name),
  );
}

export async function readDashboard(
  { dashboard, queue }: Records,
  municipalityId: string,
  period: Period,
): Promise<Dashboard> {
  const [received, receivedDays, closedDays, medians, oldestOpen] = await Promise.all([
    dashboard.received(municipalityId, period),
    dashboard.days(municipalityId, period, "submittedOn"),
    dashboard.days(municipalityId, period, "closedOn"),
    dashboard.medians(municipalityId, period),
    queue.list(
      { municipalityId, status: [...OPEN_STATUSES], sort: "oldest" },
      { after: undefined, limit: OLDEST_SHOWN },
    ),
  ]);
  return {
    counts: sumByStatus(received),
    weeks: weekSeries(perWeek(receivedDays), perWeek(closedDays)),
    categories: largestFirst(received),
    ...medians,
    oldestOpen,
  };
}
