import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startMailServer } from "@townmend/server/tests/support/mail-server";
import { population } from "@townmend/server/tests/support/population";
import { openPostgres } from "@townmend/server/tests/support/postgres-backend";
import { startServerProcess } from "@townmend/server/tests/support/server-process";

/** The production build on a database of its own, with a mail server, and a way to add people. */
export async function startProduct(settings = {}) {
  const [backend, mail, mediaDir] = await Promise.all([
    openPostgres(),
    startMailServer(),
    mkdtemp(join(tmpdir(), "townmend-")),
  ]);
  const server = await startServerProcess({
    DATABASE_URL: backend.url,
    SMTP_URL: mail.url,
    MEDIA_DIR: mediaDir,
    ...settings,
  });
  return {
    ...backend,
    ...population(backend, server.origin),
    origin: server.origin,
    codeFor: mail.codeFor,
    async close() {
      await server.stop();
      await Promise.all([backend.close(), mail.close(), rm(mediaDir, { recursive: true })]);
    },
  };
}
