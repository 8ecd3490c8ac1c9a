import assert from "node:assert/strict";
import { before, it } from "node:test";
import { bboxAround, offsetPoint } from "@townmend/core";
import fc from "fast-check";
import { assertRefused } from "../support/client";
import { ring } from "../support/population";
import { islands, line, square } from "../support/shapes";

export default function places(world) {
  let citizen;
  before(async () => void (citizen = await world.citizen()));

  const add = (name, geometry, { code = name, countryCode = "ZZ", activate = true } = {}) =>
    world.importer.municipalities([{ code, name, geometry }], { countryCode, activate });
  const place = (query) => citizen.get(`/geo/reverse?${new URLSearchParams(query)}`);
  const routed = async (lng, lat) => (await place({ lng, lat })).municipality?.name;
  const neighbour = async (point, accuracyM) =>
    (await place({ ...point, accuracyM })).neighbour?.name;
  const names = async (path, limit) =>
    (await world.visitor.all(path, limit)).map(({ name }) => name);

  it("routes a point in a hole, an enclave or an island by the boundary that covers it", async () => {
    await add("Ring", {
      type: "MultiPolygon",
      coordinates: [[ring(0, 0, 0.5, 0.5), ring(0.1, 0.1, 0.4, 0.4)], [ring(0.7, 0, 0.8, 0.1)]],
    });
    await add("Enclave", square(0.2, 0.2, 0.3, 0.3));
    assert.equal(await routed(0.05, 0.05), "Ring");
    assert.equal(await routed(0.15, 0.15), undefined);
    assert.equal(await routed(0.25, 0.25), "Enclave");
    assert.equal(await routed(0.75, 0.05), "Ring");
    assert.equal(await routed(0.6, 0.05), undefined);
  });

  it("gives a shared edge to the lower country, then the lower code", async () => {
    await add("Third", square(1, 0, 1.125, 0.125), { countryCode: "ZZ", code: "2" });
    await add("Second", square(1.125, 0, 1.25, 0.125), { countryCode: "ZZ", code: "1" });
    await add("First", square(1.25, 0, 1.375, 0.125), { countryCode: "AA", code: "3" });
    assert.equal(await routed(1.125, 0.06), "Second");
    assert.equal(await routed(1.25, 0.06), "First");
  });

  it("routes to the smallest of any overlapping areas, whatever the import order", async () => {
    const step = fc.integer({ min: 0, max: 8 });
    const sizes = fc.shuffledSubarray([2, 3, 4, 5, 6, 7, 8], { minLength: 3 });
    let run = 0;
    const property = fc.asyncProperty(sizes, fc.gen(), async (sizes, draw) => {
      const [lng, lat] = [(x) => 20 + run + x / 100, (y) => y / 100];
      const boxes = sizes.map((size) => ({
        name: `${run}/${size}`,
        size,
        x: draw(() => step),
        y: draw(() => step),
      }));
      run++;
      for (const { name, size, x, y } of boxes)
        await add(name, square(lng(x), lat(y), lng(x + size), lat(y + size)));
      for (let probe = 0; probe < 10; probe++) {
        const [x, y] = [draw(() => step) + 2, draw(() => step) + 2];
        const [smallest] = boxes
          .filter(
            (box) => x >= box.x && x <= box.x + box.size && y >= box.y && y <= box.y + box.size,
          )
          .sort((a, b) => a.size - b.size);
        assert.equal(await routed(lng(x), lat(y)), smallest?.name);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 10 });
  });

  it("neither routes to, names nor lists an inactive municipality", async () => {
    await add("Joined", square(2, 0, 2.5, 0.5));
    await add("Not joined", square(2.1, 0.1, 2.2, 0.2), { activate: false });
    assert.equal(await routed(2.15, 0.15), "Joined");
    assert.equal(await neighbour({ lng: 2.1, lat: 0.15 }, 50), undefined);
    assert.deepEqual(await names("/municipalities?bbox=2,0,2.5,0.5"), ["Joined"]);
  });

  it("names the neighbour that a point within the accuracy would be routed to", async () => {
    await add("West", square(-9.8, 60.2, -9.7, 60.3));
    await add("County", square(-10, 60, -9, 61));
    await add("East", square(-9.7, 60.2, -9.5, 60.3));
    const from = (lng, eastM) => offsetPoint({ lng, lat: 60.25 }, 0, eastM);

    assert.equal(await neighbour(from(-9.75, 0), 1000), undefined);
    assert.equal(await neighbour(from(-9.7, -14), 0), "East");
    assert.equal(await neighbour(from(-9.7, -16), 5), undefined);
    assert.equal(await neighbour(from(-9.7, 60), 61), "West");
    assert.equal(await neighbour(from(-9.7, 60), 59), undefined);
    assert.equal(await neighbour(from(-9.8, 10), 8), "County");
    assert.equal(await neighbour(from(-9.8, -10), 8), "West");
    assert.equal(await neighbour(from(-10, -10), 8), "County");
    for (const accuracyM of [3000, 150_000, 1e300])
      assert.equal(await neighbour(from(-9.7, -900), accuracyM), "East");
    assert.equal((await place(from(-9.7, -1))).neighbour, null);
  });

  it("measures to a long edge as it routes by it: straight in degrees", async () => {
    await add("Prairie", square(-110, 49, -108, 50));
    const south = (metres) => offsetPoint({ lng: -109, lat: 49 }, -metres, 0);
    assert.equal(await neighbour(south(14), 0), "Prairie");
    assert.equal(await neighbour(south(16), 0), undefined);
  });

  it("works on both sides of 180°", async () => {
    await add("Split", islands([179.8, -17, 180, -16.9], [-180, -17, -179.9, -16.9]));
    await add("Beyond", square(-180, -18, -179.9, -17.9));
    await world.importer.addresses([
      { lng: -179.9999, lat: -17.95, label: "1 Date Line", city: null },
    ]);
    await world.importer.streets([
      { name: "Today Road", geometry: line([179.95, -16.95], [179.96, -16.95]) },
      { name: "Yesterday Road", geometry: line([-179.95, -16.95], [-179.96, -16.95]) },
    ]);

    for (const lng of [179.9, 180, -180, -179.95]) assert.equal(await routed(lng, -16.95), "Split");
    assert.equal(await routed(0, -16.95), undefined);
    const across = await place({ lng: 179.9999, lat: -17.95, accuracyM: 5 });
    assert.deepEqual([across.neighbour.name, across.address], ["Beyond", "Near 1 Date Line"]);

    assert.deepEqual(await names("/municipalities?bbox=179,-19,-179,-16"), ["Beyond", "Split"]);
    assert.deepEqual(await names("/municipalities?bbox=-10,-19,10,-16"), []);
    const [{ bbox }] = await world.visitor.all("/municipalities?q=split");
    assert.deepEqual(
      bbox.map((edge) => edge.toFixed(1)),
      ["179.8", "-17.0", "-179.9", "-16.9"],
    );
    const streets = await names("/geo/streets?bbox=179.9,-17,-179.9,-16.9");
    assert.deepEqual(streets.sort(), ["Today Road", "Yesterday Road"]);
  });

  it("names the nearest address within 100 m, else the nearest street within 50 m", async () => {
    await add("Northtown", square(30, 69.9, 30.2, 70.1));
    const from = (northM, eastM) => offsetPoint({ lng: 30.1, lat: 70 }, northM, eastM);
    // So far north, the address that is nearer in metres is the farther one in degrees.
    await world.importer.addresses([
      { ...from(60, 0), label: "2 North Lane", city: null },
      { ...from(0, 40), label: "1 East Lane", city: "Harbour" },
    ]);
    await world.importer.streets([
      { name: "Long Road", geometry: line([30.1, 69.99], [30.1, 70]) },
    ]);
    const described = async (point) => {
      const { address, locality } = await place(point);
      return [address, locality];
    };

    assert.deepEqual(await described(from(0, 0)), ["Near 1 East Lane", "Harbour"]);
    assert.deepEqual(await described(from(159, 0)), ["Near 2 North Lane", "Northtown"]);
    assert.deepEqual(await described(from(161, 0)), ["Unknown address", "Northtown"]);
    assert.deepEqual(await described(from(-500, 49)), ["Near Long Road", "Northtown"]);
    assert.deepEqual(await described(from(-500, 51)), ["Unknown address", "Northtown"]);
    assert.deepEqual(await described({ lng: 0, lat: 90 }), ["Unknown address", null]);
    assert.deepEqual(await names(`/geo/streets?bbox=${bboxAround(from(-500, 0), 100)}`), [
      "Long Road",
    ]);
    assert.deepEqual(await names(`/geo/streets?bbox=${bboxAround(from(500, 0), 100)}`), []);
  });

  it("searches names in any case, takes % and _ literally, and pages equal names", async () => {
    const all = ["Évry", "Évry", "Évry", "100% Town", "Under_score", "Underscore"];
    for (const [index, name] of all.entries()) {
      await add(name, square(5 + index, 5, 5.1 + index, 5.1), { code: `search ${index}` });
    }
    assert.deepEqual(await names("/municipalities?q=éVR", 2), ["Évry", "Évry", "Évry"]);
    assert.deepEqual(await names("/municipalities?q=%25"), ["100% Town"]);
    assert.deepEqual(await names("/municipalities?q=r_"), ["Under_score"]);
  });

  it("refuses a view of streets wider or higher than a degree", async () => {
    for (const bbox of ["-180,-90,180,90", "0,0,0.1,1.1", "179,0,-179,0.1"]) {
      assertRefused(
        await world.visitor.call("GET", `/geo/streets?bbox=${bbox}`),
        400,
        "invalid",
        /^bbox: .*1°/,
      );
    }
  });

  it("serves every street of a wide view, compressed", async () => {
    const streets = Array.from({ length: 6000 }, (_, index) => {
      const [lng, lat] = [-50 + (index % 100) / 250, -20 + Math.floor(index / 100) / 250];
      return { name: `Street ${index}`, geometry: line([lng, lat], [lng + 0.0001, lat]) };
    });
    await world.importer.streets(streets);
    const { body, headers } = await world.visitor.call(
      "GET",
      "/geo/streets?bbox=-50.1,-20.1,-49.4,-19.7",
    );
    assert.equal(body.items.length, 6000);
    assert.match(headers.get("content-encoding"), /^(gzip|br)$/);
  });
}
