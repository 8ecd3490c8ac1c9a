import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const MOBILE = fileURLToPath(new URL("../../mobile/", import.meta.url));

const tool =
  (name) =>
  async (args, { cwd = MOBILE, settings } = {}) => {
    const script = createRequire(MOBILE).resolve(`expo/bin/${name}`);
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
    return (await promisify(execFile)(process.execPath, [script, ...args], { cwd, env })).stdout;
  };

/** Each runs one of Expo's commands, and gives what it printed. */
export const expo = tool("cli");
export const autolinking = tool("autolinking");
