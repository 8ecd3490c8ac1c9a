import { PixelRatio, Platform } from "react-native";
import { enhancePhoto } from "@/services/enhance/enhance";
import { createContext, GLView } from "@/tests/support/gl";
import { held } from "@/tests/support/image-manipulator";
import { readPicture, writePicture } from "@/tests/support/pictures";

const SIZE = { width: 1200, height: 1600 };
const photo = writePicture(SIZE);

function enhanceIn(gl) {
  GLView.createContextAsync.mockResolvedValueOnce(gl);
  return enhancePhoto(photo);
}

it("draws the file into a framebuffer of its size and saves that", async () => {
  const gl = createContext();
  const enhanced = readPicture(await enhanceIn(gl));

  expect(enhanced).toEqual({ ...SIZE, format: "jpeg", compress: 0.8, enhanced: true });
  expect(gl.texImage2D.mock.lastCall.at(-1)).toEqual({ localUri: photo });
  expect(gl.viewport).toHaveBeenLastCalledWith(0, 0, SIZE.width, SIZE.height);
  const [, { framebuffer }] = GLView.takeSnapshotAsync.mock.lastCall;
  expect(gl.bindFramebuffer).toHaveBeenLastCalledWith("FRAMEBUFFER", framebuffer);
  expect(GLView.destroyContextAsync).toHaveBeenCalledWith(gl);
  expect(held.size).toBe(0);
});

it("crops the snapshot to whole points on iOS only, where it would be resampled", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValueOnce(3);
  const { width, height } = readPicture(await enhanceIn(createContext()));
  expect([width, height]).toEqual(Platform.select({ ios: [1200, 1599], android: [1200, 1600] }));
});

it("uses no constant that expo-gl lacks, and reads back under 1% of the pixels", async () => {
  const gl = createContext();
  await enhanceIn(gl);

  const given = Object.values(gl).flatMap((member) => member.mock?.calls.flat() ?? []);
  expect(given).not.toContain(undefined);
  expect(gl.readPixels).toHaveBeenCalledTimes(1);
  const [, , width, height] = gl.readPixels.mock.lastCall;
  expect(width * height).toBeLessThan((SIZE.width * SIZE.height) / 100);
});

it.each([
  ["shader was refused", { getProgramParameter: () => false }],
  ["Drawing failed", { getError: () => "OUT_OF_MEMORY" }],
  [
    "came out black",
    { readPixels: (...given) => new Uint32Array(given.at(-1).buffer).fill(0xff000000) },
  ],
])('rejects with "%s", saves nothing and frees the context', async (message, fault) => {
  await expect(enhanceIn(createContext(fault))).rejects.toThrow(message);
  expect(GLView.takeSnapshotAsync).not.toHaveBeenCalled();
  expect(GLView.destroyContextAsync).toHaveBeenCalledTimes(1);
});

it("gives up on a graphics driver that never answers", async () => {
  jest.useFakeTimers();
  const rejection = expect(enhanceIn(new Promise(() => {}))).rejects.toThrow("too long");
  await jest.runAllTimersAsync();
  await rejection;
  jest.useRealTimers();
});
