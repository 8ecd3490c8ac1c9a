import type { Size } from "./size";

/** Somewhere off screen to draw one photo at its full size. */
export interface Surface {
  gl: WebGLRenderingContext;
  size: Size;
  /** The photo, in the form that this platform's `texImage2D` takes. */
  photo: TexImageSource;
  /** Saves what was drawn as a JPEG, and gives its URI. */
  save(): Promise<string>;
  close(): void;
}
