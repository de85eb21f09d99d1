import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config.ts";

export default defineConfig(baseConfig, {
  testMatch: "captureScenes.ts",
  globalSetup: "../support/globalSetup.ts",
  outputDir: "../../test-results",
  use: { deviceScaleFactor: 2 },
});
