import type { Browser, Page } from "@playwright/test";

import type { TestServer } from "../../server/test/support/testServer.ts";
import type { Translate } from "../../src/i18n/translator.ts";
import { createTranslator } from "./appModules.ts";
import { createDeviceStorage, type DeviceOptions } from "./deviceStorage.ts";
import {
  interceptNetwork,
  OFFLINE_STORAGE_KEY,
  type Network,
  type RoutePattern,
} from "./network.ts";

export interface AppOptions extends DeviceOptions {
  colorScheme?: "light" | "dark";
  viewport?: { width: number; height: number };
  /** Granted browser permissions, such as "microphone". All others are denied. */
  permissions?: string[];
  isOffline?: boolean;
  /** Applies `holdRoute` before the first request. */
  heldRoute?: RoutePattern;
  /** Applies `failRoute` before the first request. */
  failingRoute?: RoutePattern;
}

/** The app on one device, with its own storage. */
export interface TestApp extends Network {
  page: Page;
  /** The app's own strings, in the language that it was opened in. */
  t: Translate;
  /** Kills and reopens the app. Its storage and its connectivity stay as they are. */
  restart(): Promise<void>;
}

export type OpenApp = (options?: AppOptions) => Promise<TestApp>;

const LOCALES = { en: "en-US", he: "he-IL" };

async function waitForFirstScreen(page: Page): Promise<void> {
  await page.locator("#root").filter({ hasText: /\S/ }).waitFor();
}

/** Opens the preview in a new browser context. Uncaught errors go to `handlePageError`. */
export async function launchApp(
  browser: Browser,
  server: TestServer,
  options: AppOptions,
  handlePageError: (error: Error) => void,
): Promise<TestApp> {
  const { language = "en", colorScheme = "light", isOffline = false, viewport } = options;
  const origin = process.env.PREVIEW_URL ?? "";
  const storage = {
    ...(await createDeviceStorage(server.services, options)),
    [OFFLINE_STORAGE_KEY]: String(isOffline),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));

  const context = await browser.newContext({
    baseURL: origin,
    locale: LOCALES[language],
    colorScheme,
    permissions: options.permissions ?? [],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...(viewport && { viewport }),
  });
  const page = await context.newPage();
  page.on("pageerror", handlePageError);

  const network = await interceptNetwork(page, server.url, isOffline);
  if (options.heldRoute) {
    network.holdRoute(options.heldRoute);
  }
  if (options.failingRoute) {
    network.failRoute(options.failingRoute);
  }

  await page.goto(`/?api=${server.url}`);
  await waitForFirstScreen(page);

  return {
    ...network,
    page,
    t: createTranslator(language).t,
    async restart() {
      await page.reload();
      await waitForFirstScreen(page);
    },
  };
}
