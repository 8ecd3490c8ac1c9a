import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { resolve } from "node:path";

const [folder] = process.argv.slice(2);
const DATA_DIR = folder && resolve(process.env.INIT_CWD ?? "", folder);
if (!DATA_DIR || !existsSync(DATA_DIR)) {
  console.error("Name the folder of real files: npm run test:data -- FOLDER");
  process.exit(1);
}

const tests = readdirSync(import.meta.dirname).filter((file) => file.endsWith(".test.ts"));
const { status } = spawnSync(
  process.execPath,
  ["--import", "tsx", "--test", "--test-reporter=spec", ...tests],
  { cwd: import.meta.dirname, env: { ...process.env, DATA_DIR }, stdio: "inherit" },
);
process.exitCode = status ?? 1;
