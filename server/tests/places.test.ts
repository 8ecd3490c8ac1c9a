import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { sql } from "kysely";
import { polygon } from "./support/population";
import { line } from "./support/shapes";
import { sharedWorld } from "./support/world";

/** A ring about 0.1° in radius, with a fine ripple. */
function rippled(lng, lat, vertices) {
  return Array.from({ length: vertices + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % vertices)) / vertices;
    const radius = 0.1 + (index % 2) / 10_000;
    return [lng + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });
}

describe("places in PostGIS", () => {
  const world = sharedWorld();
  const add = (name, ...rings) =>
    world.importer.municipalities([{ code: name, name, geometry: polygon(...rings) }], {
      countryCode: "ZZ",
      activate: true,
    });

  it("takes a report while the addresses are locked or gone", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    await world.importer.addresses([
      { lat: town.lat, lng: town.lng, label: "1 Quay", city: "Port" },
    ]);
    const reported = () =>
      citizen.report(town).then(({ address, locality }) => [address, locality]);

    await world.db.transaction().execute(async (trx) => {
      await sql`LOCK TABLE addresses`.execute(trx);
      assert.deepEqual(await reported(), ["Unknown address", town.name]);
    });
    await world.query`ALTER TABLE addresses RENAME TO mislaid`;
    assert.deepEqual(await reported(), ["Unknown address", town.name]);
    await world.query`ALTER TABLE mislaid RENAME TO addresses`;
    assert.deepEqual(await reported(), ["Near 1 Quay", "Port"]);
  });

  it("leaves no gap along a slanted shared edge", async () => {
    await add("Larger", [
      [0, 0],
      [0.7, 0.3],
      [0, 0.5],
      [0, 0],
    ]);
    await add("Smaller", [
      [0, 0],
      [0.7, 0],
      [0.7, 0.3],
      [0, 0],
    ]);
    for (let share = 0; share <= 1; share += 0.013) {
      const { municipality } = await world.store.municipalities.surroundings({
        lng: 0.7 * share,
        lat: 0.3 * share,
      });
      assert.equal(municipality?.name, "Smaller");
    }
  });

  it("sends a detailed outline coarse for a wide view, and in part for a close one", async () => {
    await add("Rippled", rippled(20, 20, 20_000));
    await add("Across", rippled(180, 20, 20_000));
    const positions = async (query) =>
      (await world.visitor.all(`/municipalities?${query}`))[0].boundary.coordinates.flat(2);

    for (const query of [
      "q=rippled",
      "bbox=19,19,21,21",
      "bbox=179,19.99,-179,20.01",
      "bbox=-180,-90,180,90",
    ]) {
      const { length } = await positions(query);
      assert.ok(length >= 4 && length < 200, `${length} positions for ${query}`);
    }
    for (const [bbox, vertex] of [
      ["20.099,19.999,20.101,20.001", "20.1,20"],
      ["179.999,20.099,-179.999,20.101", "-179.999969,20.1001"],
    ]) {
      const close = await positions(`bbox=${bbox}`);
      assert.ok(close.length > 200 && close.length < 2000, `${close.length} positions for ${bbox}`);
      assert.ok(close.map(String).includes(vertex));
    }
  });

  it("joins a street's blocks, and gives all lines of a view or none", async () => {
    await world.importer.streets(
      [0, 1, 2].map((block) => ({
        name: "Quay",
        geometry: line([30 + block / 8, 1], [30 + (block + 1) / 8, 1]),
      })),
    );
    const view = [30, 0.9, 30.5, 1.1];
    assert.deepEqual(await world.store.municipalities.streets(view, 3), [
      {
        name: "Quay",
        line: {
          type: "MultiLineString",
          coordinates: [
            [
              [30, 1],
              [30.375, 1],
            ],
          ],
        },
      },
    ]);
    assert.equal(await world.store.municipalities.streets(view, 2), undefined);
  });
});
