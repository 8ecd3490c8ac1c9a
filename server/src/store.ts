import { sql } from "kysely";
import pg from "pg";
import { sqlSignInStore, type SignInStore } from "./accounts/sign-in-store";
import { sqlAccountStore, type AccountStore } from "./accounts/store";
import { sqlCategoryStore, type CategoryStore } from "./categories/store";
import { sqlDashboardStore, type DashboardStore } from "./dashboard/store";
import type { Database } from "./database/connect";
import { sqlFlowStore, type FlowStore } from "./flow/store";
import { sqlGameStore, type GameStore } from "./game/store";
import { sqlMediaStore, type MediaStore } from "./media/store";
import { sqlMessageStore, type MessageStore } from "./messages/store";
import { sqlMunicipalityStore, type MunicipalityStore } from "./municipalities/store";
import { sqlPortalStore, type PortalStore } from "./portal/store";
import { sqlQueueStore, type QueueStore } from "./queue/store";
import { sqlReportStore, type ReportStore } from "./reports/store";

/** Each feature's reads and writes. They hold no rules: the services check those. */
export interface Records {
  accounts: AccountStore;
  signIn: SignInStore;
  municipalities: MunicipalityStore;
  categories: CategoryStore;
  media: MediaStore;
  reports: ReportStore;
  flow: FlowStore;
  messages: MessageStore;
  game: GameStore;
  queue: QueueStore;
  portal: PortalStore;
  dashboard: DashboardStore;
}

export interface Store extends Records {
  /** Lock a report before its reporter's account. `work` may run again, so it only uses `records`. */
  transaction<Result>(work: (records: Records) => Promise<Result>): Promise<Result>;
  ping(): Promise<void>;
}

function sqlRecords(db: Database): Records {
  return {
    accounts: sqlAccountStore(db),
    signIn: sqlSignInStore(db),
    municipalities: sqlMunicipalityStore(db),
    categories: sqlCategoryStore(db),
    media: sqlMediaStore(db),
    reports: sqlReportStore(db),
    flow: sqlFlowStore(db),
    messages: sqlMessageStore(db),
    game: sqlGameStore(db),
    queue: sqlQueueStore(db),
    portal: sqlPortalStore(db),
    dashboard: sqlDashboardStore(db),
  };
}

/** Deadlock and unique violation: on a second run, the service's checks see the winner's work. */
const LOST_RACE = new Set<string | undefined>(["40P01", "23505"]);
const MAX_RUNS = 4;

export function postgresStore(db: Database): Store {
  return {
    ...sqlRecords(db),

    async transaction(work) {
      for (let run = 1; ; run++) {
        try {
          return await db.transaction().execute((trx) => work(sqlRecords(trx)));
        } catch (error) {
          const lostRace = error instanceof pg.DatabaseError && LOST_RACE.has(error.code);
          if (!lostRace || run === MAX_RUNS) throw error;
        }
      }
    },

    async ping() {
      await sql`SELECT 1`.execute(db);
    },
  };
}
