import { spawn } from "node:child_process";
import { randomInt, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { AwsClient } from "aws4fetch";
import { probePhotoStore } from "../../../src/media/photo-store";
import { s3PhotoStore } from "../../../src/media/s3-photo-store";
import { until } from "../../support/until";

const PARTS = ["master", "volume", "filer", "s3"];
const PORT_FLAGS = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

/** SeaweedFS takes no port 0. These lie below those that the system hands out by itself. */
async function freePorts() {
  const ports = new Set();
  while (ports.size < PORT_FLAGS.length) {
    const port = randomInt(20_000, 30_000);
    const probe = createServer().listen(port, "127.0.0.1");
    await once(probe, "listening").then(
      () => ports.add(port),
      () => "taken",
    );
    probe.close();
  }
  return Object.fromEntries([...ports].map((port, index) => [PORT_FLAGS[index], port]));
}

/** A SeaweedFS of its own on loopback, with one bucket that takes only signed requests. */
export async function startSeaweedFs() {
  const dir = await mkdtemp(join(tmpdir(), "townmend-s3-"));
  const [accessKey, secretKey] = ["townmend", randomUUID()];
  const identity = {
    name: "townmend",
    credentials: [{ accessKey, secretKey }],
    actions: ["Admin"],
  };
  await writeFile(join(dir, "s3.json"), JSON.stringify({ identities: [identity] }));

  const flags = {
    ...(await freePorts()),
    dir,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.peers": "none",
    "volume.max": 32,
    "volume.minFreeSpace": "10MiB",
    "filer.localSocket": join(dir, "filer.sock"),
    s3: true,
    "s3.config": join(dir, "s3.json"),
    "s3.localSocket": join(dir, "s3.sock"),
    "s3.port.iceberg": 0,
  };
  const options = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const weed = spawn("weed", ["-logtostderr", "server", ...options], {
    cwd: dir,
    env: { PATH: process.env.PATH, HOME: dir, TMPDIR: dir },
    stdio: ["ignore", "ignore", "pipe"],
  });
  await once(weed, "spawn").catch((cause) => {
    throw new Error("These tests need SeaweedFS's program, weed, on PATH.", { cause });
  });
  const log = text(weed.stderr);
  process.once("exit", () => weed.kill("SIGKILL"));

  const bucket = {
    url: `http://127.0.0.1:${flags["s3.port"]}/photos`,
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  };
  const client = new AwsClient({ ...bucket, service: "s3", retries: 0 });
  const probe = () => probePhotoStore(s3PhotoStore(bucket));
  // Twice, because a new SeaweedFS takes one file and then warms up for 15 seconds.
  await until("SeaweedFS takes files", async () => {
    if (weed.exitCode !== null) throw new Error(await log);
    return client
      .fetch(bucket.url, { method: "PUT" })
      .then(probe)
      .then(probe)
      .then(
        () => true,
        () => false,
      );
  });

  return {
    bucket,
    port: flags["s3.port"],
    async filesOf(photoKey) {
      const listing = await client.fetch(`${bucket.url}?list-type=2&prefix=${photoKey}`);
      return (await listing.text()).match(/(?<=<Key>)[^<]+/g) ?? [];
    },
    async close() {
      weed.kill("SIGKILL");
      await log;
      // No flag moves these sockets into the folder.
      for (const part of PARTS) {
        await rm(`/tmp/seaweedfs-${part}-grpc-${flags[`${part}.port.grpc`]}.sock`, { force: true });
      }
      await rm(dir, { recursive: true });
    },
  };
}
