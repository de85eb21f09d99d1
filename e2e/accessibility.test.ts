import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { loadScenes, runScene, SCENE_OPTIONS } from "./screenshots/scene.ts";
import { waitForIdle } from "./screenshots/waitForIdle.ts";
import { expect, test } from "./support/fixtures.ts";

const VARIANTS = [
  { language: "en", colorScheme: "light" },
  { language: "he", colorScheme: "dark" },
] as const;

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
// These rules concern a web page and its keyboard focus; they have no equivalent on a phone.
const WEB_ONLY_RULES = ["document-title", "meta-viewport", "scrollable-region-focusable"];

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

test.use(SCENE_OPTIONS);

for (const { title, scene } of await loadScenes()) {
  for (const { language, colorScheme } of VARIANTS) {
    test(`${title} meets WCAG AA (${language}, ${colorScheme})`, async ({ server, openApp }) => {
      await runScene(scene, { server, openApp, language }, async (app, captureName) => {
        await app.page.emulateMedia({ colorScheme });
        await waitForIdle(app);
        expect.soft(await findViolations(app.page), captureName).toEqual([]);
      });
    });
  }
}
