import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { describe, it } from "node:test";
import { promisify } from "node:util";
import sharp from "sharp";
import { photoForm } from "../support/client";
import { until } from "../support/until";
import { sharedCluster } from "./support/cluster";

async function residentMegabytes({ pid }) {
  const { stdout } = await promisify(execFile)("ps", ["-o", "rss=", "-p", pid]);
  return Math.round(Number(stdout) / 1024);
}

describe("fifty 12-megapixel uploads at once", () => {
  const cluster = sharedCluster();

  // A progressive JPEG is decoded whole, and so takes the most memory.
  for (const kind of ["baseline", "progressive"]) {
    it(`keep a server under 1 GB while reads go on, as ${kind} JPEGs`, async (test) => {
      const noise = { type: "gaussian", mean: 128, sigma: 30 };
      const jpeg = await sharp({ create: { width: 4032, height: 3024, channels: 3, noise } })
        .jpeg({ quality: 97, progressive: kind === "progressive" })
        .withMetadata({ orientation: 6 })
        .toBuffer();
      const form = photoForm(jpeg);
      const citizens = await Promise.all(Array.from({ length: 50 }, () => cluster.citizen()));
      const { id, photoKey } = await citizens[0].report(await cluster.town());

      let [answered, peak] = [0, 0];
      const uploads = Promise.all(
        citizens.map((citizen) => citizen.call("POST", "/media", form).finally(() => answered++)),
      );
      const readsAfter = new Set();
      await until(
        "all are answered",
        async () => {
          await cluster.visitor.get(`/portal/reports/${id}`);
          await cluster.visitor.get(`/media/${photoKey}`);
          readsAfter.add(answered);
          peak = Math.max(peak, await residentMegabytes(cluster.servers[0].child));
          return answered === citizens.length;
        },
        600_000,
      );

      test.diagnostic(`${(jpeg.length / 2 ** 20).toFixed(1)} MB each, ${peak} MB at the peak`);
      for (const { status, body } of await uploads)
        assert.deepEqual([status, body.height], [201, 1600]);
      assert.ok(peak > 0 && peak < 1000, `The server took ${peak} MB`);
      assert.ok(readsAfter.size >= 10, "Reads waited for the uploads");
    });
  }
});
