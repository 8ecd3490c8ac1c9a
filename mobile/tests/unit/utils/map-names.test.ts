import { offsetPoint } from "@townmend/core";
import fc from "fast-check";
import { placeNames } from "@/utils/map-names";
import { streetShape, townShape } from "@/utils/map-shapes";
import { viewportAt } from "@/utils/map-view";

// At this latitude and zoom, one pixel is about one metre.
const centre = { lat: 33, lng: 10 };
const view = viewportAt({ centre, zoom: 17 }, { width: 350, height: 220 });
const CENTRE_PX = { x: 175, y: 110 };
const GLYPH_PX = 6;

const measureText = (text) => text.length * GLYPH_PX;

/** Converts [east, north] in metres from the centre to a GeoJSON position. */
function toPosition([eastM, northM]) {
  const { lat, lng } = offsetPoint(centre, northM, eastM);
  return [lng, lat];
}

const createStreet = (name, ...vertices) =>
  streetShape({ name, line: { coordinates: [vertices.map(toPosition)] } });

function layOutLabels({ towns = [], streets = [], obstacles = [], interest }) {
  return placeNames({ towns, streets }, { view, measure: measureText, obstacles, interest });
}

function getGlyphCentres({ text, x, y, angle }) {
  return [...text].map((_, index) => {
    const offset = (index + 0.5) * GLYPH_PX - measureText(text) / 2;
    return { x: x + offset * Math.cos(angle), y: y + offset * Math.sin(angle) };
  });
}

it("aligns a label with its street, never upside down", () => {
  const labels = layOutLabels({ streets: [createStreet("Mill Lane", [900, 900], [-900, -900])] });
  expect(labels).toHaveLength(1);
  const [{ x, y, angle }] = labels;
  expect(angle).toBeCloseTo(-Math.PI / 4, 2);
  expect(x - CENTRE_PX.x).toBeCloseTo(CENTRE_PX.y - y, 0);
});

describe("with random streets", () => {
  const obstacle = { left: 150, top: 60, right: 200, bottom: 110 };
  const vertex = fc.tuple(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -200, max: 200 }));
  const network = fc.array(fc.array(vertex, { minLength: 2, maxLength: 4 }), { minLength: 15 });
  const layouts = fc.sample(network, { seed: 5, numRuns: 15 }).map((lines) => {
    const streets = lines.map((line, index) => createStreet(`Street ${index}`, ...line));
    return layOutLabels({ streets, obstacles: [obstacle] });
  });
  const allGlyphs = layouts.flat().flatMap(getGlyphCentres);

  it("keeps labels inside the viewport", () => {
    const margins = allGlyphs.flatMap(({ x, y }) => [x, y, view.width - x, view.height - y]);
    expect(Math.min(...margins)).toBeGreaterThan(GLYPH_PX);
  });

  it("keeps labels off obstacles", () => {
    const { left, top, right, bottom } = obstacle;
    const distances = allGlyphs.map(({ x, y }) =>
      Math.max(left - x, x - right, top - y, y - bottom),
    );
    expect(Math.min(...distances)).toBeGreaterThan(GLYPH_PX);
  });

  it("keeps labels apart", () => {
    for (const labels of layouts) {
      expect(labels.length).toBeGreaterThan(1);
      labels.forEach((label, index) => {
        const otherGlyphs = labels.slice(index + 1).flatMap(getGlyphCentres);
        const distances = getGlyphCentres(label).flatMap(({ x, y }) =>
          otherGlyphs.map((other) => Math.hypot(other.x - x, other.y - y)),
        );
        expect(Math.min(...distances)).toBeGreaterThan(2 * GLYPH_PX);
      });
    }
  });
});

describe("with space for one of two labels", () => {
  const streets = [
    createStreet("Longer Road", [-50, 10], [50, 10]),
    createStreet("Pin Street", [-40, 0], [40, 0]),
  ];

  it("labels the longer street", () => {
    expect(layOutLabels({ streets })).toMatchObject([{ text: "Longer Road" }]);
  });

  it("labels the street at the pin, if there is one", () => {
    expect(layOutLabels({ streets, interest: CENTRE_PX })).toMatchObject([{ text: "Pin Street" }]);
  });
});

it.each(["anticlockwise", "clockwise"])(
  "labels a town and its enclave on their own sides of the border, with %s rings",
  (winding) => {
    function createRing(westM, eastM) {
      // prettier-ignore
      const vertices = [[westM, -eastM], [eastM, -eastM], [eastM, eastM], [westM, eastM], [westM, -eastM]];
      return (winding === "clockwise" ? vertices.reverse() : vertices).map(toPosition);
    }
    const createTown = (name, rings) =>
      townShape({
        name,
        centre: offsetPoint(centre, 900, 900),
        boundary: { coordinates: [rings] },
      });
    const towns = [
      createTown("Outer", [createRing(-5000, 5000), createRing(0, 2000)]),
      createTown("Enclave", [createRing(0, 2000)]),
    ];

    const [outer, enclave] = layOutLabels({ towns });
    expect([outer.text, enclave.text]).toEqual(["Outer", "Enclave"]);
    expect(outer.x).toBeLessThan(CENTRE_PX.x - GLYPH_PX);
    expect(enclave.x).toBeGreaterThan(CENTRE_PX.x + GLYPH_PX);
  },
);
