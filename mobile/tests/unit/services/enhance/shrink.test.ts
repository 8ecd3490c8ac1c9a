import { shrinkPhoto } from "@/services/enhance/shrink";
import { held } from "@/tests/support/image-manipulator";
import { readPicture, writePicture } from "@/tests/support/pictures";

afterEach(() => expect(held.size).toBe(0));

it.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [4000, 2251, 1600, 900],
  [640, 480, 640, 480],
  [9000, 2, 1600, 1],
])("saves a photo of %i by %i as a JPEG of %i by %i", async (width, height, toWidth, toHeight) => {
  const shrunk = readPicture(await shrinkPhoto(writePicture({ width, height })));
  expect(shrunk).toEqual({ width: toWidth, height: toHeight, format: "jpeg", compress: 0.8 });
});

it("rejects a file that is gone", async () => {
  await expect(shrinkPhoto("file:///gone.jpg")).rejects.toThrow("does not exist");
});
