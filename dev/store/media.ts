import type { MediaStore } from "@townmend/server/media/store";
import { find, remove, select } from "./rows";
import type { MemoryTables } from "./tables";

export function memoryMedia({ loosePhotos, reports }: MemoryTables): MediaStore {
  return {
    addLoose: async (photo) => void loosePhotos.push(photo),
    looseOf: async (ownerId) => select(loosePhotos, { ownerId }),
    take: async (key, ownerId) => remove(loosePhotos, { key, ownerId })[0],
    async disownUploadedBefore(instant) {
      for (const photo of loosePhotos) if (photo.uploadedAt <= instant) photo.ownerId = null;
    },
    ownerlessKeys: async (limit) =>
      select(loosePhotos, { ownerId: null })
        .slice(0, limit)
        .map(({ key }) => key),
    forget: async (key) => void remove(loosePhotos, { key }),
    reportHolding: async (photoKey) => find(reports, { photoKey }),
  };
}
