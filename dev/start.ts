import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { LOGIN_LIST } from "./mailbox";
import { buildDevServer } from "./server";

// Every interface by default, so that a phone on the same network reaches the API.
const {
  DATABASE_URL: databaseUrl,
  HOST = "0.0.0.0",
  PORT = "3000",
  APP_PORT = "8081",
} = process.env;

async function run(): Promise<void> {
  console.log(
    databaseUrl
      ? "Preparing the demo on the PostgreSQL at DATABASE_URL…"
      : "DATABASE_URL is not set, so the demo runs on the in-memory store. Preparing it…",
  );
  const { server, close } = await buildDevServer({
    databaseUrl,
    onMail: (line) => console.log(`\n${line}\n`),
  });
  await server.listen({ host: HOST, port: Number(PORT) });

  console.log(`
Open Townmend at http://localhost:${APP_PORT}
or, on a phone on this network, scan the code below with Expo Go.

Sign in as
${LOGIN_LIST}
Sign-in codes appear here and at http://localhost:${PORT}/mailbox
`);

  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const bundler = spawn(process.execPath, [expoCli, "start", "--port", APP_PORT], {
    cwd: new URL("mobile", import.meta.url),
    stdio: "inherit",
    env: {
      ...process.env,
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_PORT: PORT,
    },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.on(signal, () => bundler.kill(signal));
  await once(bundler, "exit");
  await close();
  process.exitCode = bundler.exitCode ?? 0;
}

await run().catch(({ message, cause }: Error) => {
  console.error(message, cause instanceof Error ? `(${cause.message})` : "");
  process.exit(1);
});
