import { fileURLToPath } from "node:url";
import { SECOND_MS } from "@townmend/core";
import { smtpMailer } from "./accounts/mailer";
import { explain } from "./admin/explain";
import { buildServer } from "./build-server";
import { connect } from "./database/connect";
import { diskPhotoStore } from "./media/disk-photo-store";
import { probePhotoStore, type PhotoStore } from "./media/photo-store";
import { s3PhotoStore } from "./media/s3-photo-store";
import { migrate } from "./migrate";
import { readSettings, type Settings } from "./settings";
import { postgresStore } from "./store";

const DATABASE_TIMEOUTS = {
  statement_timeout: 15 * SECOND_MS,
  // For a database that went silent, and so cancels nothing.
  query_timeout: 17 * SECOND_MS,
  // A server that froze or was cut off must not keep its locks from the others.
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
};

function openPhotoStore(settings: Settings): PhotoStore {
  if (!settings.S3_URL) return diskPhotoStore(settings.MEDIA_DIR);
  return s3PhotoStore({
    url: settings.S3_URL,
    accessKeyId: settings.S3_ACCESS_KEY,
    secretAccessKey: settings.S3_SECRET_KEY,
    region: settings.S3_REGION,
  });
}

/** Points the operator to the settings behind a step that failed. */
function blame(settingNames: string): (error: Error) => never {
  return (error) => {
    throw new Error(`Cannot use ${settingNames}: ${explain(error.cause ?? error)}`);
  };
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const photos = openPhotoStore(settings);
  await probePhotoStore(photos).catch(
    blame(settings.S3_URL ? "S3_URL with S3_ACCESS_KEY and S3_SECRET_KEY" : "MEDIA_DIR"),
  );
  await migrate(settings.DATABASE_URL).catch(blame("DATABASE_URL"));
  const db = connect(settings.DATABASE_URL, DATABASE_TIMEOUTS);

  const server = await buildServer(
    {
      store: postgresStore(db),
      photos,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      clock: () => new Date(),
    },
    {
      publicUrl: settings.PUBLIC_URL,
      webRoot: fileURLToPath(new URL("../../mobile/dist", import.meta.url)),
      tiles: settings.MAP_TILE_URL
        ? { url: settings.MAP_TILE_URL, credit: settings.MAP_TILE_CREDIT }
        : null,
      trustProxy: settings.TRUST_PROXY,
      // Failures only, and without a failed row's values: addresses of requests hold exact places.
      logger: { level: "warn", redact: ["err.detail"] },
    },
  );

  const address = await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame("HOST and PORT"));
  const toldToStop = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  console.log(`Townmend is listening on ${address}`);

  await toldToStop;
  await server.close();
  await db.destroy();
}

await serve().catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
// A connection to a service that went silent would otherwise keep the process alive.
process.exit();
