import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { assertRefused, GRAFFITI } from "../support/client";

export default function flow(world) {
  async function cast() {
    const [town, citizen] = [await world.town(), await world.citizen()];
    return { town, citizen, staff: town.staff, report: await citizen.report(town) };
  }
  const move = (staff, { id }, status, note) =>
    staff.call("POST", `/reports/${id}/status`, { status, note });
  const handOver = (staff, { id }, to) =>
    staff.call("POST", `/reports/${id}/handover`, {
      municipalityId: to.id,
      note: "Your side of the road",
    });

  it("acknowledges and resolves, and tells the citizen in the municipality's name", async () => {
    const { town, citizen, staff, report } = await cast();
    assert.equal((await move(staff, report, "acknowledged")).status, 200);
    const forStaff = await staff.move(report, "resolved", "Filled today");
    const forCitizen = await citizen.get(`/reports/${report.id}`);

    const last = ({ statusEvents }) =>
      ["from", "to", "note", "byName", "byUserId"].map((field) => statusEvents.at(-1)[field]);
    assert.deepEqual(last(forStaff), [
      "acknowledged",
      "resolved",
      "Filled today",
      "Dana Dispatch",
      staff.id,
    ]);
    assert.deepEqual(last(forCitizen), [
      "acknowledged",
      "resolved",
      "Filled today",
      town.name,
      null,
    ]);
    assert.doesNotMatch(JSON.stringify(forStaff), /@/);

    const notices = await citizen.all("/me/notifications", 1);
    assert.deepEqual(
      notices.map(({ status, read }) => [status, read]),
      [
        ["resolved", false],
        ["acknowledged", false],
      ],
    );
    const { score, unreadUpdates } = await citizen.get("/me");
    assert.deepEqual([score, unreadUpdates], [60, 2]);
  });

  it("refuses skipped steps, missing notes and moves from a closed report", async () => {
    const { staff, report } = await cast();
    assertRefused(await move(staff, report, "resolved", "Filled today"), 409, "conflict");
    for (const note of [undefined, " four ", "x".repeat(501)]) {
      assertRefused(await move(staff, report, "false", note), 400, "invalid", /^note/);
    }
    await staff.move(report, "false");
    for (const status of ["submitted", "acknowledged", "resolved", "false"]) {
      assertRefused(
        await move(staff, report, status, "On second thought"),
        409,
        "conflict",
        /already/,
      );
    }
  });

  it("floors the score at each event and carries no debt", async () => {
    for (const [otherReports, afterFalse] of [
      [7, 45],
      [0, 0],
    ]) {
      const { town, citizen, staff, report } = await cast();
      for (let count = 0; count < otherReports; count++) await citizen.report(town);
      await staff.move(report, "acknowledged");
      await staff.move(report, "false");
      assert.equal(await citizen.score(), afterFalse);
      await citizen.report(town);
      assert.equal(await citizen.score(), afterFalse + 10);
    }
  });

  it("leaves one outcome when twenty staff act while the owner deletes", async () => {
    const town = await world.town();
    const crew = await Promise.all(Array.from({ length: 20 }, () => world.staffOf(town)));
    for (const [status, scoreIfMoved, ownerTurn] of [
      ["acknowledged", 70, 0],
      ["acknowledged", 70, 10],
      ["false", 15, 1],
      ["false", 15, 20],
    ]) {
      const citizen = await world.citizen();
      const [report] = await Promise.all(Array.from({ length: 5 }, () => citizen.report(town)));
      const actions = crew.map((staff) => () => move(staff, report, status, "Checked on site"));
      actions.splice(ownerTurn, 0, () => citizen.call("DELETE", `/reports/${report.id}`));

      const [winner, ...losers] = (await Promise.all(actions.map((act) => act())))
        .map((reply) => reply.status)
        .sort();
      const deleted = winner === 204;
      assert.deepEqual([winner, ...new Set(losers)], deleted ? [204, 404] : [200, 409]);
      assert.equal(await citizen.score(), deleted ? 40 : scoreIfMoved);
    }
  });

  it("lets nobody change the status of their own report", async () => {
    const { town, citizen, report } = await cast();
    await world.store.accounts.update(citizen.id, { role: "staff", municipalityId: town.id });
    assertRefused(await move(citizen, report, "acknowledged"), 403, "forbidden", /colleague/);
  });

  it("resolves several with one note, and says why some did not go through", async () => {
    const { town, citizen, staff, report } = await cast();
    const [acknowledged, closed] = [await citizen.report(town), await citizen.report(town)];
    const foreign = await citizen.report(await world.town());
    await staff.move(acknowledged, "acknowledged");
    await staff.move(closed, "false");

    const ids = [report, acknowledged, closed, foreign, report].map(({ id }) => id);
    const { changed, refused } = await staff.ok("POST", "/staff/reports/status", {
      ids,
      status: "resolved",
      note: "One pothole, filled",
    });
    assert.deepEqual(changed, [report.id, acknowledged.id]);
    assert.deepEqual(
      refused.map(({ id, code }) => [id, code]),
      [
        [closed.id, "conflict"],
        [foreign.id, "not_found"],
      ],
    );
    const { statusEvents } = await citizen.get(`/reports/${report.id}`);
    assert.deepEqual(
      statusEvents.map(({ to, note }) => [to, note]),
      [
        ["submitted", null],
        ["acknowledged", null],
        ["resolved", "One pothole, filled"],
      ],
    );
    assert.equal(await citizen.score(), 60 + 60 + 10 - 25);
  });

  it("hands a report over with its status, points and thread", async () => {
    const { town, citizen, staff, report } = await cast();
    const neighbour = await world.town();
    const local = await staff.ok("POST", "/staff/categories", {
      name: "Canal lock",
      icon: "fence",
    });
    await staff.ok("PATCH", `/reports/${report.id}`, { categoryId: local.id });
    await staff.move(report, "acknowledged");
    await staff.say(report, "We are looking");

    assert.equal((await handOver(staff, report, neighbour)).status, 204);
    assertRefused(await staff.call("GET", `/reports/${report.id}`), 404, "not_found");
    const moved = await citizen.get(`/reports/${report.id}`);
    assert.deepEqual(
      [
        moved.municipality.name,
        moved.status,
        moved.category.name,
        moved.messages[0].authorName,
        moved.handovers[0].byName,
      ],
      [neighbour.name, "acknowledged", "Other", town.name, town.name],
    );
    const [{ kind, municipalityName }] = await citizen.all("/me/notifications");
    assert.deepEqual(
      [kind, municipalityName, await citizen.score()],
      ["handover", neighbour.name, 30],
    );

    await neighbour.staff.move(report, "resolved");
    assertRefused(await handOver(neighbour.staff, report, town), 409, "conflict");
  });

  it("hands over only to another municipality that has staff", async () => {
    const { town, staff, report } = await cast();
    const [unstaffed, near, far] = [
      await world.town("Target 0%"),
      await world.town("Target 1%"),
      await world.town("Target 2"),
    ];
    await world.store.accounts.update(unstaffed.staff.id, {
      role: "citizen",
      municipalityId: null,
    });

    const targets = async (q) =>
      (await staff.get(`/reports/${report.id}/handover-targets?q=${q}`)).items.map(
        ({ name }) => name,
      );
    assert.deepEqual(await targets("target"), [near.name, far.name]);
    assert.deepEqual(await targets("%25"), [near.name]);
    for (const target of [town, unstaffed, { id: randomUUID() }]) {
      assertRefused(await handOver(staff, report, target), 400, "invalid", /^municipalityId/);
    }
  });

  it("lets staff correct the category while the report is open", async () => {
    const { citizen, staff, report } = await cast();
    const correct = (who, categoryId) => who.call("PATCH", `/reports/${report.id}`, { categoryId });
    assertRefused(await correct(citizen, GRAFFITI), 403, "forbidden");
    assertRefused(await correct(staff, randomUUID()), 422, "category_unavailable");
    assert.equal((await correct(staff, GRAFFITI)).body.category.name, "Graffiti");
    await staff.move(report, "false");
    assertRefused(await correct(staff, report.categoryId), 409, "conflict");
  });
}
