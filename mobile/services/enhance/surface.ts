import { PHOTO } from "@townmend/core";
import { GLView } from "expo-gl";
import { ImageManipulator } from "expo-image-manipulator";
import { PixelRatio, Platform } from "react-native";
import type { Size } from "./size";
import type { Surface } from "./types";

async function measure(uri: string): Promise<Size> {
  const editor = ImageManipulator.manipulate(uri);
  const image = await editor.renderAsync().finally(() => editor.release());
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

/** A context without a view has nothing to draw into until it is given this. */
function bindFramebuffer(gl: WebGLRenderingContext, { width, height }: Size): WebGLFramebuffer {
  const target = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, target);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, target, 0);
  return framebuffer;
}

/**
 * iOS rounds a snapshot down to whole points and resamples it to fit, which blurs it: 1600 px
 * become 1599 at a pixel ratio of 3. Cropping those one or two pixels avoids the resampling.
 */
function getSnapshotSize({ width, height }: Size): Size {
  const stepPx = Platform.OS === "ios" ? PixelRatio.get() : 1;
  return { width: width - (width % stepPx), height: height - (height % stepPx) };
}

export async function openSurface(uri: string): Promise<Surface> {
  const size = await measure(uri);
  const gl = await GLView.createContextAsync();
  const framebuffer = bindFramebuffer(gl, size);
  return {
    gl,
    size,
    // expo-gl reads the file itself, which WebGL's types have no word for.
    photo: { localUri: uri } as unknown as TexImageSource,
    async save() {
      gl.flushEXP();
      const { localUri } = await GLView.takeSnapshotAsync(gl, {
        framebuffer,
        rect: { x: 0, y: 0, ...getSnapshotSize(size) },
        format: "jpeg",
        compress: PHOTO.jpegQuality,
      });
      return localUri;
    },
    close: () => void GLView.destroyContextAsync(gl),
  };
}
