import assert from "node:assert/strict";
import { after, describe, it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { MOVES, needsNote } from "@townmend/core";
import pg from "pg";
import { grantCaseSystem, revokeCaseSystem } from "../src/flow/case-systems";
import { onServer, uniqueName } from "./support/database";
import { sharedWorld } from "./support/world";

const MOVE =
  "INSERT INTO status_events (report_id, to_status, by_user_id, note) VALUES ($1, $2, $3, $4)";
const SAY =
  "INSERT INTO messages (report_id, author_id, author_role, body) VALUES ($1, $2, $3, $4)";

describe("a case system writing SQL", () => {
  const roles = [];
  const world = sharedWorld();
  after(() => onServer(`DROP ROLE ${roles.map((role) => `"${role}"`).join()}`));

  async function cast() {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const role = `${uniqueName()} CaseDesk`;
    roles.push(role);
    await onServer(`CREATE ROLE "${role}"`);
    await grantCaseSystem(world.db, role, town.id);

    async function run(text, ...values) {
      const client = new pg.Client(world.url);
      await client.connect();
      await client.query(`SET SESSION AUTHORIZATION "${role}"`);
      return (await client.query(text, values).finally(() => client.end())).rows;
    }
    return { town, citizen, role, run, staffId: town.staff.id, report: await citizen.report(town) };
  }

  it("has the same moves as core", async () => {
    const rows = await world.query`SELECT * FROM status_moves`;
    const expected = Object.entries(MOVES).flatMap(([from, moves]) =>
      moves.map((to) => `${from} ${to} ${needsNote(to)}`),
    );
    assert.deepEqual(rows.map((row) => Object.values(row).join(" ")).sort(), expected.sort());
  });

  it("trims text as JavaScript does", async () => {
    const rows =
      await world.query`SELECT point FROM generate_series(1, 65535) point WHERE point NOT BETWEEN 55296 AND 57343 AND trimmed(chr(point)) = ''`;
    const expected = [...Array(65536).keys()].filter((point) => !String.fromCharCode(point).trim());
    assert.deepEqual(
      rows.map(({ point }) => point),
      expected,
    );
  });

  it("reaches the citizen within 5 seconds, like any other change", async () => {
    const { town, citizen, run, staffId, report } = await cast();
    await run(MOVE, report.id, "acknowledged", staffId, null);
    await run(SAY, report.id, staffId, "staff", " A crew is on its way ");
    await run(MOVE, report.id, "resolved", staffId, "Filled today");

    const deadline = Date.now() + 5000;
    while ((await citizen.score()) < 60 && Date.now() < deadline) await sleep(50);
    const notices = await citizen.all("/me/notifications");
    assert.deepEqual(
      notices.map(({ kind, status }) => status ?? kind),
      ["resolved", "message", "acknowledged"],
    );
    const { status, messages, unreadMessages } = await citizen.get(`/reports/${report.id}`);
    assert.deepEqual(
      [status, messages[0].body, messages[0].authorName, unreadMessages, await citizen.score()],
      ["resolved", "A crew is on its way", town.name, 1, 60],
    );
  });

  it("is checked as the API checks", async () => {
    const { citizen, run, staffId, report } = await cast();
    const { id } = report;
    await assert.rejects(
      run(MOVE, id, "resolved", staffId, "Filled today"),
      /cannot move from submitted to resolved/,
    );
    await assert.rejects(run(MOVE, id, "submitted", staffId, null), /cannot move/);
    await assert.rejects(run(MOVE, id, "false", staffId, "\tfour\u00a0"), /note of 5 to 500/);
    await assert.rejects(run(MOVE, id, "false", staffId, "x".repeat(501)), /note_check/);
    await assert.rejects(run(MOVE, id, "acknowledged", citizen.id, null), /not staff/);
    await assert.rejects(run(MOVE, id, "acknowledged", null, null), /not staff/);
    await assert.rejects(run(SAY, id, staffId, "staff", "  "), /body_check/);
    await assert.rejects(
      run(SAY, id, citizen.id, "citizen", "I withdraw it"),
      /row-level security/,
    );
    await assert.rejects(run("UPDATE reports SET status = 'resolved'"), /permission denied/);
    await assert.rejects(
      world.query`UPDATE reports SET status = 'resolved'`,
      /only by a new row in status_events/,
    );

    const { status, statusEvents, messages } = await citizen.get(`/reports/${id}`);
    assert.deepEqual([status, statusEvents.length, messages], ["submitted", 1, []]);
  });

  it("neither reads nor writes another municipality's rows", async () => {
    const [own, other] = [await cast(), await cast()];
    await other.town.staff.say(other.report, "Private");
    await other.town.staff.ok("POST", "/staff/categories", { name: "Canal lock", icon: "fence" });

    assert.deepEqual(await own.run("SELECT id FROM reports"), [{ id: own.report.id }]);
    assert.deepEqual(await own.run("SELECT report_id AS id FROM status_events"), [
      { id: own.report.id },
    ]);
    assert.deepEqual(await own.run("SELECT id FROM users"), [{ id: own.staffId }]);
    assert.deepEqual(await own.run("SELECT * FROM messages"), []);
    assert.deepEqual(
      await own.run("SELECT * FROM categories WHERE municipality_id IS NOT NULL"),
      [],
    );
    await assert.rejects(
      own.run(MOVE, other.report.id, "acknowledged", other.staffId, null),
      /no such report/,
    );
    await assert.rejects(
      own.run(SAY, other.report.id, other.staffId, "staff", "Hello"),
      /no such report/,
    );
    await assert.rejects(
      own.run(MOVE, own.report.id, "acknowledged", other.staffId, null),
      /not staff/,
    );
  });

  it("can read no other table, and no e-mail address", async () => {
    const { run } = await cast();
    const readable = await run(`
      SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND has_any_column_privilege(format('%I.%I', schemaname, tablename), 'SELECT') ORDER BY 1`);
    assert.deepEqual(
      readable.map(({ tablename }) => tablename),
      ["categories", "messages", "reports", "spatial_ref_sys", "status_events", "users"],
    );
    await assert.rejects(run("SELECT auth_subject FROM users"), /permission denied/);
  });

  it("cannot execute any SECURITY DEFINER trigger function", async () => {
    const { run } = await cast();
    const executableFunctions = await run(`
      SELECT proname FROM pg_proc
      WHERE prosecdef AND prorettype = 'trigger'::regtype AND has_function_privilege(oid, 'EXECUTE')`);
    assert.deepEqual(executableFunctions, []);
  });

  async function assertGrantRejected(roleOptions) {
    const role = uniqueName();
    roles.push(role);
    await onServer(`CREATE ROLE ${role} ${roleOptions}`);
    const town = await world.town();
    await assert.rejects(grantCaseSystem(world.db, role, town.id), /beyond one municipality/);
  }

  for (const roleOptions of [
    "CREATEROLE",
    "REPLICATION",
    "IN ROLE CURRENT_USER",
    "IN ROLE pg_read_server_files",
  ]) {
    it(`is not granted to a role created with ${roleOptions}`, () =>
      assertGrantRejected(roleOptions));
  }

  it("is not granted to a member of another case system's role", async () => {
    const { role } = await cast();
    await assertGrantRejected(`IN ROLE "${role}"`);
  });

  it("loses everything when revoked, and is never granted to a role that could see more", async () => {
    const { town, role, run } = await cast();
    await revokeCaseSystem(world.db, role);
    await assert.rejects(run("SELECT id FROM reports"), /permission denied/);

    await onServer(`ALTER ROLE "${role}" BYPASSRLS`);
    await assert.rejects(grantCaseSystem(world.db, role, town.id), /beyond one municipality/);
    await assert.rejects(grantCaseSystem(world.db, "nobody_at_all", town.id), /no role/);
  });
});
