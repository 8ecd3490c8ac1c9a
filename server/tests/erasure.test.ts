import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { describe, it } from "node:test";
import { promisify } from "node:util";
import { digest } from "../src/accounts/digest";
import { photoForm } from "./support/client";
import { sharedWorld } from "./support/world";

describe("a dump of the database", () => {
  const world = sharedWorld();

  async function foundInDump(texts) {
    const { stdout } = await promisify(execFile)("pg_dump", ["--data-only", world.url]);
    return texts.filter((text) => stdout.includes(text));
  }

  it("holds nothing of a citizen after Delete account", async () => {
    const [town, neighbour, citizen] = [
      await world.town(),
      await world.town(),
      await world.citizen(),
    ];
    const [displayName, pushToken, deviceModel] = [
      "Unusual Name",
      "unusual-token",
      "Unusual Phone",
    ];
    await world.visitor.ok("POST", "/auth/code", { email: citizen.email });
    await citizen.ok("PATCH", "/me", { displayName, pushToken });
    await citizen.ok("POST", "/media", photoForm());
    await citizen.ok("DELETE", `/reports/${(await citizen.report(town)).id}`);
    const report = await citizen.report(town, {
      deviceModel,
      suggestion: { name: "Broken bench" },
    });
    await citizen.say(report, "Still broken");
    await town.staff.say(report, "We will look");
    await town.staff.ok("POST", `/reports/${report.id}/handover`, {
      municipalityId: neighbour.id,
      note: "Your side",
    });
    await neighbour.staff.move(report, "acknowledged");

    const traces = [
      citizen.email,
      digest(citizen.email),
      citizen.id,
      displayName,
      pushToken,
      deviceModel,
    ];
    assert.deepEqual(await foundInDump(traces), traces);
    await citizen.ok("DELETE", "/me");
    assert.deepEqual(await foundInDump([...traces, report.id, "Still broken"]), [
      report.id,
      "Still broken",
    ]);
  });
});
