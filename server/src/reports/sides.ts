import type { Role } from "@townmend/core";
import type { Account, ReportRow } from "../database/tables";
import { Refusal } from "../refusal";
import type { Records } from "../store";

type Parties = Pick<ReportRow, "userId" | "municipalityId">;

/** The side of a report an account is on. On a report they filed earlier, staff are the citizen. */
export function sideOf(account: Account, report: Parties): Role | undefined {
  if (account.id === report.userId) return "citizen";
  return account.municipalityId === report.municipalityId && !account.blocked ? "staff" : undefined;
}

/** To anyone on neither side, a report does not exist. */
export function requireSide<Found extends Parties>(
  account: Account,
  report: Found | undefined,
): { report: Found; side: Role } {
  const side = report && sideOf(account, report);
  if (!report || !side) throw new Refusal("not_found", "There is no such report.");
  return { report, side };
}

export async function lockReport(
  { reports }: Records,
  account: Account,
  id: string,
): Promise<{ report: ReportRow; side: Role }> {
  return requireSide(account, await reports.lock(id));
}

export async function lockReportAsStaff(
  records: Records,
  account: Account,
  id: string,
): Promise<ReportRow> {
  const { report, side } = await lockReport(records, account, id);
  if (side !== "staff")
    throw new Refusal("forbidden", "A colleague has to handle your own report.");
  return report;
}
