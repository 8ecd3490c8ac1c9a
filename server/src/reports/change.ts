import { canDelete, isOpen, type Report, type ReportChanges, type Role } from "@townmend/core";
import { lockCaller } from "../accounts/service";
import { requireOfferedCategory } from "../categories/service";
import type { Account, ReportRow } from "../database/tables";
import { award, settleAccount } from "../game/engine";
import type { Parts } from "../parts";
import { Refusal } from "../refusal";
import type { Records, Store } from "../store";
import { readReport } from "./read";
import { lockReport } from "./sides";
import type { ReportUpdate } from "./store";

const HIDDEN_BY = { citizen: "hiddenByCitizen", staff: "hiddenByStaff" } as const;

async function correctedCategory(
  records: Records,
  report: ReportRow,
  side: Role,
  categoryId: string,
): Promise<ReportUpdate> {
  if (side !== "staff") throw new Refusal("forbidden", "Only staff correct a report's category.");
  if (!isOpen(report.status)) throw new Refusal("conflict", "A closed report keeps its category.");
  await requireOfferedCategory(records, categoryId, report.municipalityId);
  return { categoryId };
}

/** Each side has its own switch, and the report is public only while neither hides it. */
function visibility(report: ReportRow, side: Role, isPublic: boolean): ReportUpdate {
  if (isPublic && !report.isPublic && !report[HIDDEN_BY[side]]) {
    throw new Refusal("forbidden", "Only whoever took this report off the portal can put it back.");
  }
  return { [HIDDEN_BY[side]]: !isPublic };
}

export function changeReport(
  store: Store,
  account: Account,
  id: string,
  { categoryId, isPublic }: ReportChanges,
): Promise<Report> {
  return store.transaction(async (records) => {
    const { report, side } = await lockReport(records, account, id);
    if (isPublic && account.blocked) {
      throw new Refusal("forbidden", "This account is blocked and cannot publish a report.");
    }
    const update = {
      ...(categoryId !== undefined && (await correctedCategory(records, report, side, categoryId))),
      ...(isPublic !== undefined && visibility(report, side, isPublic)),
    };
    if (Object.keys(update).length > 0) await records.reports.update(id, update);
    return readReport(records, account, id);
  });
}

export function deleteReport({ store, clock }: Parts, caller: Account, id: string): Promise<void> {
  return store.transaction(async (records) => {
    const { report, side } = await lockReport(records, caller, id);
    if (side !== "citizen") throw new Refusal("forbidden", "Only its reporter deletes a report.");
    if (!canDelete(report.status)) {
      throw new Refusal(
        "conflict",
        "The municipality has acted on this report, so it cannot be deleted.",
      );
    }

    const account = await settleAccount(records, await lockCaller(records, caller));
    await award(records, account, { reportId: id, reason: "deleted", at: clock().toISOString() });
    await records.reports.remove(id);
    await records.media.addLoose({
      key: report.photoKey,
      ownerId: null,
      width: report.photoWidth,
      height: report.photoHeight,
      uploadedAt: report.submittedAt,
    });
  });
}
