import { readFile } from "node:fs/promises";
import { PHOTO, type PhotoSize } from "@townmend/core";
import pLimit from "p-limit";
import sharp, { type OutputInfo, type Sharp } from "sharp";
import { Refusal, unavailable } from "../refusal";

interface PreparedPhoto {
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_WAITING = 200;

// Each photo is seen once, so a cache would only hold memory.
sharp.cache(false);

// Two at a time bounds memory, and leaves two of Node's four I/O threads to serve reads.
const inTurn = pLimit(2);

// A progressive JPEG is decoded whole, at up to 8 bytes a pixel, where others go by in strips.
const alone = pLimit(1);

function fitWithin(image: Sharp, edge: number): Sharp {
  return image.resize(edge, edge, { fit: "inside", withoutEnlargement: true });
}

function encode(image: Sharp): Promise<Buffer> {
  return image.jpeg({ quality: PHOTO.jpegQuality * 100 }).toBuffer();
}

function refuseDamaged(cause: unknown): never {
  throw new Refusal("bad_photo", "The photo is damaged or was cut short.", { cause });
}

function decode(image: Sharp): Promise<{ data: Buffer; info: OutputInfo }> {
  return fitWithin(image, PHOTO.longEdgePx)
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
}

async function prepare(path: string): Promise<PreparedPhoto> {
  const upload = await readFile(path);
  // Checked here so that no upload ever reaches a decoder for another format.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Refusal("bad_photo", "The photo is not a JPEG.");
  }

  const image = sharp(upload, { autoOrient: true, failOn: "truncated", limitInputPixels: false });
  const declared = await image.metadata().catch(refuseDamaged);
  if (declared.width * declared.height > PHOTO.maxPixels) {
    throw new Refusal("bad_photo", `The photo has more than ${PHOTO.maxPixels / 1e6} megapixels.`);
  }

  // Only bare sRGB pixels go on from here, so no metadata can reach a stored file.
  const { data, info } = await (declared.isProgressive ? alone(decode, image) : decode(image));
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });

  const full = await encode(pixels());
  const thumb = await encode(fitWithin(pixels(), PHOTO.thumbEdgePx));
  return { width, height, files: { full, thumb } };
}

/** Turns an uploaded file into the upright, bounded JPEGs that are stored. */
export function preparePhoto(path: string): Promise<PreparedPhoto> {
  if (inTurn.pendingCount >= MAX_WAITING) throw unavailable("Uploading");
  return inTurn(prepare, path);
}
