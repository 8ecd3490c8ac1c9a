import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { PhotoStore } from "./photo-store";

export function diskPhotoStore(root: string): PhotoStore {
  // Names start with random hex digits, which spreads the files over 256 folders.
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);

  return {
    async write(name, jpeg) {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), jpeg, { flush: true });
    },

    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }),

    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
