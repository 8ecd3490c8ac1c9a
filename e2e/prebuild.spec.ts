import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { existsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { autolinking, expo, MOBILE } from "./support/expo";

const SETTINGS = {
  API_URL: "https://reports.example.org/",
  GOOGLE_MAPS_ANDROID_KEY: "android-map-key",
  GOOGLE_MAPS_IOS_KEY: "ios-map-key",
};

const test = base.extend({
  /** Generates a platform's native project in a copy of the app, and gives a reader of its files. */
  async prebuild({}, provide) {
    const cwd = await mkdtemp(join(tmpdir(), "townmend-"));
    for (const name of ["app.config.js", "package.json", "assets"]) {
      await cp(join(MOBILE, name), join(cwd, name), { recursive: true });
    }
    await symlink(join(MOBILE, "../node_modules"), join(cwd, "node_modules"), "junction");
    await provide(async (platform, changes) => {
      const settings = { ...SETTINGS, ...changes };
      await expo(["prebuild", "--no-install", "--platform", platform], { cwd, settings });
      return (file) => readFile(join(cwd, platform, file), "utf8");
    });
    await rm(cwd, { recursive: true });
  },
});

// Prebuild scales every icon in JavaScript.
test.slow();

/** The manifests that Gradle merges into the app's own. */
async function libraryManifests() {
  const ask = async (command) =>
    JSON.parse(await autolinking([command, "-p", "android", "--json"]));
  const { modules } = await ask("resolve");
  const { dependencies } = await ask("react-native-config");
  const files = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"));
  return Promise.all(files.filter(existsSync).map((file) => readFile(file, "utf8")));
}

function mergedPermissions(manifests) {
  const entries = manifests.join("").match(/<uses-permission[^>]*>/g);
  const nameIn = (entry) => /android:name="(?:android\.permission\.)?([^"]+)/.exec(entry)[1];
  const removed = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameIn);
  return [...new Set(entries.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

test("the Android project asks only for the permissions in use", async ({ prebuild }) => {
  const read = await prebuild("android");
  const manifest = await read("app/src/main/AndroidManifest.xml");

  expect(mergedPermissions([manifest, ...(await libraryManifests())])).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
  expect(manifest).toContain(SETTINGS.GOOGLE_MAPS_ANDROID_KEY);
});

test("the iOS project asks for the camera and location, and says why", async ({ prebuild }) => {
  const read = await prebuild("ios");
  const plist = await read("Townmend/Info.plist");

  const reasons = plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g);
  expect(Object.fromEntries(Array.from(reasons, (match) => match.slice(1)))).toEqual({
    Camera: expect.stringMatching(/^Townmend uses the camera to /),
    LocationWhenInUse: expect.stringMatching(/^Townmend uses your location to /),
  });
  expect(plist).not.toContain("UIBackgroundModes");
  expect(plist).toContain(SETTINGS.GOOGLE_MAPS_IOS_KEY);
});

test("the app is given the server's address", async () => {
  const config = await expo(["config", "--type", "public", "--json"], { settings: SETTINGS });
  expect(JSON.parse(config).extra.apiUrl).toBe("https://reports.example.org");
});

for (const [platform, name, value] of [
  ["android", "API_URL", ""],
  ["ios", "API_URL", "http://reports.example.org"],
  ["ios", "GOOGLE_MAPS_IOS_KEY", ""],
]) {
  test(`a build for ${platform} stops at ${name}="${value}"`, async ({ prebuild }) => {
    await expect(prebuild(platform, { [name]: value })).rejects.toThrow(`Set ${name} in`);
  });
}
