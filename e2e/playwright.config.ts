import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./support/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  testIgnore: "real-data/**",
  globalSetup: "./support/camera-file.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    screenshot: "only-on-failure",
  },
});
