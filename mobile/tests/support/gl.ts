import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { writePicture } from "./pictures";

const NATIVE_FOLDER = join(require.resolve("expo-gl/package.json"), "../common");
const NATIVE_SOURCE = readdirSync(NATIVE_FOLDER)
  .filter((file) => /\.(cpp|def)$/.test(file))
  .map((file) => readFileSync(join(NATIVE_FOLDER, file), "utf8"))
  .join("\n");

const names = (pattern) => Array.from(NATIVE_SOURCE.matchAll(pattern), ([, name]) => name);

/**
 * A context that draws nothing, with just the calls and constants that expo-gl's C++ implements.
 * Each constant's value is its name. The shader itself is tested in Chromium.
 */
export function createContext(changes = {}) {
  return {
    ...Object.fromEntries(names(/^GL_CONSTANT\((\w+)/gm).map((name) => [name, name])),
    ...Object.fromEntries(
      names(/^(?:SIMPLE_)?NATIVE_METHOD\((\w+)/gm).map((name) => [name, jest.fn(() => ({ name }))]),
    ),
    getError: () => "NO_ERROR",
    readPixels: jest.fn((...parameters) => parameters.at(-1).fill(90)),
    ...changes,
  };
}

export const GLView = {
  createContextAsync: jest.fn(async () => createContext()),
  destroyContextAsync: jest.fn(async () => true),
  takeSnapshotAsync: jest.fn(async (_, { rect: { width, height }, format, compress }) => ({
    localUri: writePicture({ width, height, format, compress, enhanced: true }),
  })),
};
