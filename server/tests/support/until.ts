import { setTimeout as sleep } from "node:timers/promises";

/** Waits for `check` to give something truthy. The deadline only keeps a failure from hanging. */
export async function until(what, check, deadlineMs = 120_000) {
  for (const deadline = Date.now() + deadlineMs; Date.now() < deadline; await sleep(50)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Gave up waiting until ${what}`);
}
