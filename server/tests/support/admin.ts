import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mock } from "node:test";
import { fileURLToPath } from "node:url";
import { runCommand } from "../../src/admin/run-command";

const MAIN = fileURLToPath(new URL("../../src/admin/main.ts", import.meta.url));

function inOwnProcess(args, settings) {
  const options = { env: { ...process.env, ...settings }, maxBuffer: Infinity };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ["--import", "tsx", MAIN, ...args],
      options,
      (error, stdout, stderr) => resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Saves the second that starting a process takes. One command at a time. */
export async function inThisProcess(args, settings) {
  const { env } = process;
  const printed = { stdout: "", stderr: "" };
  mock.method(console, "log", (text) => (printed.stdout += `${text}\n`));
  mock.method(console, "error", (text) => (printed.stderr += `${text}\n`));
  process.env = { ...env, ...settings };
  const status = await runCommand(args);
  process.env = env;
  mock.restoreAll();
  return { status, ...printed };
}

/** The operator's command line, as npm would run it from `folder`. */
export function adminOn(databaseUrl, folder = process.cwd(), run = inOwnProcess) {
  const settings = { DATABASE_URL: databaseUrl, INIT_CWD: folder };
  return {
    /** Gives what the command printed. */
    async ok(...args) {
      const { status, stdout, stderr } = await run(args, settings);
      assert.equal(status, 0, stderr);
      return stdout;
    },
    async refused(message, ...args) {
      const { status, stdout, stderr } = await run(args, settings);
      assert.equal(status, 1, stdout);
      assert.match(stderr, message);
      assert.doesNotMatch(stderr, /^\s+at /m);
    },
  };
}
