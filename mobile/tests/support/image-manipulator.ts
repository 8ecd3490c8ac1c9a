import { readPicture, writePicture } from "./pictures";

/** The native objects that have not been released. */
export const held = new Set();

function shared(members) {
  const object = { ...members, release: () => held.delete(object) };
  held.add(object);
  return object;
}

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate(uri) {
    let size;
    return shared({
      resize(to) {
        size = to;
        return this;
      },
      async renderAsync() {
        const picture = { ...readPicture(uri), ...size };
        const saveAsync = async (options) => ({ uri: writePicture({ ...picture, ...options }) });
        return shared({ ...picture, saveAsync });
      },
    });
  },
};
