import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

// The timeouts are longer because Chromium's fake camera decodes 12 megapixels for every frame.
export default defineConfig({
  ...baseConfig,
  globalSetup: undefined,
  testIgnore: [],
  workers: 1,
  timeout: 300_000,
  use: { ...baseConfig.use, actionTimeout: 90_000 },
});
