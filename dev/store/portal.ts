import { isOpen, publicPoint, type PublicReport, type ReportFilter } from "@townmend/core";
import type { ReportRow } from "@townmend/server/database/tables";
import { mergeCells } from "@townmend/server/portal/cells";
import type { PortalKey, PortalStore } from "@townmend/server/portal/store";
import { passes } from "./report-views";
import { byId, find, select } from "./rows";
import type { MemoryTables } from "./tables";

export function memoryPortal(tables: MemoryTables): PortalStore {
  const matching = (filter: ReportFilter): ReportRow[] =>
    select(tables.reports, { isPublic: true }).filter((report) =>
      passes(filter, report, publicPoint(report)),
    );

  const publish = (report: ReportRow): PublicReport => ({
    id: report.id,
    photoKey: report.photoKey,
    category: byId(tables.categories, report.categoryId),
    status: report.status,
    municipality: byId(tables.municipalities, report.municipalityId),
    date: report.submittedOn,
    ...publicPoint(report),
  });

  const rank = ({ submittedOn, submittedAt, id }: ReportRow): string =>
    submittedOn + submittedAt + id;
  const rankOfKey = ([date, reportId]: PortalKey): string =>
    date + (find(tables.submissions, { reportId })?.at ?? "") + reportId;

  return {
    find: async (id) => select(tables.reports, { id, isPublic: true }).map(publish)[0],
    async list(filter, { after, limit }) {
      const start = after && rankOfKey(after);
      return matching(filter)
        .filter((report) => !start || rank(report) < start)
        .sort((a, b) => (rank(a) < rank(b) ? 1 : -1))
        .slice(0, limit)
        .map(publish);
    },
    openIn: async (bbox, categoryId, exceptUserId) =>
      matching({ bbox, category: [categoryId] })
        .filter(({ status, userId }) => isOpen(status) && userId !== exceptUserId)
        .map(publish),
    cells: async (filter, level) =>
      mergeCells(
        matching(filter).map(({ lngSteps: x, latSteps: y }) => ({
          x,
          y,
          count: 1,
          lngStepsSum: x,
          latStepsSum: y,
        })),
        level,
      ),
  };
}
