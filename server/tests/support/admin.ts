import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

const MAIN = fileURLToPath(new URL("../../src/admin/main.ts", import.meta.url));

/** Runs the operator's command line in a process of its own, as npm would from `folder`. */
export function adminOn(databaseUrl, folder = process.cwd()) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: folder };
  const run = (args) =>
    new Promise((resolve) => {
      execFile(
        process.execPath,
        ["--import", "tsx", MAIN, ...args],
        { env, maxBuffer: Infinity },
        (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
      );
    });

  return {
    /** Gives what the command printed. */
    async ok(...args) {
      const { status, stdout, stderr } = await run(args);
      assert.equal(status, 0, stderr);
      return stdout;
    },
    async refused(message, ...args) {
      const { status, stdout, stderr } = await run(args);
      assert.equal(status, 1, stdout);
      assert.match(stderr, message);
      assert.doesNotMatch(stderr, /^\s+at /m);
    },
  };
}
