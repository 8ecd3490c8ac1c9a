import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { drawing } from "@townmend/dev/demo/pictures";
import sharp from "sharp";
import { CAMERA_FILE } from "./chromium";

/** A pothole at dusk: dark and flat enough for the enhancement to have work to do. */
export default async function writeCameraFile(): Promise<void> {
  await mkdir(dirname(CAMERA_FILE), { recursive: true });
  await sharp(Buffer.from(drawing("Pothole")))
    .removeAlpha()
    .linear(0.55, 8)
    .jpeg()
    .toFile(CAMERA_FILE);
}
