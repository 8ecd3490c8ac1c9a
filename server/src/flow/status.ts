import {
  bulkSteps,
  canMove,
  type BulkChange,
  type BulkResult,
  type Report,
  type Status,
  type StatusChange,
} from "@townmend/core";
import type { Account } from "../database/tables";
import { settle } from "../game/engine";
import type { Clock, Parts } from "../parts";
import { Refusal } from "../refusal";
import { readReport } from "../reports/read";
import { lockReportAsStaff } from "../reports/sides";
import type { Records } from "../store";

const WHY_NOT: Record<Status, string> = {
  submitted: "A new report can only be acknowledged or marked false.",
  acknowledged: "This report is already acknowledged.",
  resolved: "This report is already resolved.",
  false: "This report is already marked false.",
};

interface Move {
  staff: Account;
  reportId: string;
  /** The statuses to pass through, given the one the report has. The note goes with the last. */
  steps: (from: Status) => Status[];
  note: string | null | undefined;
}

async function move(
  records: Records,
  clock: Clock,
  { staff, reportId, steps, note }: Move,
): Promise<void> {
  const report = await lockReportAsStaff(records, staff, reportId);
  const path = steps(report.status);
  let status = report.status;
  for (const toStatus of path) {
    if (!canMove(status, toStatus)) throw new Refusal("conflict", WHY_NOT[status]);
    await records.flow.addStatusEvent({
      reportId,
      toStatus,
      byUserId: staff.id,
      note: toStatus === path.at(-1) && note ? note : null,
      at: clock().toISOString(),
    });
    status = toStatus;
  }
  await settle(records, report.userId);
}

export function changeStatus(
  { store, clock }: Parts,
  staff: Account,
  reportId: string,
  { status, note }: StatusChange,
): Promise<Report> {
  return store.transaction(async (records) => {
    await move(records, clock, { staff, reportId, steps: () => [status], note });
    return readReport(records, staff, reportId);
  });
}

/** Each report changes or is refused by itself, so one that cannot move holds up no other. */
export async function changeStatuses(
  { store, clock }: Parts,
  staff: Account,
  { ids, status, note }: BulkChange,
): Promise<BulkResult> {
  const steps = (from: Status): Status[] => bulkSteps(from, status);
  const result: BulkResult = { changed: [], refused: [] };
  for (const reportId of new Set(ids)) {
    try {
      await store.transaction((records) => move(records, clock, { staff, reportId, steps, note }));
      result.changed.push(reportId);
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === "unavailable") throw error;
      result.refused.push({ id: reportId, code: error.code, message: error.message });
    }
  }
  return result;
}
