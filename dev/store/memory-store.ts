import type { Importer } from "@townmend/server/municipalities/importer";
import type { Records, Store } from "@townmend/server/store";
import pLimit from "p-limit";
import { memoryAccounts, memorySignIn } from "./accounts";
import { memoryCategories } from "./categories";
import { memoryDashboard } from "./dashboard";
import { memoryFlow } from "./flow";
import { memoryGame } from "./game";
import { memoryImporter } from "./importer";
import { memoryMedia } from "./media";
import { memoryMessages } from "./messages";
import { memoryMunicipalities } from "./municipalities";
import { memoryPortal } from "./portal";
import { memoryQueue } from "./queue";
import { memoryReports } from "./reports";
import { emptyTables } from "./tables";

export interface Backend {
  store: Store;
  importer: Importer;
  close: () => Promise<unknown>;
}

export function openMemory(): Backend {
  const tables = emptyTables();
  const records: Records = {
    accounts: memoryAccounts(tables),
    signIn: memorySignIn(tables),
    municipalities: memoryMunicipalities(tables),
    categories: memoryCategories(tables),
    media: memoryMedia(tables),
    reports: memoryReports(tables),
    flow: memoryFlow(tables),
    messages: memoryMessages(tables),
    game: memoryGame(tables),
    queue: memoryQueue(tables),
    portal: memoryPortal(tables),
    dashboard: memoryDashboard(tables),
  };
  // One transaction at a time stands in for locks. Services check before they write, so a refusal
  // leaves nothing to roll back.
  const inTurn = pLimit(1);
  return {
    store: { ...records, transaction: (work) => inTurn(work, records), ping: async () => {} },
    importer: memoryImporter(tables),
    close: async () => {},
  };
}
