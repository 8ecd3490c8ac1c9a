import { createCanvas, loadImage, saveJpeg } from "./browser-images";
import { sendingSize } from "./size";

/** The browser scales it, because expo-image-manipulator would visit each pixel in JavaScript. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const image = await loadImage(uri);
  const canvas = createCanvas(sendingSize(image));
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("This browser cannot draw pictures.");
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return saveJpeg(canvas);
}
