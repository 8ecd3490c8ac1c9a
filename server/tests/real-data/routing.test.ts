import assert from "node:assert/strict";
import { join } from "node:path";
import { beforeEach, describe, it } from "node:test";
import { adminOn } from "../support/admin";
import { sharedWorld } from "../support/world";
import { DATA_DIR, readCsv } from "./folder";

const by = (name, code) => ["--name-property", name, ...(code ? ["--code-property", code] : [])];
const CENSUS = by("NAME", "GEOID");
const DUTCH = by("statnaam", "statcode");
const JAPANESE = by("N03_004", "N03_007");

/** Each file with its options and the number of municipalities in it. */
const FILES = [
  ["us-ma-boston-area", CENSUS, 4],
  ["us-mi-detroit-enclaves", CENSUS, 3],
  ["us-ak-kodiak", CENSUS, 1],
  ["nl-baarle-nassau", by("tags.name", "id"), 1],
  ["fr-ile-de-france-communes", by("nom", "code"), 1276],
  ["jp-kanagawa", JAPANESE, 58],
  ["fj-fiji-antimeridian", by("name"), 1],
  ["awkward/nl-gemeenten-2017-crs-28992", DUTCH, 388],
  ["awkward/nl-gemeenten-2025-projected-no-crs", [...DUTCH, "--srid", "28992"], 342],
  ["awkward/nl-gemeenten-2023-self-intersecting", DUTCH, 342],
  ["awkward/jp-okinawa-null-geometry", JAPANESE, 38],
  // Its routing points expect the features' shared id, as the file has no name.
  ["awkward/jp-shingu-many-features", ["--name", "30207"], 1],
  ["awkward/us-wi-milwaukee-3d", by("name"), 190],
  ["awkward/us-fl-keys-geometrycollection", by("name"), 2],
  ["awkward/us-ma-cambridge-no-name", ["--name", "Cambridge"], 1],
  ["awkward/us-ma-chelsea-bom", CENSUS, 1],
];

const POINTS = await readCsv("routing-points.csv");
const pathOf = (name) => `boundaries/${name}.geojson`;
const pointsOf = (name) => POINTS.filter(({ file }) => file === pathOf(name));
const importing = (name) => [
  "municipalities",
  "import",
  join(DATA_DIR, pathOf(name)),
  "--country",
  "ZZ",
  "--activate",
];

describe("real boundaries", () => {
  const world = sharedWorld();
  const stored = () => world.visitor.all("/municipalities");
  beforeEach(() => world.query`DELETE FROM municipalities`);

  it("has a file for each of the 2,730 points", () => {
    assert.equal(FILES.flatMap(([name]) => pointsOf(name)).length, 2730);
  });

  for (const [name, options, count] of FILES) {
    it(`imports ${name} and routes its ${pointsOf(name).length} points`, async () => {
      await adminOn(world.url).ok(...importing(name), ...options);
      assert.equal((await stored()).length, count);

      const citizen = await world.citizen();
      const misrouted = [];
      for (const point of pointsOf(name)) {
        const { municipality } = await citizen.get(
          `/geo/reverse?lat=${point.lat}&lng=${point.lng}`,
        );
        if ((municipality?.name ?? "") !== point.expected_name)
          misrouted.push({ ...point, municipality });
      }
      assert.deepEqual(misrouted, []);

      // Border points come in pairs, each at most 10 m from the line between them.
      const border = pointsOf(name).filter(({ kind }) => kind.endsWith("border"));
      for (const [index, { lat, lng, expected_name: here }] of border.entries()) {
        const across = border[index ^ 1].expected_name;
        if (!across || across === here) continue;
        const { neighbour } = await citizen.get(`/geo/reverse?lat=${lat}&lng=${lng}&accuracyM=0`);
        assert.notEqual(neighbour?.name ?? here, here, `${lat}, ${lng}`);
      }
    });
  }

  it("lists the features that it skips", async () => {
    const printed = await adminOn(world.url).ok(
      ...importing("awkward/jp-okinawa-null-geometry"),
      ...JAPANESE,
    );
    for (const name of ["座間味村", "粟国村", "渡名喜村"])
      assert.ok(printed.includes(`(${name}): no geometry`));
    assert.match(printed, /所属未定地.*no value for N03_007/);
  });

  it("refuses metres with no crs, and a name property that is not there", async () => {
    const { refused } = adminOn(world.url);
    await refused(/--srid/, ...importing("awkward/nl-gemeenten-2025-projected-no-crs"), ...DUTCH);
    await refused(
      /--name .*GlobalID/,
      ...importing("awkward/us-ma-cambridge-no-name"),
      ...by("NAME"),
    );
    assert.deepEqual(await stored(), []);
  });
});
