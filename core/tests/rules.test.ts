import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import * as core from "../src";

const SEEDED = { seed: 2027, numRuns: 500 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

it("levels up at each hundred points", () => {
  assert.deepEqual([0, 99, 100, 250].map(core.levelOf), [1, 1, 2, 3]);
  assert.deepEqual(core.levelProgress(130), { level: 2, fraction: 0.3, pointsToNext: 70 });
});

it("takes a false report's points and 25 more, down to 0", () => {
  assert.deepEqual(
    [100, 30, 0].map((score) => core.pointsApplied("false", 30, score)),
    [-55, -30, 0],
  );
});

it("counts code points after trimming", () => {
  assert.deepEqual([" a ", "🕳", "\u3000道路\n", "e\u0301"].map(core.textLength), [1, 1, 2, 2]);
});

it("gives names that differ by case or spaces one key", () => {
  assert.equal(core.nameKey("Straße  kaputt"), core.nameKey("STRASSE KAPUTT"));
  assert.notEqual(core.nameKey("Bench"), core.nameKey("Benches"));
});

it("dates an instant in its own time zone", () => {
  const instant = new Date("2027-01-01T03:00:00Z");
  assert.equal(core.calendarDay(instant, "America/New_York"), "2026-12-31");
  assert.equal(core.calendarDay(instant, "Pacific/Fiji"), "2027-01-01");
  assert.deepEqual(["Asia/Tokyo", "+01:00", "Nowhere"].map(core.isTimeZone), [true, false, false]);
});

it("rounds both sides of the equator to the same zero", () => {
  assert.deepEqual(core.publicPoint({ lat: -0.0004, lng: -71.10561 }), { lat: 0, lng: -71.106 });
});

it("measures across longitude 180", () => {
  assert.equal(
    Math.round(core.distanceM({ lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 })),
    22,
  );
});

it("draws a box that holds its circle, anywhere on earth", () => {
  const centres = fc.record({ lat: between(-85, 85), lng: between(-180, 180) });
  fc.assert(
    fc.property(centres, between(-100, 100), between(-100, 100), (centre, north, east) => {
      const point = core.offsetPoint(centre, north, east);
      assert.ok(core.bboxContains(core.bboxAround(centre, 150), point));
      assert.ok(Math.abs(core.distanceM(centre, point) - Math.hypot(north, east)) < 0.1);
    }),
    SEEDED,
  );
});

it("reads filters from a query string, and takes no empty value for 0", () => {
  assert.deepEqual(
    core.reportFilterSchema.parse({ status: "submitted, false,", bbox: "179,-17,-179,-16" }),
    {
      status: ["submitted", "false"],
      bbox: [179, -17, -179, -16],
    },
  );
  assert.equal(core.pointQuerySchema.safeParse({ lat: "", lng: "1" }).success, false);
  assert.equal(core.bboxQuerySchema.safeParse("1,2,3").success, false);
});
