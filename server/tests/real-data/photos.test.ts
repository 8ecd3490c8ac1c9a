import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, it } from "node:test";
import sharp from "sharp";
import { sharedWorld } from "../support/world";
import { DATA_DIR } from "./folder";

const PHOTOS = join(DATA_DIR, "photos");
const FILES = (await readdir(PHOTOS, { recursive: true })).filter((file) => file.endsWith(".jpg"));
assert.ok(FILES.length > 0);

/** Decodes in full first, since shrinking a JPEG while loading shifts it a little. */
async function sketch(image) {
  const { data, info } = await image
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(8, 8, { fit: "fill" }).raw().toBuffer();
}

describe("real photos", () => {
  const world = sharedWorld();

  for (const file of FILES) {
    it(`stores ${file} upright, in sRGB, within 1600 px and without metadata`, async () => {
      const photo = await readFile(join(PHOTOS, file));
      const citizen = await world.citizen();
      const report = await citizen.report(await world.town(), { photo });

      const original = (await sharp(photo).metadata()).autoOrient;
      const scale = Math.min(1, 1600 / Math.max(original.width, original.height));
      const size = [original.width, original.height].map((edge) => Math.round(edge * scale));
      assert.deepEqual([report.photoWidth, report.photoHeight], size);

      const upright = await sketch(sharp(photo).autoOrient());
      for (const query of ["", "?size=thumb"]) {
        const served = sharp(await citizen.get(`/media/${report.photoKey}${query}`));
        const { width, height, space, channels, orientation, exif, xmp, iptc } =
          await served.metadata();
        if (!query) assert.deepEqual([width, height], size);
        assert.deepEqual([space, channels], ["srgb", 3]);
        assert.equal(orientation ?? exif ?? xmp ?? iptc, undefined);

        const difference = (await sketch(served)).reduce(
          (sum, value, index) => sum + Math.abs(value - upright[index]),
          0,
        );
        assert.ok(
          difference / upright.length < 4,
          `differs by ${difference / upright.length} a channel`,
        );
      }
    });
  }
});
