import { dueAt, nextDelivery } from "@/stores/delivery";

const NOW = 1_000_000;
const REQUESTED = { type: "requested" };
const FAILED = { type: "failed" };
const WOKEN = { type: "woken" };
const LIMITED = { type: "limited", retryAfterMs: 3_600_000 };
const REFUSED = { type: "refused", reason: "This area is not covered yet" };
const FIVE_FAILURES = Array(5).fill(FAILED);

/** Returns the state of a submitted report after `events`. */
const applyEvents = (...events) =>
  [REQUESTED, ...events].reduce((state, event) => nextDelivery(state, event, NOW), null);

it("makes a submitted report due immediately", () => {
  expect(dueAt(applyEvents())).toBeLessThanOrEqual(NOW);
});

it("never makes an unsubmitted draft due", () => {
  expect(dueAt(nextDelivery(null, WOKEN, NOW))).toBe(Infinity);
});

it.each([
  [1, 30],
  [2, 60],
  [3, 120],
  [4, 240],
])("backs off after failure %i for %i s", (failureCount, expectedSeconds) => {
  const state = applyEvents(...Array(failureCount).fill(FAILED));
  expect(dueAt(state)).toBe(NOW + expectedSeconds * 1000);
});

it("stops after the fifth failure, even if the device reconnects", () => {
  const state = applyEvents(...FIVE_FAILURES, WOKEN);
  expect(state).toEqual({ state: "failed" });
  expect(dueAt(state)).toBe(Infinity);
});

it("resets the failure count on a manual retry", () => {
  expect(applyEvents(...FIVE_FAILURES, REQUESTED)).toEqual(applyEvents());
});

it("cancels the backoff on reconnecting, and keeps the failure count", () => {
  const state = applyEvents(FAILED, FAILED, WOKEN);
  expect(dueAt(state)).toBeLessThanOrEqual(NOW);
  expect(state.failures).toBe(2);
});

it("waits for Retry-After, even if the device reconnects", () => {
  expect(dueAt(applyEvents(LIMITED, WOKEN))).toBe(NOW + LIMITED.retryAfterMs);
});

it("waits 30 s after a 429 without Retry-After", () => {
  expect(dueAt(applyEvents({ type: "limited" }))).toBe(NOW + 30_000);
});

it("does not count a 429 as a failure", () => {
  expect(applyEvents(FAILED, LIMITED, LIMITED).failures).toBe(1);
});

it("keeps the reason of a permanent refusal, and does not retry", () => {
  const state = applyEvents(REFUSED, WOKEN);
  expect(state).toEqual({ state: "refused", reason: REFUSED.reason });
  expect(dueAt(state)).toBe(Infinity);
});
