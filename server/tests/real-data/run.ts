import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { resolve } from "node:path";

const [folder] = process.argv.slice(2);
const DATA_DIR = folder && resolve(process.env.INIT_CWD ?? "", folder);
if (!DATA_DIR || !existsSync(DATA_DIR)) {
  console.error("Name the folder of real files: npm run test:data -- FOLDER");
  process.exit(1);
}

const ROOT = resolve(import.meta.dirname, "../../..");

/** Runs a shell command with DATA_DIR set, and returns whether it exited with status 0. */
function runCommand(command, cwd) {
  const env = { ...process.env, DATA_DIR };
  return spawnSync(command, { cwd, env, shell: true, stdio: "inherit" }).status === 0;
}

const testFiles = readdirSync(import.meta.dirname).filter((file) => file.endsWith(".test.ts"));
const passed =
  runCommand(
    `node --import tsx --test --test-reporter=spec ${testFiles.join(" ")}`,
    import.meta.dirname,
  ) &&
  runCommand("npm run build", ROOT) &&
  runCommand("npm exec -w e2e -- playwright test --config real-data/playwright.config.ts", ROOT);
process.exitCode = passed ? 0 : 1;
