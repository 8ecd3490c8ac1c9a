import assert from "node:assert/strict";
import { it } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@townmend/core";
import { apiClient, assertRefused, photoForm } from "../support/client";
import { uniqueEmail } from "../support/population";

export default function accounts(world) {
  const askForCode = (email, headers) =>
    world.visitor.call("POST", "/auth/code", { email }, headers);
  const signIn = (email, code) => world.visitor.call("POST", "/auth/session", { email, code });

  async function mailedCode(email) {
    assert.equal((await askForCode(email)).status, 204);
    return /\b\d{8}\b/.exec(world.mails.at(-1).text)[0];
  }

  it("signs in once with a mailed code, ignoring its spaces", async () => {
    const email = uniqueEmail();
    const code = await mailedCode(email);
    const { status, body } = await signIn(email, ` ${code.slice(0, 4)} ${code.slice(4)} `);
    assert.equal(status, 201);
    const me = await apiClient(world.origin, body).get("/me");
    assert.deepEqual([me.displayName, me.role, me.score, me.level], ["Citizen", "citizen", 0, 1]);
    assertRefused(await signIn(email, code), 401, "unauthorized");
  });

  it("makes one account of an address however it is typed", async () => {
    const first = await signIn("name@example.org", await mailedCode(" Name@Example.ORG "));
    const second = await signIn("NAME@example.org ", await mailedCode("name@example.org"));
    assert.equal(first.body.user.id, second.body.user.id);
  });

  it("allows five tries, even at once", async () => {
    for (const [wrongTries, expected] of [
      [4, 201],
      [5, 401],
    ]) {
      const email = uniqueEmail();
      const code = await mailedCode(email);
      await Promise.all(Array.from({ length: wrongTries }, () => signIn(email, "1")));
      assert.equal((await signIn(email, code)).status, expected);
    }
  });

  it("keeps an earlier code valid for its ten minutes", async () => {
    const email = uniqueEmail();
    const [first, second] = [await mailedCode(email), await mailedCode(email)];
    world.advance(10 * MINUTE_MS - 1);
    assert.equal((await signIn(email, first)).status, 201);
    world.advance(1);
    assert.equal((await signIn(email, second)).status, 401);
  });

  it("sends five codes an hour to an address", async () => {
    const email = uniqueEmail();
    const replies = await Promise.all(Array.from({ length: 8 }, () => askForCode(email)));
    const refused = replies.filter(({ status }) => status === 429);
    assert.equal(refused.length, 3);
    assert.equal(refused[0].headers.get("retry-after"), "3600");
    world.advance(HOUR_MS);
    assert.equal((await askForCode(email)).status, 204);
  });

  it("sends a hundred codes an hour for a client", async () => {
    const client = { "x-forwarded-for": "203.0.113.7" };
    for (let sent = 0; sent < 100; sent++)
      assert.equal((await askForCode(uniqueEmail(), client)).status, 204);
    assertRefused(await askForCode(uniqueEmail(), client), 429, "rate_limited");
    assert.equal((await askForCode(uniqueEmail())).status, 204);
  });

  it("ends a session after 90 days unused, and not while it is used", async () => {
    const citizen = await world.citizen();
    for (const [days, expected] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      world.advance(days * DAY_MS);
      assert.equal((await citizen.call("GET", "/me")).status, expected);
    }
  });

  it("gives a push token to one account, and clears it at sign-out", async () => {
    const [first, second] = [await world.citizen(), await world.citizen()];
    await first.ok("PATCH", "/me", { pushToken: "phone-1" });
    assert.equal((await second.ok("PATCH", "/me", { pushToken: "phone-1" })).pushToken, "phone-1");
    assert.equal((await first.get("/me")).pushToken, null);

    await second.ok("DELETE", "/auth/session");
    assertRefused(await second.call("GET", "/me"), 401, "unauthorized");
    assert.equal((await world.citizen(second.email)).pushToken, null);
  });

  it("counts a display name in code points, and lets nobody promote themselves", async () => {
    const citizen = await world.citizen();
    const displayName = "🌳".repeat(30);
    await citizen.ok("PATCH", "/me", {
      displayName: `\u00a0${displayName} `,
      role: "staff",
      score: 9,
    });
    const me = await citizen.get("/me");
    assert.deepEqual([me.displayName, me.role, me.score], [displayName, "citizen", 0]);
    for (const bad of [`${displayName}x`, " x ", "a\0b", "half \ud83c"]) {
      assertRefused(
        await citizen.call("PATCH", "/me", { displayName: bad }),
        400,
        "invalid",
        /^displayName/,
      );
    }
  });

  it("lets a blocked account read and leave, but send nothing", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const [report, draft] = [await citizen.report(town), await citizen.draft(town)];
    await world.store.accounts.update(citizen.id, { blocked: true });

    assertRefused(await citizen.call("POST", "/reports", draft), 403, "forbidden");
    assertRefused(await citizen.call("POST", "/media", photoForm()), 403, "forbidden");
    await assert.rejects(citizen.say(report, "Hello"), /403/);
    assert.equal((await citizen.get("/reports/mine")).items.length, 1);
    assert.equal((await citizen.call("DELETE", "/me")).status, 204);
  });

  it("does not let a blocked account publish a hidden report", async () => {
    const citizen = await world.citizen();
    const { id } = await citizen.report(await world.town(), { isPublic: false });
    await world.store.accounts.update(citizen.id, { blocked: true });
    assertRefused(
      await citizen.call("PATCH", `/reports/${id}`, { isPublic: true }),
      403,
      "forbidden",
    );
  });

  it("counts a deleted account's codes against their client's quota", async () => {
    const clientHeaders = { "x-forwarded-for": "192.0.2.77" };
    const citizen = await world.citizen();
    for (let count = 0; count < 99; count++) await askForCode(uniqueEmail(), clientHeaders);
    await askForCode(citizen.email, clientHeaders);
    await citizen.ok("DELETE", "/me");
    assertRefused(await askForCode(uniqueEmail(), clientHeaders), 429, "rate_limited");
  });

  it("keeps a deleted account's reports and messages without their author", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const report = await citizen.report(town);
    await citizen.say(report, "Still there");
    await citizen.ok("DELETE", "/me");

    const kept = await town.staff.move(report, "acknowledged");
    assert.deepEqual([kept.userId, kept.reporterName, kept.deviceModel], [null, null, ""]);
    assert.equal(kept.messages[0].body, "Still there");
    assert.doesNotMatch(JSON.stringify(kept), new RegExp(citizen.id));
    assertRefused(await citizen.call("GET", "/me"), 401, "unauthorized");

    const afresh = await world.citizen(citizen.email);
    assert.deepEqual([await afresh.score(), await afresh.all("/reports/mine")], [0, []]);
  });
}
