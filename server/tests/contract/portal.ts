import assert from "node:assert/strict";
import { it } from "node:test";
import { DAY_MS, MINUTE_MS, offsetPoint } from "@townmend/core";
import fc from "fast-check";
import { assertRefused, GRAFFITI, POTHOLE } from "../support/client";
import { idsOf, plantReport, queryOf } from "../support/planted-reports";
import { anyFilter, passes, plantRandomReports } from "../support/random-reports";

const rounded = (degrees) => Math.round(degrees * 1000) / 1000 + 0;
const total = (cells) => cells.reduce((sum, { count }) => sum + count, 0);

export default function portal(world) {
  const listed = (filter, limit) => world.visitor.all(`/portal/reports?${queryOf(filter)}`, limit);
  const cellsOf = async (filter) =>
    (await world.visitor.get(`/portal/cells?${queryOf(filter)}`)).items;

  // First, while it knows of every report in the world.
  it("lists and counts the same reports, by their rounded points, under any filters", async () => {
    const shown = (await plantRandomReports(world.store, await world.town(), 200))
      .filter(({ hiddenByCitizen }) => !hiddenByCitizen)
      .map((report) => ({ ...report, lat: rounded(report.lat), lng: rounded(report.lng) }));
    const rank = ({ submittedOn, submittedAt, id }) => submittedOn + submittedAt + id;
    shown.sort((a, b) => (rank(a) < rank(b) ? 1 : -1));
    const points = (rows) =>
      rows.flatMap(({ lat, lng, count = 1 }) => Array(count).fill(`${lat} ${lng}`)).sort();

    async function check(filter, zoom) {
      const expected = shown.filter((report) => passes(filter, report));
      assert.deepEqual(idsOf(await listed(filter, 15)), idsOf(expected));
      assert.deepEqual(points(await cellsOf({ ...filter, zoom: 15 })), points(expected));

      const cells = await cellsOf({ ...filter, zoom });
      assert.equal(total(cells), expected.length);
      for (const axis of ["lat", "lng"]) {
        const sum = (rows) => rows.reduce((all, row) => all + row[axis] * (row.count ?? 1), 0);
        assert.ok(Math.abs(sum(cells) - sum(expected)) <= 0.000501 * expected.length);
      }
    }
    const zooms = fc.constantFrom(0, 2.5, 6, 8, 9, 14.9);
    const examples = [[{ from: "0001-01-01", to: "9999-12-31" }, 3]];
    await fc.assert(fc.asyncProperty(anyFilter, zooms, check), {
      seed: 2027,
      numRuns: 200,
      examples,
    });
  });

  it("counts no report for the nil UUID as a category", async () => {
    const town = await world.town();
    await plantReport(world.store, town);
    const category = "00000000-0000-0000-0000-000000000000";
    assert.deepEqual(await cellsOf({ category, zoom: 2 }), []);
  });

  it("lists the reports of a small box behind many newer ones outside it", async () => {
    const town = await world.town();
    const inside = await plantReport(world.store, town, {
      submittedAt: "2027-01-01T12:00:00.000Z",
    });
    for (let index = 0; index < 130; index++) {
      await plantReport(world.store, town, { lat: town.lat + 0.01 });
    }
    const bbox = [town.lng - 0.002, town.lat - 0.002, town.lng + 0.002, town.lat + 0.002];
    assert.deepEqual(idsOf(await listed({ bbox }, 1)), [inside.id]);
  });

  it("tells the public fields and nothing else, in every reply and cursor", async () => {
    const [town, citizen, other] = [
      await world.town(),
      await world.citizen(),
      await world.citizen(),
    ];
    await citizen.report(town);
    const point = { lat: town.lat + 0.00234, lng: town.lng + 0.00271 };
    const { id, photoKey } = await citizen.report(point, {
      note: "By my door",
      timezone: "Pacific/Kiritimati",
    });
    const expected = {
      id,
      photoKey,
      category: { id: POTHOLE, name: "Pothole", icon: "remove-road" },
      status: "submitted",
      municipality: { id: town.id, name: town.name },
      date: "2027-03-11",
      lat: rounded(town.lat + 0.002),
      lng: rounded(town.lng + 0.003),
    };

    const { nextCursor, ...page } = await world.visitor.get(
      `/portal/reports?limit=1&bbox=${town.bbox}`,
    );
    assert.deepEqual(page, { items: [expected] });
    assert.deepEqual(JSON.parse(Buffer.from(nextCursor, "base64url")), [expected.date, id]);
    assert.deepEqual(await world.visitor.get(`/portal/reports/${id}`), expected);
    assert.deepEqual(
      await other.get(`/reports/nearby?${queryOf({ ...point, categoryId: POTHOLE })}`),
      { possibleDuplicate: false, items: [expected] },
    );
    assert.deepEqual(
      await world.visitor.get(`/portal/cells?zoom=3&from=2027-03-11&bbox=${town.bbox}`),
      {
        items: [{ lat: expected.lat, lng: expected.lng, count: 1 }],
      },
    );
  });

  it("lets no box or circle, however small, tell apart two points that round alike", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    await plantReport(world.store, town, { lat: 20.12251, lng: 30.45649 });
    await plantReport(world.store, town, { lat: 20.12349, lng: 30.45551 });
    const span = (centre) =>
      fc
        .array(fc.integer({ min: -70, max: 70 }), { minLength: 2, maxLength: 2 })
        .map((ends) => ends.map((off) => +(centre + off / 100_000).toFixed(5)).sort());

    async function check([west, east], [south, north], metres) {
      const bbox = [west, south, east, north];
      const expected = passes({ bbox }, { lat: 20.123, lng: 30.456 }) ? 2 : 0;
      assert.equal((await listed({ bbox })).length, expected);
      assert.deepEqual(
        await cellsOf({ bbox, zoom: 24 }),
        expected ? [{ lat: 20.123, lng: 30.456, count: 2 }] : [],
      );
      const from = offsetPoint({ lat: 20.123, lng: 30.456 }, metres + 0.5, 0);
      const { items } = await citizen.get(
        `/reports/nearby?${queryOf({ ...from, categoryId: POTHOLE })}`,
      );
      assert.equal(items.length, metres < 150 ? 2 : 0);
    }
    await fc.assert(
      fc.asyncProperty(span(30.456), span(20.123), fc.integer({ min: 90, max: 210 }), check),
      {
        seed: 2027,
        numRuns: 60,
        examples: [[[30.456, 30.456], [20.123, 20.123], 149]],
      },
    );
  });

  it("drops a hidden or deleted report at once, and pages on from one that is gone", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const reports = [];
    while (reports.length < 4) {
      world.advance(MINUTE_MS);
      reports.unshift(await citizen.report(town));
    }
    const [deleted, hidden, ...rest] = reports;
    const { bbox } = town;
    const { nextCursor: cursor } = await world.visitor.get(`/portal/reports?limit=1&bbox=${bbox}`);
    await citizen.ok("DELETE", `/reports/${deleted.id}`);
    await town.staff.ok("PATCH", `/reports/${hidden.id}`, { isPublic: false });

    assert.deepEqual(idsOf(await listed({ bbox, cursor })), idsOf(rest));
    assert.equal(total(await cellsOf({ bbox, zoom: 5 })), 2);
    for (const { id } of [deleted, hidden]) {
      assertRefused(await world.visitor.call("GET", `/portal/reports/${id}`), 404, "not_found");
    }
  });

  it("keeps 1,000 points apart, and makes the cells coarser for more", async () => {
    const town = await world.town();
    const plant = (store, n) =>
      plantReport(store, town, {
        lat: -60 + (n % 40) / 1000,
        lng: 100 + Math.floor(n / 40) / 1000,
        submittedAt: new Date(n * DAY_MS).toISOString(),
      });
    await world.store.transaction(async (records) => {
      for (let n = 0; n < 1000; n++) await plant(records, n);
    });
    const view = { bbox: [90, -70, 110, -50], zoom: 16 };
    assert.equal((await cellsOf(view)).length, 1000);
    assert.equal((await cellsOf({ ...view, zoom: 12 })).length, 6);

    await plant(world.store, 1000);
    const cells = await cellsOf(view);
    assert.deepEqual([cells.length, total(cells)], [260, 1001]);
    const oldest = await listed({ bbox: [100, -60, 100, -59.998] }, 1);
    assert.deepEqual(
      oldest.map(({ date }) => date),
      ["1970-01-03", "1970-01-02", "1970-01-01"],
    );
  });

  it("warns of one's own duplicate, and shows other people's open public reports", async () => {
    const [town, citizen, other] = [
      await world.town(),
      await world.citizen(),
      await world.citizen(),
    ];
    const look = (point, categoryId = POTHOLE) =>
      citizen.get(`/reports/nearby?${queryOf({ lat: point.lat, lng: point.lng, categoryId })}`);
    await citizen.report(town);
    const [further, nearest] = [
      await other.report(offsetPoint(town, 110, 0)),
      await other.report(town),
    ];
    await other.report(town, { isPublic: false });
    await other.report(town, { categoryId: GRAFFITI });
    await other.report(offsetPoint(town, 220, 0));
    await town.staff.move(await other.report(town), "false");

    const { possibleDuplicate, items } = await look(town);
    assert.deepEqual([possibleDuplicate, idsOf(items)], [true, [nearest.id, further.id]]);
    assert.equal((await look(offsetPoint(town, 31, 0))).possibleDuplicate, false);
    assert.equal((await look(town, GRAFFITI)).possibleDuplicate, false);
    world.advance(DAY_MS + 1);
    assert.equal((await look(town)).possibleDuplicate, false);
  });
}
