import { randomUUID } from "node:crypto";
import { calendarDay, isOpen, type ShownStatus } from "@townmend/core";
import type { NewStatusEventRow } from "@townmend/server/database/tables";
import type { FlowStore } from "@townmend/server/flow/store";
import { leaveUnsettled } from "./game";
import { byId, update } from "./rows";
import type { MemoryTables } from "./tables";

export function appendStatusEvent(
  tables: MemoryTables,
  fromStatus: ShownStatus,
  event: NewStatusEventRow,
): void {
  const { reportId, at, toStatus: status } = event;
  const { municipalityId } = byId(tables.reports, reportId);
  tables.statusEvents.push({
    ...event,
    id: randomUUID(),
    seq: ++tables.lastSeq,
    fromStatus,
    municipalityId,
  });
  leaveUnsettled(tables, { kind: "status", reportId, municipalityId, status, at });
}

export function memoryFlow(tables: MemoryTables): FlowStore {
  return {
    async addStatusEvent(event) {
      const { reportId: id, at, toStatus: status } = event;
      const report = byId(tables.reports, id);
      appendStatusEvent(tables, report.status, event);
      const times = isOpen(status)
        ? { acknowledgedAt: at }
        : { closedAt: at, closedOn: calendarDay(new Date(at), report.timezone) };
      update(tables.reports, { id }, { status, ...times });
    },
    async addHandover(handover) {
      const { reportId, at, toMunicipalityId: municipalityId } = handover;
      tables.handovers.push({ ...handover, seq: ++tables.lastSeq });
      leaveUnsettled(tables, { kind: "handover", reportId, municipalityId, at });
    },
  };
}
