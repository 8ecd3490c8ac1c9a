import { randomUUID } from "node:crypto";

/** Where photo files lie. A name is made by the server and safe as a file name. */
export interface PhotoStore {
  /** Resolves once the file would survive a power cut. */
  write(name: string, jpeg: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  /** Removing a file that is not there is no error. */
  remove(name: string): Promise<void>;
}

/** Fails unless the store takes a file, gives it back and removes it. */
export async function probePhotoStore(photos: PhotoStore): Promise<void> {
  const name = `${randomUUID()}-probe`;
  await photos.write(name, Buffer.from(name));
  const readBack = await photos.read(name);
  await photos.remove(name);
  if (readBack?.toString() !== name) throw new Error("A file did not come back as it was written");
}
