import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { describe, it } from "node:test";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { backendAt } from "./support/backend-at";
import { apiClient, plainImage } from "./support/client";
import { createScratchDatabase, onServer, uniqueName } from "./support/database";
import { sharedInstallation } from "./support/installation";
import { population } from "./support/population";
import { beginUpload } from "./support/slow-upload";
import { until } from "./support/until";

describe("starting and stopping the production server", () => {
  const site = sharedInstallation();
  const complaint = (settings) =>
    site.start(settings).then(
      () => "It started",
      ({ message }) => message,
    );
  const named = async (settings) => (await complaint(settings)).match(/(?<=^ {2})\w+/gm)?.sort();

  it("names every missing setting at once", async () => {
    const required = ["DATABASE_URL", "MAIL_FROM", "MEDIA_DIR", "PUBLIC_URL", "SMTP_URL"];
    assert.deepEqual(await named(Object.fromEntries(required.map((name) => [name, ""]))), required);
    assert.deepEqual(
      await named({ MEDIA_DIR: "", S3_ACCESS_KEY: "key", PUBLIC_URL: "https://localhost" }),
      ["S3_SECRET_KEY", "S3_URL", "TRUST_PROXY"],
    );
  });

  it("names every wrong setting, without repeating its value", async () => {
    const wrong = {
      DATABASE_URL: "mysql://town:hunter2@localhost/townmend",
      MAIL_FROM: "Townmend",
      MAP_TILE_URL: "tiles/{z}.png",
      MEDIA_DIR: "beside-a-bucket",
      PORT: "eighty",
      PUBLIC_URL: "localhost",
      S3_URL: "http://localhost/",
      SMTP_URL: "mail:hunter2",
      TRUST_PROXY: "true",
    };
    assert.deepEqual(await named(wrong), Object.keys(wrong));
    assert.doesNotMatch(await complaint(wrong), /hunter2/);
  });

  it("names the folder, database or port that it cannot use", async () => {
    const belowAFile = join(fileURLToPath(import.meta.url), "photos");
    assert.match(await complaint({ MEDIA_DIR: belowAFile }), /^Cannot use MEDIA_DIR: ENOTDIR/);
    assert.match(
      await complaint({
        DATABASE_URL: Object.assign(new URL(site.url), { pathname: uniqueName() }).href,
      }),
      /^Cannot use DATABASE_URL: .*townmend_test/,
    );
    assert.match(
      await complaint({ PORT: new URL(site.server.origin).port }),
      /Cannot use HOST and PORT: .*EADDRINUSE/,
    );
  });

  it("migrates once when four instances start together", async (test) => {
    const { url, drop } = await createScratchDatabase();
    test.after(drop);
    const servers = await Promise.all([1, 2, 3, 4].map(() => site.start({ DATABASE_URL: url })));
    const expected = await site.visitor.all("/categories");
    for (const { origin, stop } of servers) {
      assert.deepEqual(await apiClient(origin).all("/categories"), expected);
      await stop();
    }
  });

  it("runs as a plain owner, once an administrator has run the statement it names", async (test) => {
    const [database, role] = [await createScratchDatabase(), uniqueName()];
    test.after(() => database.drop().then(() => onServer(`DROP ROLE ${role}`)));
    const url = new URL(database.url);
    await onServer(`CREATE ROLE ${role}`);
    await onServer(`ALTER DATABASE ${url.pathname.slice(1)} OWNER TO ${role}`);
    url.searchParams.set("options", `--role=${role}`);

    const [statement] = (await complaint({ DATABASE_URL: url.href })).match(/CREATE EXT.*$/);
    assert.equal(statement, "CREATE EXTENSION postgis;");
    const administrator = new pg.Client(database.url);
    await administrator.connect();
    await administrator.query(statement).finally(() => administrator.end());

    const server = await site.start({ DATABASE_URL: url.href });
    const backend = backendAt(url.href);
    try {
      assert.deepEqual(await backend.query`SELECT current_user AS role`, [{ role }]);
      const people = population(backend, server.origin);
      const [town, citizen] = [await people.town(), await people.citizen()];
      await town.staff.move(await citizen.report(town), "acknowledged");
      assert.equal(await citizen.score(), 30);
    } finally {
      await Promise.all([backend.close(), server.stop()]);
    }
  });

  it("finishes a running upload on SIGTERM, and waits for no idle connection", async () => {
    const [{ origin, child, stop }, citizen] = [await site.start(), await site.citizen()];
    await once(connect(new URL(origin).port, "127.0.0.1").resume(), "connect");
    const jpeg = await plainImage().jpeg().toBuffer();
    const upload = beginUpload(origin, citizen);
    upload.write(jpeg.subarray(0, 100));
    await until("it is spooled", async () => String(await readdir(site.folder)).includes(".jpg"));

    stop("SIGTERM");
    await until("it stops listening", () => fetch(`${origin}/health`).then(() => false, Boolean));
    // npm passes on a signal that the process group got as well.
    stop("SIGTERM");
    upload.write(jpeg.subarray(100));
    upload.finish();

    const { status, body } = await upload.reply;
    assert.equal(status, 201);
    await until("it exits before its grace is over", () => child.exitCode === 0, 15_000);
    await citizen.get(`/media/${body.photoKey}`);
  });
});
