import assert from "node:assert/strict";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { adminOn } from "../support/admin";
import { backendAt } from "../support/backend-at";
import { apiClient } from "../support/client";
import { startMailServer } from "../support/mail-server";
import { population } from "../support/population";
import { startServerProcess } from "../support/server-process";
import { until } from "../support/until";
import { closedAfterwards } from "./support/closing";
import { startPostgres } from "./support/postgres";

const folder = await mkdtemp(join(tmpdir(), "townmend-"));

describe("a backup, restored on another machine as docs/running.md has it", () => {
  const opened = closedAfterwards();
  after(() => rm(folder, { recursive: true }));
  let old, restored, town, citizen, report, caseSystem;
  const there = ({ session }) => apiClient(restored.origin, session);

  async function serve(postgres, photos) {
    const { origin } = await opened(
      startServerProcess({
        DATABASE_URL: postgres.url,
        MEDIA_DIR: join(folder, photos),
        SMTP_URL: (await opened(startMailServer())).url,
      }),
    );
    const backend = await opened(backendAt(postgres.url));
    return { ...backend, ...population(backend, origin), origin };
  }

  before(async () => {
    const [first, second] = [await opened(startPostgres()), await opened(startPostgres())];
    await first.createDatabase();
    old = await serve(first, "old");
    [town, citizen] = [await old.town(), await old.citizen()];
    report = await citizen.report(town, { note: "Deep hole 🕳 by the Straßenbahn" });
    await town.staff.say(report, "Which lane?");
    await town.staff.move(await citizen.report(town), "acknowledged");
    await citizen.report(await old.town());
    await first.createRole("case_desk");
    await adminOn(first.url).ok("case-systems", "grant", "case_desk", "--municipality", town.id);

    const dump = join(first.dir, "townmend.dump");
    await first.run("pg_dump", "--format=custom", `--file=${dump}`, "townmend");
    await cp(join(folder, "old"), join(folder, "restored"), { recursive: true });

    for (const role of ["townmend", "case_desk"]) await second.createRole(role);
    await second.run("pg_restore", "--create", "--exit-on-error", "--dbname=postgres", dump);
    await second.run("vacuumdb", "--analyze", "townmend");
    restored = await serve(second, "restored");
    caseSystem = await opened(backendAt(second.urlOf("case_desk")));
  });

  it("gives the same answers, to the same sessions", async () => {
    const views = [
      [citizen, ["/me", "/me/score-events", "/me/notifications", `/reports/${report.id}`]],
      [town.staff, ["/staff/reports", "/staff/reports?q=straßenbahn", "/staff/dashboard"]],
      [old.visitor, ["/portal/reports", "/portal/cells?zoom=2", `/media/${report.photoKey}`]],
    ];
    for (const [person, paths] of views) {
      for (const path of paths)
        assert.deepEqual(await there(person).get(path), await person.get(path));
    }
    const areas = ({ query }) => query`SELECT id, area_m2 FROM municipalities ORDER BY id`;
    assert.deepEqual(await areas(restored), await areas(old));
  });

  it("routes, numbers, scores and counts a new report", async () => {
    const next = await there(citizen).report(town, { note: "Loose cobbles" });
    await there(town.staff).move(next, "acknowledged");
    await there(citizen).ok("PATCH", `/reports/${report.id}`, { isPublic: false });

    assert.equal(Number(next.reference), Number(report.reference) + 3);
    assert.equal(await there(citizen).score(), 80);
    const { items, counts } = await there(town.staff).get("/staff/reports?q=cobbles");
    assert.deepEqual(
      items.map(({ id }) => id),
      [next.id],
    );
    assert.deepEqual(counts, { submitted: 1, acknowledged: 2, resolved: 0, false: 0 });
    for (const [status, expected] of [
      ["submitted", 1],
      ["acknowledged", 2],
    ]) {
      const cells = await restored.visitor.get(`/portal/cells?zoom=2&status=${status}`);
      assert.deepEqual(
        cells.items.map(({ count }) => count),
        [expected],
      );
    }
  });

  it("still confines, checks and settles a case system", async () => {
    const move = (status) => caseSystem.query`
      INSERT INTO status_events (report_id, to_status, by_user_id, note)
      VALUES (${report.id}, ${status}, ${town.staff.id}, 'Filled today')`;
    assert.deepEqual(await caseSystem.query`SELECT DISTINCT municipality_id AS id FROM reports`, [
      { id: town.id },
    ]);
    await assert.rejects(caseSystem.query`SELECT auth_subject FROM users`, /permission denied/);
    await assert.rejects(restored.query`UPDATE reports SET status = 'false'`, /status_events/);
    await assert.rejects(move("resolved"), /cannot move/);

    const score = await there(citizen).score();
    await move("acknowledged");
    await until("it is settled", async () => (await there(citizen).score()) === score + 20);
  });
});
