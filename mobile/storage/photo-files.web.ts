import { del, get, set } from "idb-keyval";
import type { PhotoFiles } from "./photo-files";

const objectUrls = new Map<string, string>();

// Bytes and not a Blob, which Safari refuses to store in a private window.
export const photoFiles: PhotoFiles = {
  async keep(name, uri) {
    await set(name, await (await fetch(uri)).arrayBuffer());
  },

  async locate(name) {
    const bytes = objectUrls.has(name) ? undefined : await get<ArrayBuffer>(name);
    if (bytes) objectUrls.set(name, URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })));
    return objectUrls.get(name);
  },

  async remove(name) {
    URL.revokeObjectURL(objectUrls.get(name) ?? "");
    objectUrls.delete(name);
    await del(name);
  },
};
