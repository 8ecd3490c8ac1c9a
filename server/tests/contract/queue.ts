import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { offsetPoint } from "@townmend/core";
import fc from "fast-check";
import Papa from "papaparse";
import { assertRefused, GRAFFITI, POTHOLE } from "../support/client";
import { idsOf, plantReport, queryOf } from "../support/planted-reports";
import { anyFilter, passes, plantRandomReports } from "../support/random-reports";

export default function queue(world) {
  const plant = (town, changes) => plantReport(world.store, town, changes);
  const listed = async (town, filter, limit) =>
    idsOf(await town.staff.all(`/staff/reports?${queryOf(filter)}`, limit));

  async function exported(town, filter = {}) {
    const file = await town.staff.get(`/staff/reports.csv?${queryOf(filter)}`);
    return { file, rows: Papa.parse(String(file), { header: true, skipEmptyLines: true }).data };
  }

  it("gives each matching report once and in order, under any filters", async () => {
    const [town, neighbour] = [await world.town(), await world.town()];
    await plantRandomReports(world.store, neighbour, 10);
    const reports = await plantRandomReports(world.store, town, 120);
    const oldestFirst = reports.toSorted((a, b) => a.submittedAt.localeCompare(b.submittedAt));

    async function check(filter, sort, q) {
      const expected = oldestFirst.filter(
        (report) => passes(filter, report) && (!q || report.note?.toLowerCase().includes(q)),
      );
      if (sort === "newest") expected.reverse();
      assert.deepEqual(await listed(town, { ...filter, sort, q }, 9), idsOf(expected));
    }
    const sorts = fc.constantFrom(undefined, "newest");
    const texts = fc.constantFrom(undefined, undefined, "p hol", "sl");
    await fc.assert(fc.asyncProperty(anyFilter, sorts, texts, check), { seed: 2027, numRuns: 150 });
  });

  it("keeps its totals through moves, replies, corrections, handovers and deletions", async () => {
    const [town, neighbour, citizen] = [
      await world.town(),
      await world.town(),
      await world.citizen(),
    ];
    const reports = [];
    while (reports.length < 5) reports.push(await citizen.report(town));
    const [closed, corrected, handed, deleted] = reports;
    await town.staff.move(closed, "false");
    await citizen.say(closed, "But it is there");
    await town.staff.ok("PATCH", `/reports/${corrected.id}`, {
      categoryId: GRAFFITI,
      isPublic: false,
    });
    await town.staff.move(corrected, "acknowledged");
    await town.staff.ok("POST", `/reports/${handed.id}/handover`, {
      municipalityId: neighbour.id,
      note: "Your side",
    });
    await citizen.ok("DELETE", `/reports/${deleted.id}`);

    const page = await town.staff.get(`/staff/reports?status=resolved&category=${POTHOLE}`);
    assert.deepEqual(page, {
      items: [],
      nextCursor: null,
      counts: { submitted: 1, acknowledged: 1, resolved: 0, false: 1 },
      categoryCounts: { submitted: 1, acknowledged: 0, resolved: 0, false: 1 },
      awaitingReplyCount: 1,
    });
    assert.equal(
      (await town.staff.get(`/staff/reports?category=${GRAFFITI}`)).awaitingReplyCount,
      0,
    );
    assert.equal((await neighbour.staff.get("/staff/reports")).counts.submitted, 1);
    assert.deepEqual(await listed(town, { awaitingReply: true, category: POTHOLE }), [closed.id]);
    assert.deepEqual(await listed(town, { awaitingReply: false }), [corrected.id, reports[4].id]);
    const many = [GRAFFITI, ...Array.from({ length: 20 }, () => randomUUID())];
    assert.deepEqual(await listed(town, { category: many }), [corrected.id]);
  });

  it("searches address, note and reference, and takes the text literally", async () => {
    const [town, neighbour] = [await world.town(), await world.town()];
    const street = await plant(town, {
      address: "Near 4 Große Straße",
      note: "ΟΔΟΣΤΡΩΜΑ 道路の穴",
    });
    const signs = await plant(town, { note: "Gate 100% stuck_shut c:\\gate 'o'" });
    await plant(town, { note: "Gate 100x stuck-shut c:gate" });
    const { reference } = await town.staff.get(`/reports/${street.id}`);
    const spaced = `${reference.slice(0, 3)} ${reference.slice(3)}`;

    for (const q of [
      "grosse STRASSE",
      "οδοσ",
      "οδος",
      "道路",
      "道路の",
      reference,
      `#${reference}`,
      spaced,
    ]) {
      assert.deepEqual(await listed(town, { q }), [street.id], q);
      assert.deepEqual(await listed(neighbour, { q }), [], q);
    }
    for (const q of ["%", "100%", "_", "stuck_", "\\", ":\\gate", "'o'"]) {
      assert.deepEqual(await listed(town, { q }), [signs.id], q);
    }
    assert.deepEqual(await listed(town, { q: "9".repeat(30) }), []);
    assert.equal((await listed(town, { q: "  " })).length, 3);
  });

  it("names the filter that is wrong", async () => {
    const { staff } = await world.town();
    for (const bad of [
      "status=open",
      "cursor=abc",
      "limit=201",
      "q=a%00",
      "from=2027-02-30",
      "bbox=1,2,3",
    ]) {
      const field = new RegExp(`^${bad.split("=")[0]}`);
      assertRefused(await staff.call("GET", `/staff/reports?${bad}`), 400, "invalid", field);
    }
    assert.deepEqual(await staff.all("/staff/reports?from=0001-01-01&to=9999-12-31"), []);
  });

  it("shows the municipality's other open reports near by, nearest first", async () => {
    const [town, neighbour] = [await world.town(), await world.town()];
    const at = (north, east, changes) =>
      plant(town, { ...offsetPoint(town, north, east), ...changes });
    const [report, far, hidden] = [
      await at(0, 0),
      await at(0, -149),
      await at(20, 0, { hiddenByCitizen: true }),
    ];
    await at(110, 110);
    await at(5, 0, { municipalityId: neighbour.id });
    await town.staff.move(await at(1, 0), "false");
    const nearby = async () => idsOf(await town.staff.all(`/staff/reports/${report.id}/nearby`));
    assert.deepEqual(await nearby(), [hidden.id, far.id]);

    for (let metres = 30; metres < 50; metres++) await at(metres, 0);
    assert.equal((await nearby()).length, 20);
    assert.ok(!(await nearby()).includes(far.id));
  });

  it("exports every row, and finds the few matches far down a long queue", async () => {
    const town = await world.town();
    const reports = await world.store.transaction(async (records) => {
      const planted = [];
      for (let n = 1; n <= 1000; n++) {
        planted.push(
          await plantReport(records, town, n % 200 ? {} : { note: "Hydrant", lat: 1, lng: 1 }),
        );
      }
      return planted;
    });
    assert.deepEqual(idsOf((await exported(town)).rows), idsOf(reports));

    const few = idsOf(reports.filter(({ note }) => note));
    for (const filter of [{ q: "hydrant" }, { q: "hy" }, { bbox: [0, 0, 1, 1] }]) {
      assert.deepEqual(await listed(town, filter, 2), few);
      assert.deepEqual(idsOf((await exported(town, filter)).rows), few);
    }
    const { headers } = await town.staff.call("GET", "/staff/reports.csv");
    assert.equal(headers.get("transfer-encoding"), "chunked");
    assert.equal(headers.get("content-type"), "text/csv; charset=utf-8");
  });

  it("exports text as text in any script, numbers as numbers, and no e-mail address", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const formulas = ["=1+1", "+1", "-1", "@SUM(A1)", '=HYPERLINK("x",\n"y")'];
    const plain = ['Say "hi", then\nleave', "حفرة 道路 🕳️"];
    for (const note of [...formulas, ...plain]) {
      await plant(town, { note, address: note, userId: citizen.id, lat: -33.5, lng: -70.25 });
    }

    const { file, rows } = await exported(town);
    assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
    const expected = [...formulas.map((text) => `'${text}`), ...plain];
    assert.deepEqual(
      rows.map(({ note }) => note),
      expected,
    );
    assert.deepEqual(
      rows.map(({ address }) => address),
      expected,
    );
    assert.match(String(file), /,-33\.5,-70\.25,/);
    assert.ok(!file.includes(citizen.email) && !file.includes(town.staff.email));
    assert.match(
      String((await exported(town, { status: "false" })).file),
      /^\uFEFFid,reference,.*,note\r\n$/,
    );
  });
}
