import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { sharedOperator } from "./support/operator";
import { collection, feature, line, square } from "./support/shapes";
import { sharedWorld } from "./support/world";

const csv = (...rows) => ["LON,LAT,NUMBER,STREET,CITY", ...rows].join("\n");

describe("addresses import", () => {
  const world = sharedWorld();
  const operator = sharedOperator(world);
  beforeEach(() => world.query`TRUNCATE addresses`);

  const load = async (content, name = "addresses.csv") =>
    operator.ok("addresses", "import", await operator.file(name, content));
  const refused = async (message, content) =>
    operator.refused(message, "addresses", "import", await operator.file("bad.csv", content));
  const stored = async () =>
    (
      await world.query`SELECT concat_ws('|', label, city, ST_X(point), ST_Y(point)) AS row FROM addresses`
    )
      .map(({ row }) => row)
      .sort();

  const SPELLINGS = {
    "plain commas": csv('-4.5,51.25,12a,"Rue de l’Église, Nord",Évry', "4.75,51.5,,Quay,"),
    "a spreadsheet's semicolons, title and empty rows":
      "\uFEFFAddresses, 2027;;;;\r\n\r\nCity;Street;Number; lat ;lon\r\nÉvry;Rue de l’Église, Nord;12a;51,25;−4,5\r\n;;;;\r\n;Quay;;51,5;4,75\r\n",
    "tabs, long headers and mixed line ends":
      'Longitude\tLatitude\tHouse number\tStreet name\tCity\r\n-4.5\t51.25\t12a\tRue de  l’Église, Nord\t"Évry"\r\n\n4.75\t51.5\t\tQuay\0\t\n',
  };
  for (const [spelling, content] of Object.entries(SPELLINGS)) {
    it(`reads ${spelling}`, async () => {
      await load(content);
      assert.deepEqual(await stored(), [
        "12a Rue de l’Église, Nord|Évry|-4.5|51.25",
        "Quay|4.75|51.5",
      ]);
    });
  }

  it("reads the NUMBER 12.0 as 12", async () => {
    await load(csv("1,1,12.0,Quay,"));
    assert.deepEqual(await stored(), ["12 Quay|1|1"]);
  });

  it("lists the rows without a street or position", async () => {
    assert.match(await load(csv("1,1,5,,", "1,2,1,Quay,", ",,2,Quay,")), /2 \(row 2, 4\)/);
    assert.equal((await operator.place(1, 2)).address, "Near 1 Quay");
  });

  it("doubles nothing, and corrects names and positions from a file of the same name", async () => {
    const first = csv("1,1,1,Qauy,", "1,1.001,2,Quay,", "1,1.002,3,Quay,");
    await load(first);
    assert.match(await load(first), /3, in place of 3/);
    await load(csv("1,1,1,Quay,", "1.003,1.001,2,Quay,", "1,1.002,3,Quay,"));
    assert.deepEqual(await stored(), ["1 Quay|1|1", "2 Quay|1.003|1.001", "3 Quay|1|1.002"]);
  });

  it("replaces the row at the same position from a file of any name", async () => {
    await load(csv("1,1,1,Qauy,"));
    await load(csv("1,1,1,Quay,"), "corrections.csv");
    assert.deepEqual(await stored(), ["1 Quay|1|1"]);
  });

  it("keeps rows with equal labels from two parts of a split file", async () => {
    await load(csv("1,1,1,Quay,"), "part-1.csv");
    await load(csv("1,1.001,1,Quay,"), "part-2.csv");
    assert.deepEqual(await stored(), ["1 Quay|1|1", "1 Quay|1|1.001"]);
  });

  it("rejects a STREET over 150 characters", () =>
    refused(/Row 2.*exceeds 150/, csv(`1,1,,${"x".repeat(151)},`)));

  it("reports a malformed quote in a title row", () =>
    refused(
      /above the header has a malformed quoted field/,
      `"Kodiak" addresses\n${csv("1,1,1,Quay,")}`,
    ));

  it("drops what a file's new edition lacks, but keeps another town's file of that name", async () => {
    await load(csv("2,2,1,Quay,"));
    await load(csv("1,1,1,Quay,", "1,1.001,2,Quay,", "1,1.002,3,Quay,"));
    await load(csv("1,1,1,Quay,", "1,1.001,2,Quay,"));
    assert.deepEqual(await stored(), ["1 Quay|1|1", "1 Quay|2|2", "2 Quay|1|1.001"]);
  });

  it("reads a long file whole, or not at all if its last row is bad", async () => {
    const street = `Straße,\r\n${"é".repeat(60)}`;
    const rows = Array.from(
      { length: 6000 },
      (_, index) => `3,${index / 1000},${index},"${street}","Ås"\r`,
    );
    await refused(/Row 6002: LON “n\/a”/, csv(...rows, "n/a,1,1,Quay,"));
    assert.deepEqual(await stored(), []);
    await load(csv(...rows, ""));
    const expected = rows.map(
      (_, index) => `${index} ${street.replace("\r\n", " ")}|Ås|3|${index / 1000}`,
    );
    assert.deepEqual(await stored(), expected.sort());
  });

  it("names the cause of a refusal", async () => {
    const town = await world.town();
    await refused(/swapped/, csv("57.8,-152.4,1,Quay,"));
    await refused(new RegExp(`swapped.*${town.name}`), csv(`${town.lat},${town.lng},1,Quay,`));
    await refused(/Row 2.*decimal degrees/, csv("155000,463000,1,Quay,"));
    await refused(/Row 2 has more cells/, csv("4,5,51,25,1,Quay,"));
    await refused(
      /Row 3: Quoted field unterminated/,
      csv("1,1,1,Quay,", '1,1,2,"Quay,', "1,1,3,Quay,"),
    );
    await refused(/LON, LAT, STREET.*“x,y,road”/, "x,y,road\n1,1,Quay");
    await refused(/no row with a street/, csv());
    await refused(/not UTF-8/, Buffer.from(csv("1,1,1,Königstraße,"), "latin1"));
    await operator.refused(
      /absent.csv: there is no such file/,
      "addresses",
      "import",
      "absent.csv",
    );
    assert.deepEqual(await stored(), []);
  });
});

