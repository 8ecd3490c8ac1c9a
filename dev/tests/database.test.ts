import assert from "node:assert/strict";
import { afterEach, beforeEach, describe, it } from "node:test";
import { ensureAccount } from "@townmend/server/accounts/service";
import { migrate } from "@townmend/server/migrate";
import { backendAt } from "@townmend/server/tests/support/backend-at";
import { createScratchDatabase } from "@townmend/server/tests/support/database";
import { polygon, ring } from "@townmend/server/tests/support/population";
import { openDemoDatabase } from "../database";
import { importDemoTowns } from "../demo/geography";

describe("openDemoDatabase", () => {
  let database, backend;

  beforeEach(async () => {
    database = await createScratchDatabase();
    backend = backendAt(database.url);
  });

  afterEach(async () => {
    await backend.close();
    await database.drop();
  });

  const assertRejected = () => assert.rejects(openDemoDatabase(database.url), /not the demo's/);

  it("opens a database that contains only the demo", async () => {
    await migrate(database.url);
    await importDemoTowns(backend.importer);
    await assert.doesNotReject(openDemoDatabase(database.url).then((demo) => demo.close()));
  });

  it("rejects another application's tables", async () => {
    await backend.query`CREATE TABLE invoices (id integer)`;
    await assertRejected();
  });

  it("rejects a municipality that is not the demo's", async () => {
    await migrate(database.url);
    const boundary = { code: "1", name: "Other", geometry: polygon(ring(10, 45, 11, 46)) };
    await backend.importer.municipalities([boundary], { countryCode: "IT", activate: false });
    await assertRejected();
  });

  it("rejects an account in a database without municipalities", async () => {
    await migrate(database.url);
    await ensureAccount(backend.store, "someone@example.org", new Date());
    await assertRejected();
  });

  it("rejects addresses in a database without municipalities", async () => {
    await migrate(database.url);
    await backend.query`INSERT INTO addresses (point, label) VALUES (ST_Point(10, 45, 4326), '1 Via Roma')`;
    await assertRejected();
  });
});
