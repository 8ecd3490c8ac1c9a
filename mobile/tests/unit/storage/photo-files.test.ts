import { File, Paths } from "expo-file-system";
import { photoFiles } from "@/storage/photo-files";
import { readPicture, writePicture } from "@/tests/support/pictures";

it("moves a photo from the cache directory to the document directory", async () => {
  const cacheUri = writePicture({});
  await photoFiles.keep("moved.jpg", cacheUri);

  expect(await photoFiles.locate("moved.jpg")).toContain(Paths.document.uri);
  expect(new File(cacheUri).exists).toBe(false);
});

it("locates each photo by its name", async () => {
  await photoFiles.keep("first.jpg", writePicture({ width: 1 }));
  await photoFiles.keep("second.jpg", writePicture({ width: 2 }));
  expect(readPicture(await photoFiles.locate("first.jpg"))).toEqual({ width: 1 });
});

it("removes a photo idempotently", async () => {
  await photoFiles.keep("sent.jpg", writePicture({}));
  await photoFiles.remove("sent.jpg");
  await photoFiles.remove("sent.jpg");
  expect(await photoFiles.locate("sent.jpg")).toBeUndefined();
});

it("rejects a source file that does not exist", async () => {
  const missingUri = new File(Paths.cache, "missing.jpg").uri;
  await expect(photoFiles.keep("missing.jpg", missingUri)).rejects.toThrow();
  expect(await photoFiles.locate("missing.jpg")).toBeUndefined();
});
