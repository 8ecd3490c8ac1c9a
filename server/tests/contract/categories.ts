import assert from "node:assert/strict";
import { it } from "node:test";
import { assertRefused, POTHOLE } from "../support/client";

export default function categories(world) {
  const offered = async ({ id }) =>
    (await world.visitor.all(`/categories?municipalityId=${id}`, 5)).map(({ name }) => name);
  const add = ({ staff }, name) => staff.call("POST", "/staff/categories", { name, icon: "chair" });
  const change = ({ staff }, id, changes) =>
    staff.call("PATCH", `/staff/categories/${id}`, changes);
  const decide = ({ staff }, { id }, state) =>
    staff.call("POST", `/staff/suggestions/${id}`, { state });

  it("offers the global set by name, with Other last", async () => {
    const names = (await world.visitor.all("/categories")).map(({ name }) => name);
    assert.deepEqual(names, [
      "Abandoned vehicle",
      "Damaged pavement",
      "Drain or flooding",
      "Dumped waste",
      "Graffiti",
      "Litter",
      "Pothole",
      "Road sign",
      "Street light",
      "Traffic signal",
      "Trees and parks",
      "Other",
    ]);
  });

  it("keeps a municipality's own categories to itself", async () => {
    const [town, neighbour, citizen] = [
      await world.town(),
      await world.town(),
      await world.citizen(),
    ];
    const { id } = (await add(town, "Canal lock")).body;
    assert.ok((await offered(town)).includes("Canal lock"));
    assert.ok(!(await offered(neighbour)).includes("Canal lock"));
    await assert.rejects(citizen.report(neighbour, { categoryId: id }), /category_unavailable/);
    assertRefused(await change(neighbour, id, { active: false }), 404, "not_found");
    assertRefused(await change(town, POTHOLE, { active: false }), 403, "forbidden");
  });

  it("renames and deactivates, and old reports keep their category", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const { id } = (await add(town, "Canal lock")).body;
    const report = await citizen.report(town, { categoryId: id });
    assertRefused(await add(town, " CANAL  LOCK"), 409, "conflict");
    assertRefused(await change(town, id, { name: "pot hole" }), 409, "conflict", /Pothole/);

    await change(town, id, { name: "Locks", active: false });
    assert.ok(!(await offered(town)).includes("Locks"));
    assert.equal((await citizen.get(`/reports/${report.id}`)).category.name, "Locks");
    await assert.rejects(citizen.report(town, { categoryId: id }), /category_unavailable/);
  });

  it("accepts a group of suggestions and moves their open reports from Other", async () => {
    const [town, citizen] = [await world.town(), await world.citizen()];
    const reports = [];
    for (const name of ["Broken bench", "broken  BENCH", "BrokenBench", "Wasps"]) {
      reports.push(await citizen.report(town, { suggestion: { name, reason: "In the park" } }));
      world.advance(1);
    }
    await town.staff.move(reports[2], "false");

    const [benches, wasps] = await town.staff.all("/staff/suggestions", 1);
    assert.deepEqual(
      [benches.name, benches.count, benches.reasons],
      ["Broken bench", 3, ["In the park"]],
    );
    await decide(town, benches, "accepted");
    await decide(town, wasps, "rejected");

    const outcomes = await Promise.all(reports.map(({ id }) => citizen.get(`/reports/${id}`)));
    assert.deepEqual(
      outcomes.map(({ category, suggestion }) => `${category.name}, ${suggestion.state}`),
      ["Broken bench, accepted", "Broken bench, accepted", "Other, accepted", "Other, rejected"],
    );
    assert.deepEqual(await town.staff.all("/staff/suggestions"), []);
    assertRefused(await decide(town, wasps, "accepted"), 409, "conflict");
  });

  it("takes an existing category, for a suggestion that came with a handover", async () => {
    const [town, neighbour, citizen] = [
      await world.town(),
      await world.town(),
      await world.citizen(),
    ];
    const { id, suggestion } = await citizen.report(town, { suggestion: { name: "pothole" } });
    await town.staff.ok("POST", `/reports/${id}/handover`, {
      municipalityId: neighbour.id,
      note: "Over to you",
    });

    assertRefused(await decide(town, suggestion, "accepted"), 404, "not_found");
    await decide(neighbour, suggestion, "accepted");
    assert.equal((await citizen.get(`/reports/${id}`)).categoryId, POTHOLE);
    assert.equal((await offered(neighbour)).length, 12);
  });
}
