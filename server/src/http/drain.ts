import { SECOND_MS } from "@townmend/core";
import type { Api } from "./api";

const GRACE_MS = 25 * SECOND_MS;
const CHECK_EVERY_MS = 50;

/**
 * On closing, hangs up once the running requests are answered or their grace is over. Left to
 * itself, Node would wait for every client that keeps its connection open.
 */
export function drainOnClose(api: Api): void {
  let running = 0;
  api.server.on("request", (_request, response) => {
    running++;
    response.once("close", () => running--);
  });

  let check: NodeJS.Timeout | undefined;
  api.addHook("preClose", async () => {
    const deadline = Date.now() + GRACE_MS;
    check = setInterval(() => {
      if (running === 0 || Date.now() > deadline) api.server.closeAllConnections();
    }, CHECK_EVERY_MS);
  });
  api.addHook("onClose", async () => clearInterval(check));
}
