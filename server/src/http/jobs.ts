import { setTimeout as sleep } from "node:timers/promises";
import type { Api } from "./api";

/** Runs `job` again and again while the server listens. Several servers may run it at once. */
export function repeatWhileListening(api: Api, pauseMs: number, job: () => Promise<void>): void {
  const closing = new AbortController();
  const { signal } = closing;
  let running: Promise<void> | undefined;

  async function loop(): Promise<void> {
    while (!signal.aborted) {
      await job().catch((error: unknown) => api.log.error(error));
      await sleep(pauseMs, undefined, { signal }).catch(() => "woken by closing");
    }
  }

  api.addHook("onListen", async () => {
    running = loop();
  });
  api.addHook("onClose", async () => {
    closing.abort();
    await running;
  });
}
