import assert from "node:assert/strict";
import { before, it } from "node:test";
import { GRAFFITI } from "../support/client";
import { idsOf, plantMove, plantReport } from "../support/planted-reports";

const HOUR = 3600;

export default function dashboard(world) {
  let town, waiting, working;

  async function history(submittedAt, hoursUntil, changes) {
    const report = await plantReport(world.store, town, { submittedAt, ...changes });
    for (const [status, hours] of Object.entries(hoursUntil)) {
      const at = new Date(Date.parse(submittedAt) + hours * HOUR * 1000).toISOString();
      await plantMove(world.store, report, town.staff, status, at);
    }
    return report;
  }

  async function figures(query = "", { staff } = town) {
    const { weeks, categories, oldestOpen, ...rest } = await staff.get(`/staff/dashboard?${query}`);
    return {
      ...rest,
      weeks: weeks.map(({ start, received, closed }) => [start, received, closed]),
      categories: categories.map(({ category, count }) => [category.name, count]),
      oldestOpen: idsOf(oldestOpen),
    };
  }

  before(async () => {
    town = await world.town();
    waiting = await history("2027-01-31T23:00:00.000Z", {}, { hiddenByCitizen: true });
    // Still Sunday in UTC, and already Monday where it was sent.
    await history(
      "2027-01-31T23:00:00.000Z",
      { acknowledged: 1, resolved: 480 },
      { timezone: "Asia/Tokyo" },
    );
    await history("2027-02-02T08:00:00.000Z", { acknowledged: 2, resolved: 20 });
    await history("2027-02-03T08:00:00.000Z", { false: 5 }, { categoryId: GRAFFITI });
    working = await history("2027-02-22T08:00:00.000Z", { acknowledged: 9 });
  });

  it("sums up all time, with quiet weeks in between", async () => {
    assert.deepEqual(await figures(), {
      counts: { submitted: 1, acknowledged: 1, resolved: 2, false: 1 },
      weeks: [
        ["2027-01-25", 1, 0],
        ["2027-02-01", 3, 2],
        ["2027-02-08", 0, 0],
        ["2027-02-15", 0, 1],
        ["2027-02-22", 1, 0],
      ],
      categories: [
        ["Pothole", 4],
        ["Graffiti", 1],
      ],
      medianSecondsToAcknowledge: 2 * HOUR,
      medianSecondsToResolve: 250 * HOUR,
      oldestOpen: [waiting.id, working.id],
    });
  });

  it("keeps to a period, with both ends included", async () => {
    assert.deepEqual(await figures("from=2027-02-02&to=2027-02-21"), {
      counts: { submitted: 0, acknowledged: 0, resolved: 1, false: 1 },
      weeks: [
        ["2027-02-01", 2, 2],
        ["2027-02-08", 0, 0],
        ["2027-02-15", 0, 1],
      ],
      categories: [
        ["Graffiti", 1],
        ["Pothole", 1],
      ],
      medianSecondsToAcknowledge: 2 * HOUR,
      medianSecondsToResolve: 20 * HOUR,
      oldestOpen: [waiting.id, working.id],
    });
  });

  it("shows a municipality without reports nothing of its neighbour's", async () => {
    assert.deepEqual(await figures("", await world.town()), {
      counts: { submitted: 0, acknowledged: 0, resolved: 0, false: 0 },
      weeks: [],
      categories: [],
      medianSecondsToAcknowledge: null,
      medianSecondsToResolve: null,
      oldestOpen: [],
    });
  });
}
