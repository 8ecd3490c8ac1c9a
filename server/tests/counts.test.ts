import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { grantCaseSystem } from "../src/flow/case-systems";
import { onServer, uniqueName } from "./support/database";
import { plantMove, plantReport } from "./support/planted-reports";
import { population } from "./support/population";
import { openPostgres } from "./support/postgres-backend";
import { anyReport, CATEGORIES } from "./support/random-reports";

const TILE =
  "floor(lng_steps / 256.0)::int AS x, floor(lat_steps / 256.0)::int AS y, category.id AS category_id, status";
const MONTH = "to_char(submitted_on, 'YYYY-MM-01')::date AS month";
const IN_TILE = `1 AS count, lat_steps::float8 AS lat_steps_sum, lng_steps::float8 AS lng_steps_sum
  FROM reports, unnest(ARRAY[category_id, '00000000-0000-0000-0000-000000000000']) category (id)
  WHERE is_public`;
const TILE_SUMS = ["count", "lat_steps_sum", "lng_steps_sum"];

/** For each view: its key, its figures, and the same from the reports themselves. */
const VIEWS = {
  queue_counts: [
    "municipality_id, category_id, status, awaiting_reply",
    ["count"],
    "*, 1 AS count FROM reports",
  ],
  tile_counts: ["x, y, category_id, status", TILE_SUMS, `${TILE}, ${IN_TILE}`],
  monthly_tile_counts: [
    "month, x, y, category_id, status",
    TILE_SUMS,
    `${MONTH}, ${TILE}, ${IN_TILE}`,
  ],
};

const NEXT = { submitted: ["acknowledged", "false"], acknowledged: ["resolved", "false"] };

// No server runs here, so counts are folded only where a test says so.
describe("the kept counts", () => {
  const role = uniqueName();
  let backend, store, towns;

  before(async () => {
    backend = await openPostgres();
    store = backend.store;
    const { town } = population(backend);
    towns = [await town(), await town()];
    await onServer(`CREATE ROLE ${role}`);
  });
  after(() => backend.close().then(() => onServer(`DROP ROLE ${role}`)));

  async function assertEqualToRecount() {
    for (const [view, [key, figures, recount]] of Object.entries(VIEWS)) {
      const { rows } = await sql
        .raw(
          `
        SELECT ${key} FROM (
          SELECT ${key}, ${figures} FROM ${view} UNION ALL
          SELECT ${key}, ${figures.map((figure) => `-${figure}`)} FROM (SELECT ${recount}) recount
        ) difference GROUP BY ${key} HAVING ${figures.map((figure) => `sum(${figure}) <> 0`).join(" OR ")}`,
        )
        .execute(backend.db);
      assert.deepEqual(rows, [], view);
    }
  }

  const CHANGES = {
    async move(report, pick) {
      const { status, municipalityId } = (await store.reports.lock(report.id)) ?? {};
      const town = towns.find(({ id }) => id === municipalityId);
      if (NEXT[status]) await plantMove(store, report, town.staff, NEXT[status][pick % 2]);
    },
    handOver: ({ id }, pick) => store.reports.update(id, { municipalityId: towns[pick % 2].id }),
    correct: ({ id }, pick) => store.reports.update(id, { categoryId: CATEGORIES[pick % 3] }),
    hide: ({ id }, pick) => store.reports.update(id, { hiddenByStaff: pick % 2 === 0 }),
    withdraw: ({ id }, pick) => store.reports.update(id, { hiddenByCitizen: pick % 2 === 0 }),
    reply: ({ id }, pick) => store.reports.update(id, { awaitingReply: pick % 2 === 0 }),
    remove: ({ id }, pick) => pick % 3 === 0 && store.reports.remove(id),
    foldSome: (_, pick) => backend.query`SELECT fold_counts(${pick})`,
    foldAll: () => store.reports.foldCounts(),
  };
  const anyHistory = fc.tuple(
    anyReport,
    fc.array(fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat(5)), { minLength: 6 }),
  );

  async function live([changes, steps]) {
    const report = await plantReport(store, towns[0], changes);
    for (const [change, pick] of steps) await CHANGES[change](report, pick);
    await assertEqualToRecount();
  }

  it("equal a recount after random histories, folded, half folded or not", async () => {
    await fc.assert(fc.asyncProperty(anyHistory, live), { seed: 2027, numRuns: 60 });
  });

  it("stay exact, without a deadlock, while 16 write and fold at once", async () => {
    const writers = Array.from({ length: 16 }, async (_, seed) => {
      for (const [changes, steps] of fc.sample(anyHistory, { seed, numRuns: 8 })) {
        await live([{ ...changes, lat: seed / 1000, lng: 0 }, steps]);
      }
    });
    await Promise.all(writers);
    await store.reports.foldCounts();
    assert.deepEqual(await backend.query`SELECT * FROM count_changes`, []);
    await assertEqualToRecount();
  });

  it("follow a case system's SQL, and are closed to it", async () => {
    const [town] = towns;
    const { id } = await plantReport(store, town);
    await store.reports.update(id, { awaitingReply: true });
    await grantCaseSystem(backend.db, role, town.id);
    const asCaseSystem = (statement) =>
      backend.db.transaction().execute(async (trx) => {
        await sql.raw(`SET LOCAL ROLE ${role}`).execute(trx);
        await statement.execute(trx);
      });

    await asCaseSystem(
      sql`INSERT INTO status_events (report_id, to_status, by_user_id) VALUES (${id}, 'acknowledged', ${town.staff.id})`,
    );
    await asCaseSystem(
      sql`INSERT INTO messages (report_id, author_id, author_role, body) VALUES (${id}, ${town.staff.id}, 'staff', 'Soon')`,
    );
    await assertEqualToRecount();

    const tables = Object.keys(VIEWS).flatMap((view) => [view, `folded_${view}`]);
    for (const source of [...tables, "count_changes", "fold_counts(1)"]) {
      await assert.rejects(asCaseSystem(sql.raw(`SELECT * FROM ${source}`)), /permission denied/);
    }
  });
});
