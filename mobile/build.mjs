import { execSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { generateSW } from "workbox-build";

execSync("expo export --platform web", {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

// The service worker lets the web app start without a connection. It holds no API reply or photo.
await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*.{html,js,css,ttf,ico}"],
  // Offline there is nothing to show on a map of countries.
  globIgnores: ["**/countries-*"],
  maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
  navigateFallback: "index.html",
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: "dist/service-worker.js",
});

const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };
const files = await readdir("dist", { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(html|js|css|ttf|ico)$/.test(file))
    .flatMap((file) =>
      Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
        writeFile(`dist/${file}.${ending}`, await compress(await readFile(`dist/${file}`))),
      ),
    ),
);
