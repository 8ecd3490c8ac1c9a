import assert from "node:assert/strict";
import { describe, it } from "node:test";
import sharp from "sharp";
import { assertRefused, photoForm, plainImage } from "./support/client";
import { sharedWorld } from "./support/world";

describe("uploaded photos", () => {
  const world = sharedWorld();
  const upload = async (...form) =>
    (await world.citizen()).call("POST", "/media", photoForm(...form));

  async function stored(image) {
    const citizen = await world.citizen();
    const reply = await citizen.ok("POST", "/media", photoForm(await image.toBuffer()));
    const [full, thumb] = await Promise.all(
      ["full", "thumb"].map((size) => citizen.get(`/media/${reply.photoKey}?size=${size}`)),
    );
    return { ...reply, full, thumb };
  }

  it("are stored upright, whatever the EXIF orientation", async () => {
    // Where the upright picture's top left corner lies in the file, for orientations 1 to 8.
    const corners = [
      "northwest",
      "northeast",
      "southeast",
      "southwest",
      "northwest",
      "southwest",
      "southeast",
      "northeast",
    ];
    const input = await plainImage(16, 16, "#fff").png().toBuffer();
    for (const [index, gravity] of corners.entries()) {
      const file = index < 4 ? plainImage(96, 48, "#000") : plainImage(48, 96, "#000");
      const { width, height, full } = await stored(
        file
          .composite([{ input, gravity }])
          .withMetadata({ orientation: index + 1 })
          .jpeg(),
      );
      const [topLeft] = await sharp(full).raw().toBuffer();
      assert.deepEqual([width, height, topLeft > 200], [96, 48, true], `orientation ${index + 1}`);
    }
  });

  it("are shrunk to 1600 px and never enlarged", async () => {
    const large = await stored(plainImage(3024, 4032).jpeg({ progressive: true }));
    const small = await stored(plainImage(200, 100).jpeg());
    assert.deepEqual(
      [large.width, large.height, small.width, small.height],
      [1200, 1600, 200, 100],
    );
    assert.equal((await sharp(large.thumb).metadata()).height, 320);
  });

  it("become sRGB from greyscale and CMYK", async () => {
    for (const space of ["b-w", "cmyk"]) {
      const { full } = await stored(plainImage(64, 48, "#c33").toColourspace(space).jpeg());
      const [red, green] = await sharp(full).raw().toBuffer();
      assert.deepEqual(
        [(await sharp(full).metadata()).space, red > green + 50],
        ["srgb", space === "cmyk"],
      );
    }
  });

  it("lose their GPS, device and XMP data in every size", async () => {
    const tagged = plainImage()
      .withExif({
        IFD0: { Model: "SecretPhone" },
        IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretOwner</x:xmpmeta>')
      .jpeg();
    assert.ok((await tagged.toBuffer()).includes("SecretPhone"));
    const { full, thumb } = await stored(tagged);
    for (const jpeg of [full, thumb]) {
      const { exif, xmp } = await sharp(jpeg).metadata();
      assert.deepEqual([exif, xmp, jpeg.includes("Secret")], [undefined, undefined, false]);
    }
  });

  it("are refused with the cause named", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 40 };
    const whole = await sharp({ create: { width: 400, height: 300, channels: 3, noise } })
      .jpeg()
      .toBuffer();
    const huge = Buffer.from(whole);
    huge.writeUInt32BE(9000 * 0x10001, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);

    assertRefused(
      await upload(await plainImage().png().toBuffer()),
      422,
      "bad_photo",
      /not a JPEG/,
    );
    assertRefused(await upload(Buffer.alloc(0)), 422, "bad_photo", /not a JPEG/);
    assertRefused(await upload(whole.subarray(0, whole.length / 2)), 422, "bad_photo", /cut short/);
    assertRefused(await upload(whole.subarray(0, 40)), 422, "bad_photo", /cut short/);
    assertRefused(await upload(huge), 422, "bad_photo", /60 megapixels/);
    assertRefused(
      await upload(Buffer.concat([whole], 15 * 2 ** 20 + 1)),
      413,
      "too_large",
      /15 MB/,
    );
    assertRefused(await upload(whole, "picture"), 400, "invalid", /^photo/);
    assertRefused(
      await (await world.citizen()).call("POST", "/media", {}),
      400,
      "invalid",
      /^photo/,
    );
  });
});
