import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before } from "node:test";
import { startMailServer } from "./mail-server";
import { population } from "./population";
import { openPostgres } from "./postgres-backend";
import { startServerProcess } from "./server-process";

/** The production bundle on PostgreSQL, a folder and SMTP, for the tests of a `describe`. */
export function sharedInstallation() {
  const site = {};
  const servers = [];

  /** Starts one more server. A setting given as undefined is left out. */
  async function start(changes) {
    const server = await startServerProcess({
      DATABASE_URL: site.url,
      SMTP_URL: site.mail.url,
      MEDIA_DIR: join(site.folder, "photos"),
      TMPDIR: site.folder,
      ...changes,
    });
    servers.push(server);
    return server;
  }

  before(async () => {
    Object.assign(site, await openPostgres(), {
      start,
      mail: await startMailServer(),
      folder: await mkdtemp(join(tmpdir(), "townmend-")),
    });
    site.server = await start({ TRUST_PROXY: "127.0.0.1" });
    Object.assign(site, population(site, site.server.origin));
  });

  after(async () => {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await Promise.all([site.close(), site.mail.close(), rm(site.folder, { recursive: true })]);
  });
  return site;
}
