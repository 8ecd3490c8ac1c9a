import { randomUUID } from "node:crypto";
import { isOpen, OTHER_CATEGORY_ID, type HandoverTarget, type NewHandover } from "@townmend/core";
import type { Account } from "../database/tables";
import { settle } from "../game/engine";
import type { Parts } from "../parts";
import { Refusal } from "../refusal";
import { readReport } from "../reports/read";
import { lockReportAsStaff } from "../reports/sides";
import type { Records } from "../store";

const TARGETS_SHOWN = 10;

export async function listHandoverTargets(
  records: Records,
  staff: Account,
  reportId: string,
  q: string | undefined,
): Promise<HandoverTarget[]> {
  const report = await readReport(records, staff, reportId);
  return records.municipalities.staffed(report, {
    exceptId: report.municipalityId,
    q,
    limit: TARGETS_SHOWN,
  });
}

export function handOver(
  { store, clock }: Parts,
  staff: Account,
  reportId: string,
  { municipalityId, note }: NewHandover,
): Promise<void> {
  return store.transaction(async (records) => {
    const report = await lockReportAsStaff(records, staff, reportId);
    if (!isOpen(report.status))
      throw new Refusal("conflict", "A closed report cannot be handed over.");

    const [target] = await records.municipalities.staffed(report, {
      exceptId: report.municipalityId,
      id: municipalityId,
      limit: 1,
    });
    if (!target) {
      throw new Refusal(
        "invalid",
        "municipalityId: Choose another active municipality that has staff.",
      );
    }

    await records.flow.addHandover({
      id: randomUUID(),
      reportId,
      fromMunicipalityId: report.municipalityId,
      toMunicipalityId: municipalityId,
      byUserId: staff.id,
      note,
      at: clock().toISOString(),
    });
    const category = await records.categories.find(report.categoryId);
    const categoryId = category?.municipalityId ? OTHER_CATEGORY_ID : report.categoryId;
    await records.reports.update(reportId, { municipalityId, categoryId });
    await settle(records, report.userId);
  });
}
