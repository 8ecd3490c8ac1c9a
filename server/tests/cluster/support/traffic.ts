import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { apiClient, photoForm, plainImage } from "../../support/client";
import { until } from "../../support/until";

const CITIZENS_AT_ONCE = 12;
const REPORTS_EACH = 20;
const HANG_MS = 90_000;

/** What becomes of the reports, in turn, and the points that follow the first 10. */
const FATES = [
  { moves: [], points: 0 },
  { moves: ["false"], points: -35 },
  { moves: ["acknowledged"], points: 20 },
  { moves: [], points: 0, message: "Which side of the street?" },
  { moves: ["acknowledged", "resolved"], points: 50 },
  { moves: [], points: 0 },
  { moves: [], points: -10, deleted: true },
];

/** Of different widths, so that one report's photo is not taken for another's. */
const PHOTOS = await Promise.all(
  Array.from({ length: 97 }, async (_, n) => {
    const width = 16 + n;
    return { width, jpeg: await plainImage(width, 16).jpeg().toBuffer() };
  }),
);

/** Citizens who sign in and report, and staff who act, all trying again as the app does. */
export function startTraffic(cluster, town) {
  const [reports, citizens, outages] = [[], [], []];
  let [calls, visitors, stopping] = [0, 0, false];

  /** Gives nothing if the call should be made again. */
  async function attempt(person, ...call) {
    const server = cluster.servers[calls++ % 2];
    const answered = new AbortController();
    const reply = await Promise.race([
      apiClient(server.origin, person?.session)
        .call(...call)
        .catch((error) => {
          if (!server.child.killed) throw error;
        }),
      sleep(HANG_MS, null, { signal: answered.signal }).then(() => assert.fail(`${call[1]} hangs`)),
    ]).finally(() => answered.abort());
    if (reply?.status !== 503) return reply;
    outages.push({ server, message: reply.body.message });
  }

  /** `ifDone` is the refusal that a repeat gets when an attempt worked but its reply was lost. */
  async function insist(person, call, ifDone) {
    let attempts = 0;
    const { status, body } = await until(`${call[1]} is answered`, () => {
      attempts++;
      return attempt(person, ...call);
    });
    const fine = status < 300 || (attempts > 1 && status === ifDone);
    assert.ok(fine, `${call[1]} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  async function signIn() {
    const email = `citizen${++visitors}@example.org`;
    const client = { "x-forwarded-for": `2001:db8:${visitors.toString(16)}::1` };
    await insist(null, ["POST", "/auth/code", { email }, client]);
    const code = cluster.mail.codeFor(email);
    const session = await insist(null, ["POST", "/auth/session", { email, code }], 401);
    return session.token ? { id: session.user.id, session, score: 0 } : signIn();
  }

  async function sendReport(citizen, fate) {
    const { width, jpeg } = PHOTOS[calls % PHOTOS.length];
    const { photoKey } = await insist(citizen, ["POST", "/media", photoForm(jpeg)]);
    const draft = await cluster.visitor.draft(town, { photoKey });
    const { id } = await insist(citizen, ["POST", "/reports", draft]);
    reports.push({ ...fate, id, userId: citizen.id, photoKey, width });

    const path = `/reports/${id}`;
    for (const status of fate.moves) {
      await insist(town.staff, ["POST", `${path}/status`, { status, note: "Seen on site" }], 409);
    }
    if (fate.message) {
      await insist(town.staff, [
        "POST",
        `${path}/messages`,
        { id: randomUUID(), body: fate.message },
      ]);
    }
    if (fate.deleted) await insist(citizen, ["DELETE", path], 404);
    citizen.score = Math.max(0, citizen.score + 10 + fate.points);
  }

  async function oneCitizenAfterAnother() {
    while (!stopping) {
      const citizen = await signIn();
      citizens.push(citizen);
      for (let sent = 0; sent < REPORTS_EACH && !stopping; sent++) {
        await sendReport(citizen, FATES[sent % FATES.length]);
      }
    }
  }

  const running = Promise.all(Array.from({ length: CITIZENS_AT_ONCE }, oneCitizenAfterAnother));
  running.catch(() => (stopping = true));

  return {
    /** Every report that a server accepted, with what then became of it. */
    reports,
    /** Each with the score that they should have. */
    citizens,
    /** Every answer of 503. */
    outages,
    /** Fails as soon as the traffic does. */
    until: (what, check) => until(what, () => (stopping ? running : check()), 600_000),
    stop() {
      stopping = true;
      return running;
    },
  };
}
