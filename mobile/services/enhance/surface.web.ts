import { createCanvas, loadImage, saveJpeg } from "./browser-images";
import type { Surface } from "./types";

export async function openSurface(uri: string): Promise<Surface> {
  const photo = await loadImage(uri);
  const canvas = createCanvas(photo);
  const gl = canvas.getContext("webgl", { antialias: false, depth: false });
  if (!gl) throw new Error("This browser has no WebGL.");
  return {
    gl,
    size: { width: photo.width, height: photo.height },
    photo,
    async save() {
      const saved = await saveJpeg(canvas);
      // A lost context saves without complaint, as a black picture.
      if (gl.isContextLost()) throw new Error("The graphics context was lost.");
      return saved;
    },
    close: () => gl.getExtension("WEBGL_lose_context")?.loseContext(),
  };
}
