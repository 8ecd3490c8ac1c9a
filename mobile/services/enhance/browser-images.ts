import { PHOTO } from "@townmend/core";
import type { Size } from "./size";

export function loadImage(uri: string): Promise<HTMLImageElement> {
  // Not image.decode(): Chromium rejects that for a sound picture when it is short of memory.
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error("The photo cannot be read."));
    image.src = uri;
  });
}

export function createCanvas({ width, height }: Size): HTMLCanvasElement {
  return Object.assign(document.createElement("canvas"), { width, height });
}

/** Gives a blob: URL. */
export async function saveJpeg(canvas: HTMLCanvasElement): Promise<string> {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", PHOTO.jpegQuality),
  );
  if (!blob) throw new Error("The photo cannot be saved.");
  return URL.createObjectURL(blob);
}
