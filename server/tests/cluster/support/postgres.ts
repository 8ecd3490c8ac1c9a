import { execFile, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { until } from "../../support/until";

const outputOf = (program, ...args) => execFileSync(program, args, { encoding: "utf8" }).trim();

const PROGRAMS = outputOf("pg_config", "--bindir");

// PostgreSQL refuses to run as root.
const USER = process.getuid?.() === 0 && {
  uid: Number(outputOf("id", "-u", "postgres")),
  gid: Number(outputOf("id", "-g", "postgres")),
};

/** An empty PostgreSQL instance of its own, on a socket in a temporary folder. */
export async function startPostgres() {
  const dir = await mkdtemp(join(tmpdir(), "townmend-pg-"));
  if (USER) await chown(dir, USER.uid, USER.gid);
  const password = randomUUID();
  const env = {
    PGDATA: "data",
    PGHOST: dir,
    PGUSER: "postgres",
    PGPASSWORD: password,
    LC_ALL: "C",
  };
  const options = { ...USER, cwd: dir, env };
  const run = (program, ...args) => promisify(execFile)(join(PROGRAMS, program), args, options);
  let postgres, exited;

  async function start() {
    const args = ["-k", dir, "-c", "listen_addresses=", "-c", "fsync=off"];
    postgres = spawn(join(PROGRAMS, "postgres"), args, { ...options, stdio: "ignore" });
    exited = once(postgres, "exit");
    await until("PostgreSQL answers", () => run("pg_isready").catch(() => false));
  }

  /** SIGINT is an orderly shutdown. SIGQUIT is a crash, which the next start recovers from. */
  function stop(signal) {
    postgres.kill(signal);
    return exited;
  }

  await writeFile(join(dir, "password"), password);
  await run("initdb", "-U", "postgres", "-E", "UTF8", "-A", "password", "--pwfile=password", "-N");
  await start();
  process.once("exit", () => stop("SIGQUIT"));

  const urlOf = (role, host = encodeURIComponent(dir)) =>
    `postgres://${role}:${password}@${host}/townmend`;
  const createRole = (role) =>
    run("psql", "-c", `CREATE ROLE ${role} LOGIN PASSWORD '${password}'`);
  return {
    run,
    start,
    stop,
    dir,
    urlOf,
    url: urlOf("townmend"),
    socket: join(dir, ".s.PGSQL.5432"),
    createRole,

    /** As the manual has it: a plain role that owns its database. */
    async createDatabase() {
      await createRole("townmend");
      await run("createdb", "--owner", "townmend", "townmend");
      await run("psql", "-d", "townmend", "-c", "CREATE EXTENSION postgis");
    },

    close: () => stop("SIGQUIT").then(() => rm(dir, { recursive: true })),
  };
}
