import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromiumOptions } from "./chromium";
import { test as base } from "./fixtures";

/** For tests that supply the image of Chromium's fake camera. */
export const test = base.extend({
  cameraFile: [
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), "townmend-camera-"));
      await provide(join(directory, "camera.mjpeg"));
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: ({ cameraFile }, provide) => provide(chromiumOptions(cameraFile)),

  /** Takes a JPEG buffer. Chromium caches the first resolution, so use one per spec file. */
  setCameraImage: ({ cameraFile }, provide) =>
    provide(async (jpeg) => {
      // Unlinked first, because Chromium may still have the previous file memory-mapped.
      await rm(cameraFile, { force: true });
      await writeFile(cameraFile, jpeg);
    }),
});
