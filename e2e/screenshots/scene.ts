import { readdirSync } from "node:fs";
import path from "node:path";

import type { TestServer } from "../../server/test/support/testServer.ts";
import type { UiLanguage } from "../../server/src/constants.ts";
import type { Translate } from "../../src/i18n/translator.ts";
import type { AppOptions, OpenApp, TestApp } from "../support/app.ts";
import { createTranslator } from "../support/appModules.ts";
import type { RoutePattern } from "../support/network.ts";
import { loadSample, type Sample } from "./sample.ts";

interface SceneFixtures {
  server: TestServer;
  language: UiLanguage;
  openApp: OpenApp;
}

interface SceneContext extends SceneFixtures {
  t: Translate;
  /** Loads the starter articles and the sample data of `npm run dev`. */
  loadSample(): Promise<Sample>;
  /** Captures the most recently opened app. `name` is the file name, so it must be unique. */
  capture(name: string): Promise<void>;
  /** Captures `<name>-loading`, `-error` and `-offline` of a screen that requests `pattern`. */
  captureRequestStates(name: string, pattern: RoutePattern, options?: AppOptions): Promise<void>;
}

export type Scene = (context: SceneContext) => Promise<void>;
export type Scenes = Record<string, Scene>;

/** Jobs wait for `server.runJobs()`, so that a state cannot change between two variants. */
export const SCENE_OPTIONS = { runsWorker: false };

const SCENE_DIRECTORY = path.join(import.meta.dirname, "scenes");

/** Returns the `scenes` export of every file in scenes/, titled `<file>/<scene>`. */
export async function loadScenes(): Promise<{ title: string; scene: Scene }[]> {
  const scenesByFile = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map(async (fileName) => {
      const { scenes }: { scenes: Scenes } = await import(`./scenes/${fileName}`);
      const feature = path.basename(fileName, ".ts");
      return Object.entries(scenes).map(([name, scene]) => ({
        title: `${feature}/${name}`,
        scene,
      }));
    }),
  );
  return scenesByFile.flat();
}

/** Runs `scene` in `fixtures.language`, and calls `handleCapture` for each state it captures. */
export function runScene(
  scene: Scene,
  fixtures: SceneFixtures,
  handleCapture: (app: TestApp, name: string) => Promise<void>,
): Promise<void> {
  const { server, language } = fixtures;
  const { t } = createTranslator(language);
  let currentApp: TestApp | undefined;

  async function openApp(options?: AppOptions): Promise<TestApp> {
    currentApp = await fixtures.openApp({ language, ...options });
    return currentApp;
  }

  function capture(name: string): Promise<void> {
    if (!currentApp) {
      throw new Error(`capture("${name}") was called before openApp`);
    }
    return handleCapture(currentApp, name);
  }

  async function captureRequestStates(
    name: string,
    pattern: RoutePattern,
    options?: AppOptions,
  ): Promise<void> {
    const app = await openApp({ ...options, heldRoute: pattern });
    await capture(`${name}-loading`);
    await app.page.close();

    const failingApp = await openApp({ ...options, failingRoute: pattern });
    const retryButton = failingApp.page.getByRole("button", { name: t("common.retry") });
    await retryButton.first().waitFor();
    await capture(`${name}-error`);
    await failingApp.page.close();

    await openApp({ ...options, isOffline: true });
    await capture(`${name}-offline`);
  }

  return scene({
    server,
    language,
    t,
    openApp,
    capture,
    captureRequestStates,
    loadSample: () => loadSample(server, language),
  });
}
