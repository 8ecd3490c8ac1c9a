import { STATUSES, type OwnReports, type OwnReportsQuery, type Report } from "@townmend/core";
import type { Account } from "../database/tables";
import { BY_SUBMISSION, readPage } from "../paging";
import type { Records } from "../store";
import { requireSide } from "./sides";
import type { ReportFile } from "./store";

/** A citizen deals with the municipality, and learns no staff member's name or id. */
function withoutStaffIdentity(report: ReportFile): Report {
  return {
    ...report,
    statusEvents: report.statusEvents.map((event) =>
      event.to === "submitted"
        ? event
        : { ...event, byUserId: null, byName: event.municipalityName },
    ),
    handovers: report.handovers.map((handover) => ({ ...handover, byName: handover.from.name })),
    messages: report.messages.map((message) =>
      message.authorRole === "citizen"
        ? message
        : { ...message, authorId: null, authorName: message.municipalityName },
    ),
  };
}

export async function readReport(
  { reports }: Records,
  account: Account,
  id: string,
): Promise<Report> {
  const { report, side } = requireSide(account, await reports.file(id));
  return side === "staff" ? report : withoutStaffIdentity(report);
}

export async function listOwnReports(
  { reports }: Records,
  account: Account,
  query: OwnReportsQuery,
): Promise<OwnReports> {
  const [page, counts] = await Promise.all([
    readPage(query, BY_SUBMISSION, (slice) =>
      reports.listOwn(account.id, query.status ?? STATUSES, slice),
    ),
    reports.countOwn(account.id),
  ]);
  return { ...page, counts };
}
