import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { describe, it } from "node:test";
import { adminOn } from "./support/admin";
import { assertRefused, photoForm } from "./support/client";
import { createScratchDatabase, onServer, uniqueName } from "./support/database";
import { sharedOperator } from "./support/operator";
import { uniqueEmail } from "./support/population";
import { square } from "./support/shapes";
import { sharedWorld } from "./support/world";

describe("the command line's database", () => {
  it("must be named and reachable", async (t) => {
    await adminOn("").refused(/Set DATABASE_URL/, "migrate");
    const hangsUp = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
    t.after(() => hangsUp.close());
    await once(hangsUp, "listening");
    const admin = adminOn(`postgres://127.0.0.1:${hangsUp.address().port}/townmend`);
    await admin.refused(/DATABASE_URL is not available: \w/, "migrate");
  });

  it("must be migrated, which can be repeated", async (t) => {
    const { url, drop } = await createScratchDatabase();
    t.after(drop);
    const admin = adminOn(url);
    await admin.refused(/admin -- migrate/, "staff", "list");
    assert.match(await admin.ok("migrate"), /Applied 001/);
    assert.equal(await admin.ok("migrate"), "The database is up to date.\n");
  });
});

describe("the operator's commands", () => {
  const world = sharedWorld();
  const operator = sharedOperator(world);
  const add = (activate, ...outlines) =>
    world.importer.municipalities(outlines, { countryCode: "ZZ", activate });

  it("hand a town's area back to its county while it is inactive", async () => {
    await add(true, { code: "C", name: "County", geometry: square(0, 0, 1, 1) });
    await add(false, { code: "T", name: "Évry", geometry: square(0.4, 0.4, 0.6, 0.6) });
    assert.match(await operator.ok("municipalities", "activate", "évry"), /no staff.*staff add/);
    const { municipality } = await operator.place(0.5, 0.5);
    assert.equal(municipality.name, "Évry");

    await operator.ok("municipalities", "deactivate", "T");
    assert.equal(await operator.routed(0.5, 0.5), "County");
    await world.staffOf(municipality);
    assert.match(
      await operator.ok("municipalities", "list"),
      new RegExp(`${municipality.id} +ZZ +T +inactive +1 +Évry`),
    );
    assert.doesNotMatch(
      await operator.ok("municipalities", "activate", municipality.id),
      /no staff/,
    );
  });

  it("list the candidates for an ambiguous name", async () => {
    await add(
      false,
      ...[2, 3].map((lng) => ({
        code: `S${lng}`,
        name: "Springfield",
        geometry: square(lng, 0, lng + 0.1, 0.1),
      })),
    );
    await operator.refused(/ambiguous.*ZZ S2.*ZZ S3/s, "municipalities", "activate", "Springfield");
    await operator.refused(/No municipality .*“Spring%”/, "municipalities", "activate", "Spring%");
    assert.equal(await operator.routed(2.05, 0.05), undefined);
  });

  it("promote a citizen, move them, and leave a citizen again", async () => {
    const [first, second, person] = [await world.town(), await world.town(), await world.citizen()];
    const standing = () =>
      person.get("/me").then(({ role, municipalityId }) => [role, municipalityId]);

    await operator.ok(
      "staff",
      "add",
      ` ${person.email.toUpperCase()} `,
      "--municipality",
      first.name,
    );
    assert.deepEqual(await standing(), ["staff", first.id]);
    const moved = await operator.ok("staff", "add", person.email, "--municipality", second.id);
    assert.ok(moved.includes(`no longer of ${first.name}`));
    assert.match(
      await operator.ok("staff", "list"),
      new RegExp(`${person.id} +${person.email}.*${second.name}`),
    );

    await operator.ok("staff", "remove", person.email);
    assert.deepEqual(await standing(), ["citizen", null]);
    await operator.refused(/is not staff/, "staff", "remove", person.email);
  });

  it("make an account for new staff", async () => {
    const [{ id }, email] = [await world.town(), uniqueEmail()];
    await adminOn(world.url).refused(
      /e-mail address/,
      "staff",
      "add",
      "roads",
      "--municipality",
      id,
    );
    await operator.ok("staff", "add", email, "--municipality", id, "--name", "Roads desk");
    const { role, displayName } = await world.citizen(email);
    assert.deepEqual([role, displayName], ["staff", "Roads desk"]);
  });

  it("block and unblock an account", async () => {
    const citizen = await world.citizen();
    await operator.refused(/No account/, "users", "block", uniqueEmail());
    await operator.ok("users", "block", citizen.email);
    assertRefused(await citizen.call("POST", "/media", photoForm()), 403, "forbidden");
    await operator.ok("users", "unblock", citizen.email);
    await citizen.ok("POST", "/media", photoForm());
  });

  it("grant and revoke a case system's access", async (t) => {
    const [town, role] = [await world.town(), uniqueName()];
    const grant = ["case-systems", "grant", role, "--municipality", town.name];
    const access = async () =>
      (
        await world.query`SELECT has_table_privilege(${role}, 'reports', 'SELECT') AS reads,
        (SELECT municipality_id FROM case_system_roles WHERE role_name = ${role}) AS id`
      )[0];

    await operator.refused(/CREATE ROLE/, ...grant);
    await onServer(`CREATE ROLE ${role}`);
    t.after(() => onServer(`DROP ROLE ${role}`));
    await operator.ok(...grant);
    assert.deepEqual(await access(), { reads: true, id: town.id });
    await operator.ok("case-systems", "revoke", role);
    assert.deepEqual(await access(), { reads: false, id: null });
  });
});
