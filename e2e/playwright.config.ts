import path from "node:path";

import { defineConfig } from "@playwright/test";

import { CHROMIUM_ARGUMENTS, findChromium, PHONE_VIEWPORT } from "./support/browser.ts";

export default defineConfig({
  testMatch: "*.test.ts",
  tsconfig: path.join(import.meta.dirname, "tsconfig.json"),
  globalSetup: "./support/globalSetup.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