describe("streets import", () => {
  const world = sharedWorld();
  const operator = sharedOperator(world);

  const block = (name, lng, lat) => feature({ name }, line([lng, lat], [lng + 0.002, lat]));
  const command = async (name, features) => [
    "streets",
    "import",
    await operator.file(name, collection(...features)),
    "--name-property",
    "name",
  ];
  const load = async (name, ...features) => operator.ok(...(await command(name, features)));
  const address = async (lng, lat) => (await operator.place(lng, lat)).address;

  it("doubles nothing, corrects, and keeps the same street's next block from another file", async () => {
    const first = [block("Mian Street", 1, 1), block("Avenue", 1, 1.01), block(null, 1, 1.02)];
    assert.match(await load("town.geojson", ...first), /Skipped feature 3: no value for name/);
    await load("town.geojson", ...first);
    await load(
      "next-town.geojson",
      block("Avenue", 1.002, 1.01),
      feature({ name: "Dot" }, line([1, 1])),
    );
    await load("town.geojson", block("Main Street", 1, 1), block("Avenue", 1, 1.0106));

    assert.deepEqual(await world.query`SELECT count(*) FROM streets`, [{ count: 3 }]);
    assert.equal(await address(1.001, 1), "Near Main Street");
    assert.equal(await address(1.001, 1.01), "Unknown address");
    assert.equal(await address(1.001, 1.0106), "Near Avenue");
    assert.equal(await address(1.003, 1.01), "Near Avenue");
  });

  it("refuses a file of areas, and one with the latitude first", async () => {
    const { lat, lng } = await world.town();
    await operator.refused(
      /no LineString/,
      ...(await command("areas.geojson", [feature({ name: "Park" }, square(0, 0, 1, 1))])),
    );
    const swapped = await command("swapped.geojson", [block("Quay", lat, lng)]);
    await operator.refused(/--swap-axes/, ...swapped);
    await operator.ok(...swapped, "--swap-axes");
    assert.equal(await address(lng, lat), "Near Quay");
  });
});
