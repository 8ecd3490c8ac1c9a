import { PHOTO } from "@townmend/core";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { sendingSize } from "./size";

/** Gives an upright JPEG of the sending size, with no metadata. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  let full: ImageRef | undefined;
  let shrunk: ImageRef | undefined;
  try {
    full = await editor.renderAsync();
    shrunk = await editor.resize(sendingSize(full)).renderAsync();
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO.jpegQuality })).uri;
  } finally {
    // The garbage collector is in no hurry, and 12 megapixels hold 48 MB.
    for (const held of [editor, full, shrunk]) held?.release();
  }
}
