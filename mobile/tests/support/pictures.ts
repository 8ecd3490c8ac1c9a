import { File, Paths } from "expo-file-system";

let written = 0;

/** A picture is a file in expo-file-system's in-memory cache folder that describes one. */
export function writePicture(picture) {
  const file = new File(Paths.cache, `${++written}.jpg`);
  file.write(JSON.stringify(picture));
  return file.uri;
}

export const readPicture = (uri) => JSON.parse(new File(uri).textSync());
