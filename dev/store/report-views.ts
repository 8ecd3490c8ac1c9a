import {
  bboxContains,
  type OwnReport,
  type Period,
  type Point,
  type ReportFilter,
  type ReportSummary,
  type StatusCounts,
} from "@townmend/core";
import type { ReportRow } from "@townmend/server/database/tables";
import type { ReportKey, Slice } from "@townmend/server/paging";
import type { ReportFile } from "@townmend/server/reports/store";
import { byId, find, select } from "./rows";
import type { MemoryTables } from "./tables";

export function unreadOn(
  tables: MemoryTables,
  reports: ReportRow[],
): Pick<OwnReport, "unreadMessages" | "unreadUpdates"> {
  const messages = reports.flatMap(({ id }) =>
    select(tables.messages, { reportId: id, readByCitizen: false }),
  );
  const notices = reports.flatMap(({ id }) =>
    select(tables.notifications, { reportId: id, read: false, messageId: null }),
  );
  return { unreadMessages: messages.length, unreadUpdates: notices.length };
}

export function countByStatus(reports: ReportRow[]): StatusCounts {
  const counts = { submitted: 0, acknowledged: 0, resolved: 0, false: 0 };
  for (const { status } of reports) counts[status]++;
  return counts;
}

export function sliceBySubmission(
  reports: ReportRow[],
  first: "oldest" | "newest",
  { after, limit }: Slice<ReportKey>,
): ReportRow[] {
  const compare = (report: ReportRow, [submittedAt, reference]: ReportKey): number =>
    (first === "oldest" ? 1 : -1) *
    (Date.parse(report.submittedAt) - Date.parse(submittedAt) || report.reference - reference);
  return reports
    .filter((report) => !after || compare(report, after) > 0)
    .sort((a, b) => compare(a, [b.submittedAt, b.reference]))
    .slice(0, limit);
}

export function summaryOf(
  tables: MemoryTables,
  report: ReportRow,
): Omit<ReportRow, "reference"> & ReportSummary {
  return {
    ...report,
    reference: String(report.reference),
    category: byId(tables.categories, report.categoryId),
  };
}

export function fileOf(tables: MemoryTables, report: ReportRow): ReportFile {
  const { municipalities } = tables;
  const its = { reportId: report.id };
  const nameOf = (userId: string | null): string | null =>
    userId && byId(tables.users, userId).displayName;
  return {
    ...summaryOf(tables, report),
    ...unreadOn(tables, [report]),
    reporterName: nameOf(report.userId),
    municipality: byId(municipalities, report.municipalityId),
    suggestion: find(tables.suggestions, its) ?? null,
    statusEvents: select(tables.statusEvents, its).map((event) => ({
      ...event,
      from: event.fromStatus,
      to: event.toStatus,
      byName: nameOf(event.byUserId),
      municipalityName: byId(municipalities, event.municipalityId).name,
    })),
    messages: select(tables.messages, its).map((message) => ({
      ...message,
      authorName: nameOf(message.authorId),
      municipalityName: byId(municipalities, message.municipalityId).name,
    })),
    handovers: select(tables.handovers, its).map((handover) => ({
      ...handover,
      from: byId(municipalities, handover.fromMunicipalityId),
      to: byId(municipalities, handover.toMunicipalityId),
      byName: nameOf(handover.byUserId),
    })),
  };
}

export function isDuring({ from, to }: Period, day: string): boolean {
  return day >= (from ?? day) && day <= (to ?? day);
}

/** Whether a report that is shown at `point` passes the filter. */
export function passes(filter: ReportFilter, report: ReportRow, point: Point): boolean {
  const { status, category, bbox } = filter;
  return (
    isDuring(filter, report.submittedOn) &&
    (!status || status.includes(report.status)) &&
    (!category || category.includes(report.categoryId)) &&
    (!bbox || bboxContains(bbox, point))
  );
}
