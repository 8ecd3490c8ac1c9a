import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { photoForm, POTHOLE } from "../support/client";
import { uniqueEmail } from "../support/population";

const CALLERS = [
  "visitor",
  "owner",
  "otherCitizen",
  "ownStaff",
  "neighbouringStaff",
  "removedStaff",
];

const anyone = (ok) => [ok, ok, ok, ok, ok, ok];
const signedIn = (ok) => [401, ok, ok, ok, ok, ok];
const citizens = (ok) => [401, ok, ok, 403, 403, ok];
const staff = (ok) => [401, 403, 403, ok, ok, 403];
const itsStaff = (ok) => [401, 403, 403, ok, 404, 403];
const itsSides = (ok) => [401, ok, 404, ok, 404, 404];

const atTown = ({ town }) => ({ query: `lat=${town.lat}&lng=${town.lng}&categoryId=${POTHOLE}` });
const withBody = (body) => () => ({ body });
const NEW_CATEGORY = { name: "Ice on path", icon: "ac-unit" };

/** Each route's answer to each caller, and what the call needs. `{id}` is the report's by default. */
const TABLE = {
  "GET /health": [anyone(200)],
  "GET /openapi.json": [anyone(200)],
  "POST /auth/code": [anyone(204), () => ({ body: { email: uniqueEmail() } })],
  "POST /auth/session": [anyone(201), async ({ credentials }) => ({ body: await credentials() })],
  "DELETE /auth/session": [signedIn(204)],
  "GET /me": [signedIn(200)],
  "PATCH /me": [signedIn(200), withBody({ displayName: "New name" })],
  "DELETE /me": [signedIn(204)],
  "GET /me/score-events": [citizens(200)],
  "GET /me/notifications": [citizens(200)],
  "GET /geo/reverse": [signedIn(200), atTown],
  "GET /geo/streets": [anyone(200), ({ town }) => ({ query: `bbox=${town.bbox}` })],
  "GET /geo/map": [anyone(200)],
  "GET /municipalities": [anyone(200)],
  "GET /categories": [anyone(200)],
  "POST /media": [citizens(201), () => ({ body: photoForm() })],
  "GET /media/{photoKey}": [
    [404, 200, 404, 200, 404, 404],
    async ({ owner, town }) => ({ id: (await owner.report(town, { isPublic: false })).photoKey }),
  ],
  "POST /reports": [
    [401, 201, 422, 403, 403, 422],
    async ({ owner, town }) => ({ body: await owner.draft(town) }),
  ],
  "GET /reports/mine": [citizens(200)],
  "GET /reports/nearby": [signedIn(200), atTown],
  "GET /reports/{id}": [itsSides(200)],
  "PATCH /reports/{id}": [itsSides(200), withBody({ isPublic: false })],
  "DELETE /reports/{id}": [[401, 204, 404, 403, 404, 404]],
  "POST /reports/{id}/messages": [
    itsSides(201),
    () => ({ body: { id: randomUUID(), body: "Hello" } }),
  ],
  "POST /reports/{id}/read": [itsSides(204), withBody({})],
  "POST /reports/{id}/status": [itsStaff(200), withBody({ status: "acknowledged" })],
  "GET /reports/{id}/handover-targets": [itsStaff(200)],
  "POST /reports/{id}/handover": [
    itsStaff(204),
    ({ neighbour }) => ({ body: { municipalityId: neighbour.id, note: "Your side" } }),
  ],
  "GET /staff/reports": [staff(200)],
  "GET /staff/reports.csv": [staff(200)],
  "GET /staff/reports/{id}/nearby": [itsStaff(200)],
  "POST /staff/reports/status": [
    staff(200),
    ({ report }) => ({ body: { ids: [report.id], status: "acknowledged" } }),
  ],
  "GET /staff/dashboard": [staff(200)],
  "GET /staff/categories": [staff(200)],
  "POST /staff/categories": [staff(201), withBody(NEW_CATEGORY)],
  "PATCH /staff/categories/{id}": [
    itsStaff(200),
    async ({ ownStaff }) => ({
      id: (await ownStaff.ok("POST", "/staff/categories", { ...NEW_CATEGORY, name: randomUUID() }))
        .id,
      body: { active: false },
    }),
  ],
  "GET /staff/suggestions": [staff(200)],
  "POST /staff/suggestions/{id}": [
    itsStaff(200),
    ({ report }) => ({ id: report.suggestion.id, body: { state: "rejected" } }),
  ],
  "GET /portal/reports": [anyone(200)],
  "GET /portal/reports/{id}": [anyone(200)],
  "GET /portal/cells": [anyone(200), () => ({ query: "zoom=3" })],
};

const SECRET = "Behind my shed";

export default function access(world) {
  async function credentials() {
    const email = uniqueEmail();
    await world.visitor.ok("POST", "/auth/code", { email });
    return { email, code: /\d{8}/.exec(world.mails.at(-1).text)[0] };
  }

  async function cast() {
    const [town, neighbour] = [await world.town(), await world.town()];
    const removedStaff = await world.staffOf(town);
    await world.store.accounts.update(removedStaff.id, { role: "citizen", municipalityId: null });
    return {
      town,
      neighbour,
      credentials,
      visitor: world.visitor,
      owner: await world.citizen(),
      otherCitizen: await world.citizen(),
      ownStaff: town.staff,
      neighbouringStaff: neighbour.staff,
      removedStaff,
    };
  }

  it("has a row for every route", async () => {
    const { paths } = await world.visitor.get("/openapi.json");
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    assert.deepEqual(Object.keys(TABLE).sort(), routes.sort());
    const served = world.server.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
    assert.equal(served.length, routes.length, "A route is hidden from the description.");
  });

  for (const [route, [statuses, prepare]] of Object.entries(TABLE)) {
    it(`${route} answers each caller, and outsiders learn and change nothing`, async () => {
      const [method, path] = route.split(" ");
      const people = await cast();
      const secrets = { note: SECRET, suggestion: { name: "Broken bench", reason: SECRET } };
      const reports = await Promise.all(
        CALLERS.map(() => people.owner.report(people.town, secrets)),
      );
      for (const [index, caller] of CALLERS.entries()) {
        const report = reports[index];
        const { id = report.id, query = "", body } = (await prepare?.({ ...people, report })) ?? {};
        const before = await world.store.reports.file(report.id);

        const reply = await people[caller].call(
          method,
          `${path.replace(/{\w+}/, id)}?${query}`,
          body,
        );
        const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
        assert.equal(reply.status, statuses[index], `${caller} got ${reply.status} ${text}`);
        if (caller === "owner" || caller === "ownStaff") continue;
        assert.ok(!text.includes(SECRET) && !text.includes(people.owner.id), caller);
        assert.deepEqual(await world.store.reports.file(report.id), before, caller);
      }
    });
  }
}
