import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";

const ACTIONS = ["submit", "submit", "acknowledged", "resolved", "false", "delete", "handover"];

// The spec's arithmetic, written apart from core: points by the report's status, then the action.
const POINTS = {
  submitted: { acknowledged: 20, false: -35, delete: -10, handover: 0 },
  acknowledged: { resolved: 30, false: -55, handover: 0 },
};

export default function scoreHistories(world) {
  it("keeps the score right, never below 0 and equal to the ledger's sum", async () => {
    const towns = [await world.town(), await world.town()];

    function act(citizen, { id, town }, action) {
      const { staff } = towns[town];
      if (action === "delete") return citizen.call("DELETE", `/reports/${id}`);
      const change =
        action === "handover" ? { municipalityId: towns[1 - town].id } : { status: action };
      return staff.call("POST", `/reports/${id}/${action === "handover" ? action : "status"}`, {
        ...change,
        note: "Checked",
      });
    }

    async function check(history) {
      const citizen = await world.citizen();
      const reports = [];
      let score = 0;
      for (const [action, pick] of history) {
        const report = reports[pick % reports.length];
        if (action === "submit" || !report) {
          reports.push({ ...(await citizen.report(towns[pick % 2])), town: pick % 2 });
          score += 10;
        } else {
          const points = POINTS[report.status]?.[action];
          assert.equal((await act(citizen, report, action)).status < 300, points !== undefined);
          if (points === undefined) continue;
          score = Math.max(0, score + points);
          Object.assign(
            report,
            action === "handover" ? { town: 1 - report.town } : { status: action },
          );
        }
        assert.equal(await citizen.score(), score);
      }
      const ledger = await citizen.all("/me/score-events", 7);
      assert.equal(
        ledger.reduce((sum, { points }) => sum + points, 0),
        score,
      );
    }

    const histories = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(50)), {
      minLength: 8,
      maxLength: 20,
    });
    await fc.assert(fc.asyncProperty(histories, check), { seed: 2027, numRuns: 25 });
  });
}
