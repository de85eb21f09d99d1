import { getLocales } from "expo-localization";

import type { TopicId, UiLanguage } from "@/constants";

import { createPersistedStore } from "./persistedStore";

interface PreferencesState {
  uiLanguage: UiLanguage;
  topics: TopicId[];
  translationsOn: boolean;
  isAgeConfirmed: boolean;
  isOnboardingComplete: boolean;
  setUiLanguage: (uiLanguage: UiLanguage) => void;
  setTopics: (topics: TopicId[]) => void;
  confirmAge: () => void;
  completeOnboarding: () => void;
}

export function getDeviceLanguage(): UiLanguage {
  const { languageCode } = getLocales()[0];
  // Android may report Hebrew by its former ISO 639 code, "iw".
  return languageCode === "he" || languageCode === "iw" ? "he" : "en";
}

export const usePreferencesStore = createPersistedStore<PreferencesState>(
  { name: "preferences" },
  (set) => ({
    uiLanguage: getDeviceLanguage(),
    topics: [],
    translationsOn: false,
    isAgeConfirmed: false,
    isOnboardingComplete: false,
    setUiLanguage: (uiLanguage) => set({ uiLanguage }),
    setTopics: (topics) => set({ topics }),
    confirmAge: () => set({ isAgeConfirmed: true }),
    completeOnboarding: () => set({ isOnboardingComplete: true }),
  }),
);
