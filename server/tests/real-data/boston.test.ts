import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import Papa from "papaparse";
import { queryOf } from "../support/planted-reports";
import { sharedWorld } from "../support/world";
import { BOSTON_REQUESTS, loadBostonRequests } from "./boston";
import { readCsv } from "./folder";

const dayOf = (text) => text.replace(/^(\d\d)\/(\d\d)\/(\d{4}).*/, "$3-$1-$2");

/** Within the file's dates, Boston's clocks changed once: back an hour on 1 November 2015. */
function secondsOf(text) {
  const isSummer = Date.parse(`${text} UTC`) < Date.parse("2015-11-01T02:00Z");
  return Date.parse(`${text} ${isSummer ? "EDT" : "EST"}`) / 1000;
}

function addDays(day, days) {
  return new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);
}

const mondayOf = (day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
const countOf = (values, value) => values.filter((other) => other === value).length;

function figuresFrom(requests, { from = "0", to = "9" }) {
  const within = (day) => day >= from && day <= to;
  const isClosed = ({ CASE_STATUS }) => CASE_STATUS === "Closed";
  const received = requests.filter(({ OPEN_DT }) => within(dayOf(OPEN_DT)));
  const spans = received
    .filter(isClosed)
    .map(({ OPEN_DT, CLOSED_DT }) => Math.max(0, secondsOf(CLOSED_DT) - secondsOf(OPEN_DT)))
    .sort((a, b) => a - b);
  const median =
    (spans[Math.floor((spans.length - 1) / 2)] + spans[Math.floor(spans.length / 2)]) / 2;

  const openings = received.map(({ OPEN_DT }) => mondayOf(dayOf(OPEN_DT)));
  const closings = requests
    .filter(isClosed)
    .map(({ CLOSED_DT }) => dayOf(CLOSED_DT))
    .filter(within)
    .map(mondayOf);
  const active = [...openings, ...closings].sort();
  const weeks = [];
  for (let start = active[0]; start <= active.at(-1); start = addDays(start, 7)) {
    weeks.push({ start, received: countOf(openings, start), closed: countOf(closings, start) });
  }

  const types = received.map(({ TYPE }) => TYPE);
  return {
    counts: {
      submitted: received.length - spans.length,
      acknowledged: 0,
      resolved: spans.length,
      false: 0,
    },
    weeks,
    categories: Object.fromEntries([...new Set(types)].map((type) => [type, countOf(types, type)])),
    medianSecondsToAcknowledge: median / 4,
    medianSecondsToResolve: median,
    oldestOpen: requests
      .filter((request) => !isClosed(request))
      .map(({ OPEN_DT }) => secondsOf(OPEN_DT))
      .sort((a, b) => a - b)
      .slice(0, 5),
  };
}

const requests = await readCsv(BOSTON_REQUESTS);

describe("Boston's requests as reports", () => {
  const world = sharedWorld();
  let staff;

  before(async () => {
    const town = await world.town("Boston");
    await loadBostonRequests(world.db, town.id);
    staff = town.staff;
  });

  for (const period of [{}, { from: "2015-06-10", to: "2015-07-09" }, { from: "2015-07-31" }]) {
    it(`give the dashboard the file's own figures for ${queryOf(period) || "all time"}`, async () => {
      const shown = await staff.get(`/staff/dashboard?${queryOf(period)}`);
      assert.deepEqual(
        {
          ...shown,
          categories: Object.fromEntries(
            shown.categories.map(({ category, count }) => [category.name, count]),
          ),
          oldestOpen: shown.oldestOpen.map(({ submittedAt }) => Date.parse(submittedAt) / 1000),
        },
        figuresFrom(requests, period),
      );
    });
  }

  it("are all in the queue and the export, and the last is found by its case number", async () => {
    const csv = Papa.parse(String(await staff.get("/staff/reports.csv")), {
      header: true,
      skipEmptyLines: true,
    });
    assert.equal(new Set(csv.data.map(({ id }) => id)).size, 5556);
    assert.equal((await staff.all("/staff/reports")).length, 5556);
    assert.equal(
      (await staff.all(`/staff/reports?q=${requests.at(-1).CASE_ENQUIRY_ID}`)).length,
      1,
    );
  });

  it("open as a list where hundreds lie on one point of the map", async () => {
    const bbox = "-71.059,42.359,-71.059,42.359";
    const count = requests.filter(
      ({ LATITUDE, LONGITUDE }) =>
        Math.round(LATITUDE * 1000) === 42359 && Math.round(LONGITUDE * 1000) === -71059,
    ).length;
    assert.ok(count >= 370);
    assert.deepEqual((await world.visitor.get(`/portal/cells?zoom=17&bbox=${bbox}`)).items, [
      { lat: 42.359, lng: -71.059, count },
    ]);
    assert.equal((await world.visitor.all(`/portal/reports?bbox=${bbox}`, 50)).length, count);
  });
});
