import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildServer } from "@townmend/server/build-server";
import type { Api } from "@townmend/server/http/api";
import { diskPhotoStore } from "@townmend/server/media/disk-photo-store";
import { openDemoDatabase } from "./database";
import { importDemoTowns } from "./demo/geography";
import { MARKET_CROSS } from "./demo/position";
import { seedReports } from "./demo/seed";
import { createMailbox } from "./mailbox";
import { openMemory } from "./store/memory-store";

interface Options {
  /** Without it, the data lives in memory until the server closes. */
  databaseUrl?: string;
  onMail: (line: string) => void;
}

/** The real server with the stand-ins handed in and the demo data in place, ready to listen. */
export async function buildDevServer({
  databaseUrl,
  onMail,
}: Options): Promise<{ server: Api; close: () => Promise<void> }> {
  const backend = databaseUrl ? await openDemoDatabase(databaseUrl) : openMemory();
  const photoDir = databaseUrl
    ? fileURLToPath(new URL(".photos", import.meta.url))
    : await mkdtemp(join(tmpdir(), "townmend-"));
  const mailbox = createMailbox(onMail);
  const parts = {
    store: backend.store,
    photos: diskPhotoStore(photoDir),
    mailer: mailbox,
    clock: () => new Date(),
  };

  if (!(await parts.store.municipalities.surroundings(MARKET_CROSS)).municipality) {
    await importDemoTowns(backend.importer);
    await seedReports(parts);
  }

  const server = await buildServer(parts, {
    publicUrl: "http://localhost",
    logger: { level: "error" },
  });
  server.get("/mailbox", { schema: { hide: true } }, mailbox.page);
  return {
    server,
    async close() {
      await server.close();
      await backend.close();
      if (!databaseUrl) await rm(photoDir, { recursive: true });
    },
  };
}
