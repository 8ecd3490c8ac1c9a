import { bboxContains, isOpen } from "@townmend/core";
import type { ReportRow } from "@townmend/server/database/tables";
import type { QueueSearch } from "@townmend/server/queue/search";
import type { QueueStore } from "@townmend/server/queue/store";
import { passes, sliceBySubmission, summaryOf } from "./report-views";
import { select } from "./rows";
import type { MemoryTables } from "./tables";

function isFound(search: QueueSearch, report: ReportRow): boolean {
  const { q = "", reference, awaitingReply = report.awaitingReply } = search;
  const holdsText = (text: string | null): boolean | undefined =>
    text?.toUpperCase().includes(q.toUpperCase());
  return (
    passes(search, report, report) &&
    report.awaitingReply === awaitingReply &&
    (report.reference === reference || [report.address, report.note].some(holdsText))
  );
}

export function memoryQueue(tables: MemoryTables): QueueStore {
  const reportsOf = (municipalityId: string): ReportRow[] =>
    select(tables.reports, { municipalityId });

  const list: QueueStore["listForExport"] = async (search, slice) => {
    const found = reportsOf(search.municipalityId).filter((report) => isFound(search, report));
    return sliceBySubmission(found, search.sort, slice).map((report) => summaryOf(tables, report));
  };

  return {
    list,
    listForExport: list,
    tallies: async (id, categoryIds) =>
      reportsOf(id).map((report) => ({
        ...report,
        inCategories: categoryIds?.includes(report.categoryId) ?? true,
        count: 1,
      })),
    openIn: async (bbox, id) =>
      reportsOf(id)
        .filter((report) => isOpen(report.status) && bboxContains(bbox, report))
        .map((report) => summaryOf(tables, report)),
  };
}
