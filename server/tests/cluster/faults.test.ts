import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import pLimit from "p-limit";
import sharp from "sharp";
import { sharedCluster } from "./support/cluster";
import { startTraffic } from "./support/traffic";

const REPORTS = Number(process.env.REPORTS ?? 10_000);
const FAULTS = 10;

describe("faults while citizens send and staff act", () => {
  const cluster = sharedCluster();
  let town, traffic;
  before(async () => {
    town = await cluster.town();
    traffic = startTraffic(cluster, town);
  });

  function moreReportsAreAccepted() {
    const goal = traffic.reports.length + REPORTS / (FAULTS + 1);
    return traffic.until("reports are accepted", () => traffic.reports.length >= goal);
  }

  /** Both servers name the part that failed, and both carry on once it is back. */
  async function ridesOut(part, fail, mend) {
    const earlier = traffic.outages.length;
    const hasRefused = (server) =>
      traffic.outages
        .slice(earlier)
        .some((outage) => outage.server === server && outage.message.startsWith(part));
    await fail();
    await traffic.until("both answer 503", () => cluster.servers.every(hasRefused)).finally(mend);
    await moreReportsAreAccepted();
  }

  it("runs without any", moreReportsAreAccepted);

  for (const [index, signal, exitCode] of [
    [0, "SIGKILL", null],
    [1, "SIGTERM", 0],
  ]) {
    it(`rides out the ${signal} of a server`, async () => {
      const [code] = await cluster.servers[index].stop(signal);
      cluster.servers[index] = await cluster.startServer();
      assert.equal(code, exitCode);
      await moreReportsAreAccepted();
    });
  }

  for (const [fault, signal] of [
    ["restart", "SIGINT"],
    ["crash", "SIGQUIT"],
  ]) {
    it(`rides out a ${fault} of PostgreSQL`, () =>
      ridesOut("The database", () => cluster.postgres.stop(signal), cluster.postgres.start));
  }

  const PARTS = { database: "The database", photos: "Photo storage", mail: "E-mail" };
  for (const [link, part] of Object.entries(PARTS)) {
    for (const fault of ["cut", "silence"]) {
      it(`rides out a ${fault} of the link to the ${link}`, () =>
        ridesOut(part, cluster.links[link][fault], cluster.links[link].mend));
    }
  }

  describe("afterwards", () => {
    before(() => traffic.stop());
    const kept = () => traffic.reports.filter(({ deleted }) => !deleted);
    const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

    it("holds each accepted report once, with each of its events once", async (test) => {
      test.diagnostic(
        `${traffic.reports.length} reports, ${traffic.outages.length} answers of 503`,
      );
      assert.ok(traffic.reports.length >= REPORTS);
      const stored = await cluster.query`
        SELECT id, user_id, photo_key, status,
          ARRAY(SELECT to_status FROM status_events WHERE report_id = r.id ORDER BY seq) AS history,
          (SELECT count(*) FROM messages WHERE report_id = r.id) AS messages,
          (SELECT count(*) FROM notifications WHERE report_id = r.id) AS notices
        FROM reports r`;
      const expected = byId(kept());
      assert.equal(stored.length, expected.size);
      for (const { id, ...report } of stored) {
        const { userId, photoKey, moves, message } = expected.get(id);
        const [history, messages] = [["submitted", ...moves], message ? 1 : 0];
        const [status, notices] = [history.at(-1), moves.length + messages];
        assert.deepEqual(report, { userId, photoKey, status, history, messages, notices });
      }
    });

    it("serves each report's own photo in both sizes", () =>
      pLimit(8).map(kept(), async ({ photoKey, width }) => {
        for (const [server, size] of ["full", "thumb"].entries()) {
          const jpeg = await cluster.via(server).get(`/media/${photoKey}?size=${size}`);
          assert.equal((await sharp(jpeg).metadata()).width, width);
        }
      }));

    it("has every score right, and equal to its ledger", async () => {
      const stored = byId(
        await cluster.query`
        SELECT id, score,
          (SELECT coalesce(sum(points), 0) FROM score_events WHERE user_id = users.id) AS ledger
        FROM users`,
      );
      for (const { id, score } of traffic.citizens) {
        assert.deepEqual(stored.get(id), { id, score, ledger: score });
      }
    });

    it("has exact counts in the queue and on the map", async () => {
      const expected = { submitted: 0, acknowledged: 0, resolved: 0, false: 0 };
      for (const { moves } of kept()) expected[moves.at(-1) ?? "submitted"]++;
      assert.deepEqual((await cluster.via(0, town.staff).get("/staff/reports")).counts, expected);
      const { items } = await cluster.via(1).get("/portal/cells?zoom=2");
      assert.deepEqual(
        items.map(({ count }) => count),
        [kept().length],
      );
    });
  });
});
