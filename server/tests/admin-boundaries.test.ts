import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { sharedOperator } from "./support/operator";
import { polygon, ring } from "./support/population";
import { collection, feature, line, square } from "./support/shapes";
import { sharedWorld } from "./support/world";

const BY_NAME = ["--name-property", "name"];
const BY_CODE = [...BY_NAME, "--code-property", "code"];

describe("municipalities import", () => {
  const world = sharedWorld();
  const operator = sharedOperator(world);
  let files = 0;

  const command = async (content) => [
    "municipalities",
    "import",
    await operator.file(`${files++}.geojson`, content),
    "--country",
    "zz",
  ];
  const load = async (content, ...options) => operator.ok(...(await command(content)), ...options);
  const refused = async (message, content, ...options) =>
    operator.refused(message, ...(await command(content)), "--activate", ...options);

  it("updates known ones in place, with their state and reports", async () => {
    const town = (name, geometry) => feature({ name, code: 7 }, geometry);
    const other = feature({ name: "Other", code: 8 }, square(1.5, 0, 1.6, 0.1));
    assert.match(
      await load(town("Old", square(1, 0, 1.1, 0.1)), ...BY_CODE, "--activate"),
      /no staff/,
    );
    const citizen = await world.citizen();
    const { id, municipality } = await citizen.report({ lng: 1.05, lat: 0.05 });

    const corrected = collection(town("New", square(1.2, 0, 1.3, 0.1)), other);
    assert.match(await load(corrected, ...BY_CODE, "--dry-run"), /nothing saved: 1 new, 1 updated/);
    assert.equal(await operator.routed(1.05, 0.05), "Old");

    await load(corrected, ...BY_CODE);
    assert.match(
      await load(corrected, ...BY_CODE, "--activate"),
      /2 unchanged.\nKnown .* keep their state/,
    );
    const routes = await Promise.all([1.05, 1.25, 1.55].map((lng) => operator.routed(lng, 0.05)));
    assert.deepEqual(routes, [undefined, "New", undefined]);
    assert.deepEqual((await citizen.get(`/reports/${id}`)).municipality, {
      ...municipality,
      name: "New",
    });
  });

  it("joins features by code, and lists those it skips", async () => {
    const at = (lng, name, code) =>
      feature({ tags: { name }, code }, square(lng, 0, lng + 0.1, 0.1));
    const printed = await load(
      collection(
        at(2, " Twin ", "a"),
        at(2.2, "Twin", "a"),
        at(2.4, "Twin", "b"),
        at(2.6, "Codeless", null),
        at(2.8, "", "c"),
        feature({ tags: { name: "Nowhere" }, code: "d" }, null),
        feature({ tags: { name: "Flat" }, code: "e" }, square(2, 0, 2, 0.1)),
      ),
      ...["--name-property", "tags.name", "--code-property", "code", "--activate"],
    );
    assert.match(
      printed,
      /4 \(Codeless\): no value for code.*5 \(c\): no value for tags.name.*6 \(Nowhere\): no geometry.*Flat: .* no area.*2 new/s,
    );
    const [a, b, c] = await Promise.all([2.05, 2.25, 2.45].map((lng) => operator.place(lng, 0.05)));
    assert.equal(a.municipality.id, b.municipality.id);
    assert.notEqual(a.municipality.id, c.municipality.id);
  });

  it("imports only those asked for", async () => {
    const region = collection(
      ...["Alder", "Birch", "Cedar"].map((name, index) =>
        feature({ name }, square(3, index, 3.1, index + 0.1), `r${index}`),
      ),
    );
    await refused(/no boundary of “Elm”/, region, ...BY_NAME, "--only", "Birch", "Elm");
    await load(region, ...BY_NAME, "--activate", "--only", "alder", "r2");
    const routes = await Promise.all([0.05, 1.05, 2.05].map((lat) => operator.routed(3.05, lat)));
    assert.deepEqual(routes, ["Alder", undefined, "Cedar"]);
  });

  it("takes a bare collection with a BOM, heights, stray lines and broken rings", async () => {
    const bowTie = [
      [4, 0],
      [4.4, 0.4],
      [4.4, 0],
      [4, 0.4],
      [4, 0],
    ];
    const unclosed = ring(4.5, 0, 4.6, 0.1)
      .slice(1)
      .map((position) => [...position, 12]);
    const geometries = [
      polygon(bowTie, ring(4.02, 0.18, 4.06, 0.22)),
      polygon(unclosed),
      polygon([
        [4.7, 0],
        [4.8, 0],
      ]),
      line([4, 1], [5, 1]),
    ];
    await load(
      `\uFEFF${JSON.stringify({ type: "GeometryCollection", geometries })}`,
      "--name",
      "Odd",
      "--activate",
    );
    for (const inside of [
      [4.1, 0.2],
      [4.3, 0.2],
      [4.55, 0.05],
    ])
      assert.equal(await operator.routed(...inside), "Odd");
    for (const outside of [
      [4.04, 0.2],
      [4.2, 0.05],
      [4.5, 1],
    ])
      assert.equal(await operator.routed(...outside), undefined);
  });

  it("splits a ring that runs across 180°", async () => {
    const towns = [
      feature({ name: "Jumps" }, square(179.9, 1, -179.9, 1.1)),
      feature({ name: "Runs on" }, square(179.9, 2, 180.1, 2.1)),
    ];
    await load(collection(...towns), ...BY_NAME, "--activate");
    for (const lng of [179.95, -179.95]) {
      assert.equal(await operator.routed(lng, 1.05), "Jumps");
      assert.equal(await operator.routed(lng, 2.05), "Runs on");
    }
    assert.equal(await operator.routed(100, 1.05), undefined);
  });

  it("reprojects by the file's crs or --srid, and refuses metres without either", async () => {
    // The Dutch grid has its origin, 155000 463000, at a tower in Amersfoort.
    const metres = feature({ name: "Amersfoort" }, square(154_000, 462_000, 156_000, 464_000));
    const crs = { type: "name", properties: { name: "urn:ogc:def:crs:EPSG::28992" } };
    await refused(/154000, 462000.*--srid/, metres, ...BY_NAME);
    await refused(/knows no coordinate system 99/, metres, ...BY_NAME, "--srid", "99");
    await refused(/look like degrees/, { ...square(5, 52, 6, 53), crs }, "--name", "Amersfoort");
    await load({ ...metres, crs }, ...BY_NAME, "--activate");
    assert.equal(await operator.routed(5.3872, 52.1552), "Amersfoort");
    assert.match(await load(metres, ...BY_NAME, "--srid", "28992"), /1 unchanged/);
  });

  it("refuses latitude first, until told to swap", async () => {
    const swapped = square(35.4, 139.6, 35.5, 139.7);
    await refused(/swapped.*--swap-axes/, swapped, "--name", "横浜市");
    await load(swapped, "--name", "横浜市", "--swap-axes", "--activate");
    assert.equal(await operator.routed(139.65, 35.45), "横浜市");
  });

  it("lets no row number or common name take over a municipality elsewhere", async () => {
    const rowOne = (lng) => feature({}, square(lng, 0, lng + 0.1, 0.1), 1);
    await load(rowOne(6), "--name", "First", "--activate");
    await refused(/belongs to “First”.*--code/, rowOne(6.1), "--name", "Second");
    await refused(/belongs to “First”/, rowOne(60), "--name", "First");
    await load(rowOne(6.1), "--name", "Second", "--code", "2nd", "--activate");
    await load(rowOne(6), "--name", "Renamed");
    assert.deepEqual(
      [await operator.routed(6.05, 0.05), await operator.routed(6.15, 0.05)],
      ["Renamed", "Second"],
    );
  });

  it("rejects an enclosing boundary that has a known municipality's row number", async () => {
    await load(feature({}, square(20, 0, 20.1, 0.1), 20), "--name", "Town");
    await refused(
      /belongs to “Town”/,
      feature({}, square(19.5, -0.5, 20.5, 0.5), 20),
      "--name",
      "County",
    );
  });

  it("rejects a nearby, disjoint boundary that has a known municipality's name as its code", async () => {
    await load(square(22, 0, 22.1, 0.1), "--name", "Blandy");
    await refused(/belongs to “Blandy”/, square(22.4, 0, 22.5, 0.1), "--name", "Blandy");
  });

  for (const geometry of [{}, { type: "Polygon", coordinates: null }]) {
    it(`skips a feature whose geometry is ${JSON.stringify(geometry)}`, async () => {
      const file = collection(
        feature({ name: "Complete" }, square(24, 0, 24.1, 0.1)),
        feature({ name: "Empty" }, geometry),
      );
      assert.match(await load(file, ...BY_NAME), /Skipped feature 2/);
    });
  }

  it("names the cause of a refusal, and imports no part of the file", async () => {
    const good = feature({ name: "Good", tags: { ref: 1 } }, square(7, 0, 7.1, 0.1));
    await refused(/“NAME”.*--name-property.*name, tags.ref/, good, "--name-property", "NAME");
    await refused(/“code”.*--code-property.*name, tags.ref/, good, ...BY_CODE);
    await refused(/--name-property, or --name.*name, tags.ref/, good);
    await refused(/not valid JSON/, JSON.stringify(good).slice(0, -9), ...BY_NAME);
    await refused(/not valid GeoJSON at type/, { type: "Topology" }, ...BY_NAME);
    await refused(/no Polygon/, line([7, 0], [8, 0]), "--name", "Good");
    await refused(
      /features\[1\].geometry/,
      collection(good, feature({ name: "Bad" }, square(7, null, 8, 1))),
      ...BY_NAME,
    );
    await refused(
      /“Bad”/,
      collection(good, feature({ name: "Bad" }, square(7, 0, 8, 5000))),
      ...BY_NAME,
    );
    assert.equal(await operator.routed(7.05, 0.05), undefined);
  });
});
