import { readdir, readFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { expect, test } from "@playwright/test";
import { expo, MOBILE } from "./support/expo";

const ROOT = join(MOBILE, "..");
const EXPORT_TIMEOUT_MS = 10 * 60_000;

/**
 * Lists the source files of the bundles in `bundleDirectory`, relative to the repository's root.
 * `sourceRoot` is the directory that the paths in their source maps start from.
 */
async function listSources(bundleDirectory, sourceRoot) {
  const files = await readdir(bundleDirectory, { recursive: true });
  const sourceMaps = await Promise.all(
    files
      .filter((file) => file.endsWith(".js.map"))
      .map((file) => readFile(join(bundleDirectory, file), "utf8")),
  );
  return sourceMaps
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
    .map((source) => relative(ROOT, join(sourceRoot, source)).replaceAll("\\", "/"));
}

// expo-notifications belongs to the polling push service in dev/.
const isDevOnly = (source) =>
  /^(dev|e2e|bench|\w+\/tests)\/|node_modules\/(@townmend\/dev|expo-notifications)/.test(source);

test("the server bundle contains nothing from dev/", async () => {
  const outputDirectory = join(ROOT, "server/dist");
  const sources = await listSources(outputDirectory, outputDirectory);

  expect(sources).toContain("server/src/main.ts");
  expect(sources.filter(isDevOnly)).toEqual([]);
});

test.describe("app", () => {
  // One export at a time, with one Metro worker, leaves a core to the browser tests.
  test.describe.configure({ mode: "default", timeout: EXPORT_TIMEOUT_MS });

  for (const platform of ["web", "android", "ios"]) {
    test(`the ${platform} bundle contains nothing from dev/`, async () => {
      const outputDirectory = test.info().outputPath("export");
      const options = ["--source-maps", "--no-bytecode", "--max-workers=1"];
      await expo(["export", "--platform", platform, "--output-dir", outputDirectory, ...options]);
      const sources = await listSources(outputDirectory, ROOT);

      expect(sources).toContain("mobile/index.tsx");
      expect(sources.filter(isDevOnly)).toEqual([]);
    });
  }
});
