import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, describe } from "node:test";
import { diskPhotoStore } from "../src/media/disk-photo-store";
import { photoStoreContract } from "./support/photo-store-contract";

const folder = await mkdtemp(join(tmpdir(), "townmend-"));

describe("the photo store on disk", () => {
  after(() => rm(folder, { recursive: true }));
  photoStoreContract(() => diskPhotoStore(folder));
});
