import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";
import type { LaunchOptions } from "@playwright/test";

/** The picture that the browser's camera shows unless a test brings its own. */
export const CAMERA_FILE = fileURLToPath(new URL("../.cache/camera.mjpeg", import.meta.url));

function findChromium(): string {
  const found = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)),
    )
    .find(existsSync);
  if (!found)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM to its executable.");
  return found;
}

/** `cameraFile` is a JPEG whose name ends in .mjpeg. */
export function chromiumOptions(cameraFile: string = CAMERA_FILE): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM ?? findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${cameraFile}`,
      "--enable-unsafe-swiftshader",
      "--disable-quic",
    ],
  };
}
