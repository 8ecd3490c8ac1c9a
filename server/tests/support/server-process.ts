import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const BUNDLE = fileURLToPath(new URL("../../dist/main.js", import.meta.url));

export interface ServerProcess {
  origin: string;
  child: ChildProcess;
  /** Every line it has printed. */
  output: string[];
  stop: (signal?: NodeJS.Signals) => Promise<unknown>;
}

/** Starts the production bundle on a free loopback port, as `npm start` does. */
export async function startServerProcess(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, [BUNDLE], {
    env: {
      HOST: "127.0.0.1",
      PORT: "0",
      PUBLIC_URL: "http://127.0.0.1",
      MAIL_FROM: "townmend@example.org",
      ...settings,
    },
  });
  const closed = once(child, "close");
  const output: string[] = [];

  const origin = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        output.push(line);
        const address = /listening on (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(output.join("\n"))), reject);
  });

  return {
    origin,
    child,
    output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return closed;
    },
  };
}
