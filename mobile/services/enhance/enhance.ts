import { SECOND_MS } from "@townmend/core";
import { levelsFor, SAMPLING } from "./levels";
import { createPainter } from "./shader";
import { openSurface } from "./surface";
import type { Surface } from "./types";

const SAMPLE_EDGE_PX = 80;
const GIVE_UP_MS = 20 * SECOND_MS;

function drawEnhanced(surface: Surface): void {
  const { gl, size } = surface;
  const paint = createPainter(surface);

  const edge = Math.min(SAMPLE_EDGE_PX, size.width, size.height);
  const sample = new Uint8Array(edge * edge * 4);
  paint(SAMPLING, { width: edge, height: edge });
  gl.readPixels(0, 0, edge, edge, gl.RGBA, gl.UNSIGNED_BYTE, sample);
  // A file that expo-gl cannot read raises no error. It draws as opaque black.
  if (sample.every((value, at) => value === 0 || at % 4 === 3)) {
    throw new Error("The photo came out black.");
  }

  paint(levelsFor(sample, edge), size);
}

async function enhance(uri: string): Promise<string> {
  const surface = await openSurface(uri);
  try {
    drawEnhanced(surface);
    return await surface.save();
  } finally {
    surface.close();
  }
}

/** Gives a copy of a shrunk photo with its levels set and its detail sharpened, or rejects. */
export function enhancePhoto(uri: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("Enhancing took too long.")), GIVE_UP_MS);
    void enhance(uri)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
