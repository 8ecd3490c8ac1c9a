import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { before } from "node:test";
import { backendAt } from "../../support/backend-at";
import { apiClient } from "../../support/client";
import { startMailServer } from "../../support/mail-server";
import { population } from "../../support/population";
import { startServerProcess } from "../../support/server-process";
import { closedAfterwards } from "./closing";
import { openLink } from "./link";
import { startPostgres } from "./postgres";
import { startSeaweedFs } from "./seaweedfs";

/**
 * Two production servers, started together on an empty PostgreSQL, a SeaweedFS and a mail server,
 * for the tests of the enclosing `describe`.
 */
export function sharedCluster() {
  const cluster = {};
  const opened = closedAfterwards();

  before(async () => {
    const spool = await mkdtemp(join(tmpdir(), "townmend-"));
    await opened({ close: () => rm(spool, { recursive: true }) });
    const s3 = await opened(startSeaweedFs());
    const postgres = await opened(startPostgres());
    const mail = await opened(startMailServer());
    await postgres.createDatabase();
    const links = {
      database: await opened(openLink({ path: postgres.socket })),
      photos: await opened(openLink({ host: "127.0.0.1", port: s3.port })),
      mail: await opened(openLink({ host: "127.0.0.1", port: new URL(mail.url).port })),
    };

    const settings = {
      DATABASE_URL: postgres.urlOf("townmend", links.database.host),
      SMTP_URL: `smtp://${links.mail.host}`,
      S3_URL: `http://${links.photos.host}/photos`,
      S3_ACCESS_KEY: s3.bucket.accessKeyId,
      S3_SECRET_KEY: s3.bucket.secretAccessKey,
      TRUST_PROXY: "127.0.0.1",
      TMPDIR: spool,
    };
    const startServer = (changes) => opened(startServerProcess({ ...settings, ...changes }));
    const servers = await Promise.all([startServer(), startServer()]);
    const backend = await opened(backendAt(postgres.url));

    Object.assign(cluster, backend, population(backend, servers[0].origin), {
      s3,
      postgres,
      mail,
      links,
      servers,
      startServer,
      /** The same person, calling the first server for even numbers and the second for odd ones. */
      via: (number, person) => apiClient(servers[number % 2].origin, person?.session),
    });
  });

  return cluster;
}
