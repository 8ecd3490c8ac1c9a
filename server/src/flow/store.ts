import type { Database } from "../database/connect";
import type { NewHandoverRow, NewStatusEventRow } from "../database/tables";

/** Both writes leave an unsettled event for the reporter, if the report still has one. */
export interface FlowStore {
  /** The only way a report's status changes. */
  addStatusEvent(event: NewStatusEventRow): Promise<void>;
  addHandover(handover: NewHandoverRow): Promise<void>;
}

export function sqlFlowStore(db: Database): FlowStore {
  return {
    async addStatusEvent(event) {
      await db.insertInto("statusEvents").values(event).execute();
    },

    async addHandover(handover) {
      await db.insertInto("handovers").values(handover).execute();
    },
  };
}
