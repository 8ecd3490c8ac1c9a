import type { ReportStore } from "@townmend/server/reports/store";
import { appendStatusEvent } from "./flow";
import { countByStatus, fileOf, sliceBySubmission } from "./report-views";
import { byId, find, remove, select, update } from "./rows";
import type { MemoryTables } from "./tables";

const FIRST_REFERENCE = 100_001;

export function memoryReports(tables: MemoryTables): ReportStore {
  const { reports, submissions } = tables;
  return {
    findSubmission: async (reportId) => find(submissions, { reportId }),
    submissionsSince: async (userId, instant) =>
      select(submissions, { userId })
        .filter(({ at }) => at >= instant)
        .map(({ at, reportId }) => ({ at, sighting: find(reports, { id: reportId }) ?? null })),
    async add(report) {
      const { id: reportId, userId, submittedAt: at } = report;
      reports.push({
        ...report,
        reference: FIRST_REFERENCE + submissions.length,
        status: "submitted",
        acknowledgedAt: null,
        closedAt: null,
        closedOn: null,
        hiddenByStaff: false,
        isPublic: !report.hiddenByCitizen,
        awaitingReply: false,
      });
      submissions.push({ reportId, userId, at });
      appendStatusEvent(tables, "queued", {
        reportId,
        toStatus: "submitted",
        byUserId: userId,
        note: null,
        at,
      });
    },
    lock: async (id) => find(reports, { id }),
    async update(id, changes) {
      const { hiddenByCitizen, hiddenByStaff } = { ...byId(reports, id), ...changes };
      update(reports, { id }, { ...changes, isPublic: !hiddenByCitizen && !hiddenByStaff });
    },
    async remove(reportId) {
      const { statusEvents, messages, handovers, suggestions, notifications, unsettledEvents } =
        tables;
      for (const rows of [
        statusEvents,
        messages,
        handovers,
        suggestions,
        notifications,
        unsettledEvents,
      ]) {
        remove<{ reportId: string }>(rows, { reportId });
      }
      remove(reports, { id: reportId });
    },
    async file(id) {
      const report = find(reports, { id });
      return report && fileOf(tables, report);
    },
    async listOwn(userId, statuses, slice) {
      const own = select(reports, { userId }).filter(({ status }) => statuses.includes(status));
      return sliceBySubmission(own, "newest", slice).map((report) => fileOf(tables, report));
    },
    countOwn: async (userId) => countByStatus(select(reports, { userId })),
    // Counts are worked out when they are read.
    foldCounts: async () => {},
  };
}
