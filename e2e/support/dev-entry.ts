import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect } from "@playwright/test";
import getPort from "get-port";

const STARTUP_TIMEOUT_MS = 200_000;

/** Starts the script of `npm run dev` on free loopback ports. An empty `databaseUrl` selects the in-memory store. */
export async function startDevEntry(databaseUrl) {
  const apiPort = await getPort();
  const appPort = await getPort();
  const origin = `http://127.0.0.1:${appPort}`;
  const child = spawn(process.execPath, ["--import", "tsx", "dev/start.ts"], {
    cwd: new URL("../..", import.meta.url),
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: apiPort,
      APP_PORT: appPort,
      CI: "1",
    },
  });
  const exitEvent = once(child, "exit");

  async function stopProcess() {
    child.kill();
    await exitEvent;
  }

  async function readSignInCode(email) {
    const response = await fetch(`http://127.0.0.1:${apiPort}/mailbox`);
    return new RegExp(`Mail to ${email}: .*?(\\d+)`).exec(await response.text())[1];
  }

  try {
    await expect(() => fetch(origin)).toPass({ timeout: STARTUP_TIMEOUT_MS });
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return { origin, codeFor: readSignInCode, stopProcess };
}
