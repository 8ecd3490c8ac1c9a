import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { z } from "zod";
import { sharedInstallation } from "./support/installation";

/** The calls that other systems rely on. */
const FIXED_CALLS = {
  GET: `/health /openapi.json /me /me/score-events /me/notifications /geo/reverse /geo/streets
    /municipalities /categories /media/{photoKey} /reports/nearby /reports/mine /reports/{id}
    /staff/reports /staff/reports.csv /staff/suggestions /staff/dashboard
    /portal/reports /portal/reports/{id} /portal/cells`,
  POST: `/auth/code /auth/session /media /reports /reports/{id}/messages /reports/{id}/read
    /reports/{id}/status /reports/{id}/handover /staff/suggestions/{id}`,
  PATCH: "/me /reports/{id}",
  DELETE: "/auth/session /me /reports/{id}",
};

describe("the production server's OpenAPI description", () => {
  const site = sharedInstallation();

  async function describedCalls() {
    const { paths } = await site.visitor.get("/openapi.json");
    return new Map(
      Object.entries(paths).flatMap(([path, calls]) =>
        Object.entries(calls).map(([method, call]) => [`${method.toUpperCase()} ${path}`, call]),
      ),
    );
  }

  it("holds every fixed call", async () => {
    const calls = await describedCalls();
    const names = Object.entries(FIXED_CALLS).flatMap(([method, paths]) =>
      paths.split(/\s+/).map((path) => `${method} ${path}`),
    );
    assert.deepEqual(
      names.filter((name) => !calls.has(name)),
      [],
    );
  });

  it("gives each call its summary, parameters, reply and error", async () => {
    for (const [name, { summary, parameters = [], responses }] of await describedCalls()) {
      const inPath = parameters.filter((one) => one.in === "path").map((one) => `{${one.name}}`);
      assert.deepEqual(inPath, name.match(/\{\w+\}/g) ?? [], name);
      assert.ok(summary && Object.keys(responses).some((status) => status < 300), name);
      const { required } = responses.default.content["application/json"].schema;
      assert.deepEqual(required, ["code", "message"], name);
    }
  });

  it("asks for a session exactly where the server does", async () => {
    for (const [name, { security }] of await describedCalls()) {
      const { status } = await site.visitor.call(...name.split(" "));
      assert.equal(status === 401, security.length > 0, name);
    }
  });

  it("has schemas that a real request and its reply meet", async () => {
    const citizen = await site.citizen();
    const draft = await citizen.draft(await site.town());
    const report = await citizen.ok("POST", "/reports", draft);

    const { requestBody, responses } = (await describedCalls()).get("POST /reports");
    const meets = ({ content }, value) =>
      z.fromJSONSchema(content["application/json"].schema).safeParse(value).success;
    assert.ok(meets(requestBody, draft) && meets(responses[201], report));
    assert.ok(!meets(requestBody, { ...draft, lat: 91 }));
  });
});
