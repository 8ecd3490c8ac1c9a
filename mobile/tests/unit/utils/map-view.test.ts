import { bboxAround, bboxContains, bboxSchema } from "@townmend/core";
import fc from "fast-check";
import { cameraFor, enclosingBbox, pixelIn, snappedBbox, viewportAt } from "@/utils/map-view";

const SCREEN_SIZE = { width: 390, height: 700 };

const generateDecimal = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const lng = fc.oneof(
  generateDecimal(-180, 180),
  generateDecimal(179, 180),
  fc.constantFrom(-180, 180),
);
const point = fc.record({ lat: generateDecimal(-80, 80), lng });
const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 5 });

test("snappedBbox is valid for the API and contains the viewport", () => {
  assertProperty(point, generateDecimal(1, 19), (centre, zoom) => {
    const view = viewportAt({ centre, zoom }, SCREEN_SIZE);
    const snapped = bboxSchema.parse(snappedBbox(view));
    const [west, south, east, north] = bboxSchema.parse(view.bbox);
    for (const sample of [centre, { lat: south, lng: west }, { lat: north, lng: east }])
      expect(bboxContains(snapped, sample)).toBe(true);
  });
});

test("snappedBbox is unchanged by a small pan", () => {
  const getBboxAt = (lng) =>
    snappedBbox(viewportAt({ centre: { lat: 52.29, lng }, zoom: 15 }, SCREEN_SIZE));
  expect(getBboxAt(-3.7)).toEqual(getBboxAt(-3.7005));
  expect(getBboxAt(-3.7)).not.toEqual(getBboxAt(-3.68));
});

test("cameraFor fits a bbox into the viewport, also across longitude 180", () => {
  assertProperty(point, fc.integer({ min: 0, max: 50_000 }), (centre, radiusM) => {
    const bbox = bboxAround(centre, radiusM);
    const view = viewportAt(cameraFor({ bbox }, SCREEN_SIZE, 100), SCREEN_SIZE);
    const topLeft = pixelIn(view, { lat: bbox[3], lng: bbox[0] });
    const bottomRight = pixelIn(view, { lat: bbox[1], lng: bbox[2] });
    expect(Math.min(topLeft.x, SCREEN_SIZE.width - bottomRight.x)).toBeGreaterThan(0);
    expect(Math.min(topLeft.y, SCREEN_SIZE.height - bottomRight.y)).toBeGreaterThan(100);
    expect(view.zoom === 17 || bottomRight.x - topLeft.x > SCREEN_SIZE.width / 3).toBe(true);
  });
});

// prettier-ignore
test.each([
  ["no boxes", [], undefined],
  ["disjoint boxes", [[4, 50, 5, 51], [-72, 42, -71, 43]], [-72, 42, 5, 51]],
  ["nested boxes", [[0, 0, 10, 10], [2, 2, 3, 3]], [0, 0, 10, 10]],
  ["boxes on both sides of 180", [[178, -18, 179, -17], [-172, -14, -171, -13]], [178, -18, -171, -13]],
  ["a box across 180", [[179, 0, -179, 1]], [179, 0, -179, 1]],
  ["the whole world", [[-180, 0, 180, 1]], [-180, 0, 180, 1]],
])("enclosingBbox of %s", (_, boxes, expected) => {
  expect(enclosingBbox(boxes)).toEqual(expected);
});
