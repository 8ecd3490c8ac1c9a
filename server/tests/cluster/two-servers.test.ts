import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { describe, it } from "node:test";
import { sql } from "kysely";
import { assertRefused } from "../support/client";
import { uniqueEmail } from "../support/population";
import { until } from "../support/until";
import { sharedCluster } from "./support/cluster";

const atOnce = (length, act) => Promise.all(Array.from({ length }, (_, number) => act(number)));

function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe("two servers on one PostgreSQL and one SeaweedFS", () => {
  const cluster = sharedCluster();
  const via = (number, person) => cluster.via(number, person);
  const cast = async () => [await cluster.town(), await cluster.citizen()];

  it("ran each migration once", async () => {
    const ran = await cluster.query`SELECT name || '.sql' AS file FROM migrations ORDER BY id`;
    const files = await readdir(new URL("../../migrations", import.meta.url));
    assert.deepEqual(
      ran.map(({ file }) => file),
      files,
    );
  });

  it("are not joined by one whose key the store refuses", () =>
    assert.rejects(cluster.startServer({ S3_SECRET_KEY: "wrong" }), /S3_SECRET_KEY: .* 403/));

  it("share codes and sessions", async () => {
    const email = uniqueEmail();
    await via(0).ok("POST", "/auth/code", { email });
    const credentials = { email, code: cluster.mail.codeFor(email) };
    const replies = await atOnce(8, (n) => via(n).call("POST", "/auth/session", credentials));
    assert.deepEqual(tally(replies), { 201: 1, 401: 7 });

    const citizen = { session: replies.find(({ status }) => status === 201).body };
    for (const n of [0, 1]) assert.equal((await via(n, citizen).get("/me")).email, email);
    await via(0, citizen).ok("DELETE", "/auth/session");
    assertRefused(await via(1, citizen).call("GET", "/me"), 401, "unauthorized");
  });

  it("hold the limits on codes between them", async () => {
    const ask = (n, email, client) =>
      via(n).call("POST", "/auth/code", { email }, { "x-forwarded-for": client });
    const email = uniqueEmail();
    assert.deepEqual(tally(await atOnce(12, (n) => ask(n, email, "198.51.100.1"))), {
      204: 5,
      429: 7,
    });

    const replies = [];
    while (replies.length < 120) {
      replies.push(...(await atOnce(15, (n) => ask(n, uniqueEmail(), "198.51.100.2"))));
    }
    assert.deepEqual(tally(replies), { 204: 100, 429: 20 });
  });

  it("hold the 20 reports a day between them", async () => {
    const [town, citizen] = await cast();
    const drafts = await atOnce(30, (n) => via(n, citizen).draft(town));
    const replies = await atOnce(30, (n) =>
      via(n + 1, citizen).call("POST", "/reports", drafts[n]),
    );
    assert.deepEqual([tally(replies), await citizen.score()], [{ 201: 20, 429: 10 }, 200]);
  });

  it("make one report of a repeat, and let one of several staff win", async () => {
    const [town, citizen] = await cast();
    const draft = await citizen.draft(town);
    const sent = await atOnce(10, (n) => via(n, citizen).call("POST", "/reports", draft));
    const moved = await atOnce(10, (n) =>
      via(n, town.staff).call("POST", `/reports/${draft.id}/status`, { status: "acknowledged" }),
    );
    assert.deepEqual(tally(sent), { 201: 1, 200: 9 });
    assert.deepEqual(tally(moved), { 200: 1, 409: 9 });
    assert.equal(await citizen.score(), 30);
  });

  it("settle each event that was written in SQL once", async () => {
    const town = await cluster.town();
    const citizens = await atOnce(20, () => cluster.citizen());
    await atOnce(20, (n) => via(n, citizens[n]).report(town));
    for (const status of ["acknowledged", "resolved"]) {
      await cluster.query`
        INSERT INTO status_events (report_id, to_status, by_user_id, note)
        SELECT id, ${status}, ${town.staff.id}, 'Mended today'
        FROM reports WHERE municipality_id = ${town.id}`;
    }
    await until(
      "all is settled",
      async () => !(await cluster.query`TABLE unsettled_events`).length,
    );

    for (const citizen of citizens) {
      const told = (await citizen.all("/me/notifications")).map(({ status }) => status);
      assert.deepEqual([await citizen.score(), told], [60, ["resolved", "acknowledged"]]);
    }
  });

  it("serve each other's photos, and sweep only those that nothing holds", async () => {
    const [town, citizen] = await cast();
    const [held, deleted] = await atOnce(2, (n) => via(n, citizen).report(town));
    const [fresh, stale] = await atOnce(2, (n) => via(n, citizen).draft(town));
    await citizen.ok("DELETE", `/reports/${deleted.id}`);
    assertRefused(await via(1).call("GET", `/media/${deleted.photoKey}`), 404, "not_found");
    await cluster.query`
      UPDATE loose_photos SET uploaded_at = now() - interval '25 hours' WHERE key = ${stale.photoKey}`;

    const files = async (...photos) =>
      (await Promise.all(photos.map(({ photoKey }) => cluster.s3.filesOf(photoKey)))).flat().length;
    await until("both are swept", async () => (await files(deleted, stale)) === 0);
    assert.equal(await files(held, fresh), 4);
    assert.deepEqual(...(await atOnce(2, (n) => via(n).get(`/media/${held.photoKey}`))));
  });

  it("are not both held up when one freezes with a lock", async () => {
    const [town, citizen] = [await cluster.town(), await cluster.citizen()];
    const draft = await citizen.draft(town);
    const { child } = cluster.servers[0];

    const [frozen] = await cluster.db.transaction().execute(async (trx) => {
      await sql`SELECT FROM users WHERE id = ${citizen.id} FOR UPDATE`.execute(trx);
      const sending = citizen.call("POST", "/reports", draft);
      await until("it is next in line", async () => {
        return (await cluster.query`SELECT FROM pg_locks WHERE NOT granted`).length > 0;
      });
      child.kill("SIGSTOP");
      return [sending];
    });

    assert.equal((await cluster.via(1, citizen).call("POST", "/reports", draft)).status, 201);
    child.kill("SIGCONT");
    assertRefused(await frozen, 503, "unavailable");
    assert.equal((await citizen.call("POST", "/reports", draft)).status, 200);
    assert.equal(await citizen.score(), 10);
  });

  it("go on when a newer server's migration widens a table", async () => {
    const citizen = await cluster.citizen();
    await citizen.get("/me");
    await cluster.query`ALTER TABLE users ADD COLUMN language text`;
    const statuses = [];
    for (let n = 0; n < 24; n++) statuses.push((await via(n, citizen).call("GET", "/me")).status);
    assert.deepEqual(new Set([...statuses, 503]), new Set([200, 503]));
    assert.deepEqual(statuses.slice(-2), [200, 200]);
  });
});
