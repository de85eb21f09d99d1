import path from "node:path";

import { UI_LANGUAGES } from "../../server/src/constants.ts";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../support/browser.ts";
import { test } from "../support/fixtures.ts";
import { loadScenes, runScene, SCENE_OPTIONS } from "./scene.ts";
import { waitForIdle } from "./waitForIdle.ts";

const VARIANTS = [
  { name: "light", colorScheme: "light", viewport: PHONE_VIEWPORT },
  { name: "dark", colorScheme: "dark", viewport: PHONE_VIEWPORT },
  { name: "small", colorScheme: "light", viewport: SMALL_PHONE_VIEWPORT },
] as const;

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? "";

test.use(SCENE_OPTIONS);

for (const { title, scene } of await loadScenes()) {
  for (const language of UI_LANGUAGES) {
    test(`${title} (${language})`, async ({ server, openApp }) => {
      await runScene(scene, { server, openApp, language }, async (app, captureName) => {
        for (const { name, colorScheme, viewport } of VARIANTS) {
          await app.page.emulateMedia({ colorScheme });
          await app.page.setViewportSize(viewport);
          await waitForIdle(app);
          await app.page.screenshot({
            path: path.join(outputDirectory, `${captureName}.${language}-${name}.png`),
          });
        }
        await app.page.setViewportSize(PHONE_VIEWPORT);
      });
    });
  }
}
