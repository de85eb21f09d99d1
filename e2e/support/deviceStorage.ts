import { randomUUID } from "node:crypto";

import type { InitialState } from "@react-navigation/native";

import { createSession } from "../../server/src/features/auth/sessions.ts";
import { updateMe } from "../../server/src/features/me/queries.ts";
import type { Services } from "../../server/src/services.ts";
import { TOPIC_IDS, type TopicId, type UiLanguage } from "../../server/src/constants.ts";
import type { RootStackParamList, TabParamList } from "../../src/navigation/routes.ts";
import { getLanguageDirection } from "./appModules.ts";

type ParamList = RootStackParamList & TabParamList;

/** A tab or a stack screen, such as `{ name: "Article", params: { articleId } }`. */
export type AppRoute = {
  [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

export interface DeviceOptions {
  /** The signed-in member, whose account takes the settings below. By default, a guest. */
  user?: { id: string };
  language?: UiLanguage;
  /** By default the member's topics, or all twelve. */
  topics?: TopicId[];
  translationsOn?: boolean;
  /** False gives a fresh install on a phone that is set to `language`. */
  isOnboarded?: boolean;
  /** The first screen, or the whole stack above the tabs. By default, the feed. */
  route?: AppRoute | AppRoute[];
  /** The persisted state of further stores, by store name. */
  stores?: Record<string, object>;
}

const TAB_NAMES: string[] = ["Feed", "Journal", "Settings"] satisfies (keyof TabParamList)[];

function createNavigationState(routes: AppRoute[]): InitialState {
  const tabRoute = routes.find(({ name }) => TAB_NAMES.includes(name)) ?? { name: "Feed" };
  const stackRoutes = routes.filter((route) => route !== tabRoute);
  return {
    index: stackRoutes.length,
    routes: [{ name: "Tabs", state: { routes: [tabRoute] } }, ...stackRoutes],
  };
}

function serializeStores(stores: Record<string, object>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(stores).map(([name, state]) => [
      `asimon.${name}`,
      JSON.stringify({ state, version: 0 }),
    ]),
  );
}

/** Returns the localStorage entries of a device in the state that `options` describes. */
export async function createDeviceStorage(
  { database, clock }: Services,
  options: DeviceOptions,
): Promise<Record<string, string>> {
  const { language = "en", topics, translationsOn, isOnboarded = true, route = [] } = options;
  if (!isOnboarded) {
    return {};
  }

  const direction = getLanguageDirection(language);
  const user =
    options.user &&
    (await updateMe(database, options.user.id, { uiLanguage: language, topics, translationsOn }));
  const state = createNavigationState([route].flat());

  return {
    "asimon.dev.direction": direction,
    ...(user && { "asimon.dev.token": await createSession(database, user.id, clock.getNow()) }),
    ...serializeStores({
      preferences: {
        uiLanguage: language,
        topics: topics ?? (user?.topics.length ? user.topics : TOPIC_IDS),
        translationsOn: translationsOn ?? user?.translationsOn ?? false,
        isAgeConfirmed: true,
        isOnboardingComplete: true,
      },
      session: { user: user ?? null, accountId: user?.id ?? null, deviceId: randomUUID() },
      navigation: { snapshot: { state, savedAtMs: Date.now(), direction } },
      ...options.stores,
    }),
  };
}
