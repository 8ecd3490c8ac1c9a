import assert from "node:assert/strict";
import { it } from "node:test";
import { DAY_MS, HOUR_MS, offsetPoint, OTHER_CATEGORY_ID } from "@townmend/core";
import { assertRefused, GRAFFITI } from "../support/client";

export default function reports(world) {
  const cast = async () => ({ town: await world.town(), citizen: await world.citizen() });
  const post = (citizen, draft) => citizen.call("POST", "/reports", draft);

  it("routes a report, keeps its text as written and scores 10", async () => {
    const { town, citizen } = await cast();
    const note = "穴 <b>deep</b> 🕳️ '; --";
    const { status, body } = await post(
      citizen,
      await citizen.draft(town, { note: ` ${note}\n`, capturedAt: "2027-03-10T12:30:00+01:00" }),
    );

    assert.equal(status, 201);
    assert.deepEqual(
      [
        body.status,
        body.municipality.name,
        body.locality,
        body.address,
        body.note,
        body.capturedAt,
      ],
      ["submitted", town.name, town.name, "Unknown address", note, "2027-03-10T11:30:00.000Z"],
    );
    assert.deepEqual(
      body.statusEvents.map(({ from, to }) => [from, to]),
      [["queued", "submitted"]],
    );
    assert.deepEqual([body.isPublic, body.warnings, await citizen.score()], [true, [], 10]);
  });

  it("makes one report of the same id, sent at once or later", async () => {
    const { town, citizen } = await cast();
    const draft = await citizen.draft(town);
    const replies = await Promise.all(Array.from({ length: 5 }, () => post(citizen, draft)));
    replies.push(await post(citizen, draft));

    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 201]);
    for (const { body } of replies) assert.deepEqual(body, replies[0].body);
    assert.equal(await citizen.score(), 10);
  });

  it("refuses the id of someone else's report, or of a deleted one", async () => {
    const { town, citizen } = await cast();
    const other = await world.citizen();
    const { id } = await citizen.report(town);
    assertRefused(await post(other, await other.draft(town, { id })), 409, "conflict");
    await citizen.ok("DELETE", `/reports/${id}`);
    assertRefused(await post(citizen, await citizen.draft(town, { id })), 409, "conflict");
  });

  it("uses up nothing when the area is not covered", async () => {
    const { town, citizen } = await cast();
    const draft = await citizen.draft(town);
    const refusal = await post(citizen, { ...draft, lat: 0, lng: 0 });
    assertRefused(refusal, 422, "not_covered", /^This area is not covered yet$/);
    assert.equal((await post(citizen, draft)).status, 201);
  });

  it("names the field that is wrong", async () => {
    const { town, citizen } = await cast();
    const draft = await citizen.draft(town);
    const wrong = {
      id: "7",
      lat: 91,
      lng: "10",
      accuracyM: -1,
      timezone: "Mars/Olympus",
      capturedAt: "today",
      note: "x".repeat(501),
      categoryId: null,
    };
    for (const [field, value] of Object.entries(wrong)) {
      assertRefused(
        await post(citizen, { ...draft, [field]: value }),
        400,
        "invalid",
        new RegExp(`^${field}:`),
      );
    }
    assertRefused(await post(citizen, { ...draft, note: "x".repeat(100_000) }), 413, "too_large");
  });

  it("files a suggestion under Other", async () => {
    const { town, citizen } = await cast();
    const report = await citizen.report(town, {
      suggestion: { name: "Broken bench", reason: "None fits" },
    });
    assert.deepEqual(
      [report.categoryId, report.category.name, report.suggestion.name, report.suggestion.state],
      [OTHER_CATEGORY_ID, "Other", "Broken bench", "pending"],
    );
  });

  it("takes exactly 20 in any 24 hours, and deleting gives no slot back", async () => {
    const { town, citizen } = await cast();
    const first = await citizen.report(town);
    world.advance(HOUR_MS);
    const drafts = await Promise.all(Array.from({ length: 24 }, () => citizen.draft(town)));
    const replies = await Promise.all(drafts.map((draft) => post(citizen, draft)));
    assert.equal(replies.filter(({ status }) => status === 201).length, 19);

    await citizen.ok("DELETE", `/reports/${first.id}`);
    const [next, another] = drafts.filter((_, index) => replies[index].status === 429);
    const refusal = await post(citizen, next);
    assertRefused(refusal, 429, "rate_limited");
    assert.equal(refusal.headers.get("retry-after"), String(23 * 3600));

    world.advance(23 * HOUR_MS);
    assert.deepEqual(
      [(await post(citizen, next)).status, (await post(citizen, another)).status],
      [201, 429],
    );
  });

  it("warns of one's own report in the same category within 30 m and 24 hours", async () => {
    const { town, citizen } = await cast();
    const warnings = async (who, point, changes) => (await who.report(point, changes)).warnings;
    await citizen.report(town);

    const repeat = await citizen.draft(offsetPoint(town, 29, 0));
    assert.deepEqual((await post(citizen, repeat)).body.warnings, ["possible_duplicate"]);
    assert.deepEqual((await post(citizen, repeat)).body.warnings, ["possible_duplicate"]);
    assert.deepEqual(await warnings(citizen, offsetPoint(town, -31, 0)), []);
    assert.deepEqual(await warnings(citizen, town, { categoryId: GRAFFITI }), []);
    assert.deepEqual(await warnings(await world.citizen(), town), []);
    world.advance(DAY_MS + 1);
    assert.deepEqual(await warnings(citizen, town), []);
  });

  it("pages each report once, with equal times and new ones arriving", async () => {
    const { town, citizen } = await cast();
    const sent = [];
    for (let count = 0; count < 5; count++) sent.unshift((await citizen.report(town)).id);
    await town.staff.move({ id: sent[0] }, "acknowledged");

    const first = await citizen.get("/reports/mine?limit=2");
    await citizen.report(town);
    const rest = await citizen.get(`/reports/mine?cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...rest.items].map(({ id }) => id),
      sent,
    );
    assert.equal(rest.nextCursor, null);
    assert.deepEqual(rest.counts, { submitted: 5, acknowledged: 1, resolved: 0, false: 0 });

    const filtered = await citizen.all("/reports/mine?status=acknowledged,resolved");
    assert.deepEqual(
      filtered.map(({ id }) => id),
      [sent[0]],
    );
    assertRefused(
      await citizen.call("GET", "/reports/mine?cursor=nonsense"),
      400,
      "invalid",
      /^cursor/,
    );
    assertRefused(await citizen.call("GET", "/reports/mine?limit=201"), 400, "invalid", /^limit/);
  });

  it("deletes a report with its points, but only while it is submitted", async () => {
    const { town, citizen } = await cast();
    const [gone, kept] = [await citizen.report(town), await citizen.report(town)];
    await town.staff.say(gone, "Which side of the road?");
    await town.staff.move(kept, "acknowledged");

    await citizen.ok("DELETE", `/reports/${gone.id}`);
    assertRefused(await citizen.call("GET", `/reports/${gone.id}`), 404, "not_found");
    assertRefused(await citizen.call("DELETE", `/reports/${kept.id}`), 409, "conflict");
    const [{ points, reason }] = await citizen.all("/me/score-events");
    const { score, unreadMessages } = await citizen.get("/me");
    assert.deepEqual([points, reason, score, unreadMessages], [-10, "deleted", 30, 0]);
  });

  it("lets neither side publish what the other hid", async () => {
    const { town, citizen } = await cast();
    const { id } = await citizen.report(town, { isPublic: false });
    const publish = (who, isPublic) => who.call("PATCH", `/reports/${id}`, { isPublic });

    assertRefused(await publish(town.staff, true), 403, "forbidden");
    await publish(town.staff, false);
    assert.equal((await publish(citizen, true)).body.isPublic, false);
    assertRefused(await publish(citizen, true), 403, "forbidden");
    assert.equal((await publish(town.staff, true)).body.isPublic, true);
    assert.equal(await citizen.score(), 10);
  });
}
