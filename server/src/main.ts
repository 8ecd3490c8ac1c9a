import { fileURLToPath } from "node:url";
import { SECOND_MS } from "@townmend/core";
import { smtpMailer } from "./accounts/mailer";
import { buildServer } from "./build-server";
import { connect } from "./database/connect";
import { diskPhotoStore } from "./media/disk-photo-store";
import { migrate } from "./migrate";
import { readSettings } from "./settings";
import { postgresStore } from "./store";

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);
  const db = connect(settings.DATABASE_URL, { statement_timeout: 20 * SECOND_MS });

  const server = await buildServer(
    {
      store: postgresStore(db),
      photos: diskPhotoStore(settings.MEDIA_DIR),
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

  const address = await server.listen({ host: settings.HOST, port: settings.PORT });
  console.log(`Townmend is listening on ${address}`);

  const stop = (): void => void server.close().then(() => db.destroy());
  process.once("SIGTERM", stop).once("SIGINT", stop);
}

await start().catch((error: unknown) => {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
});
