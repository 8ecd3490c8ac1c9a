import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, it } from "node:test";
import { distanceM, offsetPoint } from "@townmend/core";
import { adminOn } from "../support/admin";
import { sharedWorld } from "../support/world";
import { DATA_DIR, readCsv } from "./folder";

const KODIAK = "addresses/us-ak-kodiak-island-borough.csv";
const CAMBRIDGE = "streets/us-ma-cambridge-centerlines.geojson";

const everyTenth = (rows) => rows.filter((_, index) => index % 10 === 0);

describe("real addresses and streets", () => {
  const world = sharedWorld();
  const admin = (...args) => adminOn(world.url, DATA_DIR).ok(...args);
  const addressAt = async (citizen, { lat, lng }) =>
    (await citizen.get(`/geo/reverse?lat=${lat}&lng=${lng}`)).address;

  it("names the nearest Kodiak address within 100 m, also after a second import", async () => {
    await admin("addresses", "import", KODIAK);
    await admin("addresses", "import", KODIAK);
    const houses = (await readCsv(KODIAK))
      .filter(({ STREET }) => STREET.trim())
      .map(({ LAT, LON, NUMBER, STREET }) => ({
        lat: +LAT,
        lng: +LON,
        label: `Near ${NUMBER} ${STREET}`.replace(/ +/g, " ").trim(),
      }));
    assert.deepEqual(await world.query`SELECT count(*) FROM addresses`, [{ count: houses.length }]);

    const citizen = await world.citizen();
    for (const [index, house] of everyTenth(houses).entries()) {
      const point = offsetPoint(house, (index % 7) * 20, (index % 5) * -20);
      const least = Math.min(...houses.map((other) => distanceM(point, other)));
      const nearest = houses
        .filter((other) => distanceM(point, other) < least + 0.001)
        .map(({ label }) => label);
      const expected = [
        ...(least < 100.001 ? nearest : []),
        ...(least > 99.999 ? ["Unknown address"] : []),
      ];
      const address = await addressAt(citizen, point);
      assert.ok(expected.includes(address), `${address} is not among ${expected}`);
    }
  });

  it("names the Cambridge street under a point, and serves all of them in one view", async () => {
    await admin("streets", "import", CAMBRIDGE, "--name-property", "Street");
    await admin("streets", "import", CAMBRIDGE, "--name-property", "Street");
    const { features } = JSON.parse(await readFile(join(DATA_DIR, CAMBRIDGE), "utf8"));
    const streets = features
      .map(({ properties, geometry }) => ({ name: properties.Street?.trim(), geometry }))
      .filter(({ name }) => name);
    assert.deepEqual(await world.query`SELECT count(*) FROM streets`, [{ count: streets.length }]);

    const citizen = await world.citizen();
    for (const { name, geometry } of everyTenth(
      streets.filter(({ geometry }) => geometry.type === "LineString"),
    )) {
      const [from, to] = geometry.coordinates;
      const halfway = { lng: (from[0] + to[0]) / 2, lat: (from[1] + to[1]) / 2 };
      assert.equal(await addressAt(citizen, halfway), `Near ${name}`);
    }

    const { items } = await world.visitor.get("/geo/streets?bbox=-71.33,42.28,-70.89,42.47");
    const names = (rows) => new Set(rows.map(({ name }) => name));
    assert.deepEqual(names(items), names(streets));
  });
});
