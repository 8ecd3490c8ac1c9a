import { DAY_MS, OTHER_CATEGORY_ID, STATUSES } from "@townmend/core";
import fc from "fast-check";
import { GRAFFITI, POTHOLE } from "./client";
import { plantMove, plantReport } from "./planted-reports";

export const CATEGORIES = [POTHOLE, GRAFFITI, OTHER_CATEGORY_ID];

const WAYS = [[], ["acknowledged"], ["acknowledged", "resolved"], ["false"]];

// Close to where mistakes hide: zero, longitude 180, and the edges of tiles, 0.256° apart.
const near = (limit, ...spots) =>
  fc
    .tuple(fc.constantFrom(...spots), fc.integer({ min: -25, max: 25 }))
    .map(([spot, off]) => Math.max(-limit, Math.min(limit, +(spot + off / 10_000).toFixed(4))));
const lat = near(90, -33.9, -0.256, 0, 0.256, 1.024, 52.1);
const lng = near(180, -180, -71.1, -0.512, 0, 0.256, 2.048, 180);

const day = fc
  .tuple(fc.integer({ min: 10, max: 15 }), fc.constantFrom(-1, 0, 1, 2, 15))
  .map(([month, date]) => new Date(Date.UTC(2026, month, date)).toISOString().slice(0, 10));

export const anyReport = fc.record({
  lat,
  lng,
  categoryId: fc.constantFrom(...CATEGORIES),
  timezone: fc.constantFrom("UTC", "Pacific/Kiritimati", "Pacific/Pago_Pago"),
  submittedAt: fc
    .tuple(day, fc.nat(23))
    .map(([date, hour]) => new Date(Date.parse(date) + (hour * DAY_MS) / 24).toISOString()),
  hiddenByCitizen: fc.nat(5).map((draw) => draw === 3),
  note: fc.constantFrom(null, "Deep hole", "Loose slab"),
});

export const anyFilter = fc.record(
  {
    bbox: fc
      .tuple(lng, lat, lng, lat)
      .map(([west, a, east, b]) => [west, Math.min(a, b), east, Math.max(a, b)]),
    status: fc.subarray([...STATUSES], { minLength: 1 }),
    category: fc.subarray(CATEGORIES, { minLength: 1 }),
    from: day,
    to: day,
  },
  { requiredKeys: [] },
);

export async function plantRandomReports(store, town, count) {
  const reports = [];
  for (const [index, changes] of fc.sample(anyReport, { seed: 2027, numRuns: count }).entries()) {
    const report = await plantReport(store, town, changes);
    const way = WAYS[index % WAYS.length];
    for (const status of way) await plantMove(store, report, town.staff, status);
    reports.push({ ...report, status: way.at(-1) ?? "submitted" });
  }
  return reports;
}

/** The filters' meaning, written apart from the product. */
export function passes({ bbox = [-180, -90, 180, 90], status, category, from, to }, report) {
  const [west, south, east, north] = bbox;
  const [eastOf, westOf] = [report.lng >= west, report.lng <= east];
  return (
    (west <= east ? eastOf && westOf : eastOf || westOf) &&
    report.lat >= south &&
    report.lat <= north &&
    (!status || status.includes(report.status)) &&
    (!category || category.includes(report.categoryId)) &&
    (!from || report.submittedOn >= from) &&
    (!to || report.submittedOn <= to)
  );
}
