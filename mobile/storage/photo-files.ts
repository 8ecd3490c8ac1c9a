import { Directory, File, Paths } from "expo-file-system";

/** Unsent photos, found by name alone: an update may move the app's folder. */
export interface PhotoFiles {
  keep(name: string, uri: string): Promise<void>;
  /** A URI to show or upload, or undefined if the photo is gone. */
  locate(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
}

// The system empties the cache folder when it likes, but never the documents folder.
const getPhotoDirectory = (): Directory => new Directory(Paths.document, "unsent-photos");

export const photoFiles: PhotoFiles = {
  async keep(name, uri) {
    getPhotoDirectory().create({ idempotent: true });
    // Unlike a copy, a move needs no free space and cannot leave a partial file.
    await new File(uri).move(new File(getPhotoDirectory(), name));
  },

  async locate(name) {
    const file = new File(getPhotoDirectory(), name);
    return file.exists ? file.uri : undefined;
  },

  async remove(name) {
    const file = new File(getPhotoDirectory(), name);
    if (file.exists) file.delete();
  },
};
