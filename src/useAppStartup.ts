import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { startConnectivityTracking } from "@/api/connectivity";
import { restorePersistedQueries, startQueryPersistence } from "@/api/queryPersistence";
import { restoreSession } from "@/api/session";
import { socketClient } from "@/api/socketClient";
import { provideServices, type Services } from "@/platform";
import { applyLayoutDirection } from "@/platform/layoutDirection";
import { hydrateStores } from "@/stores/persistedStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { FONT_ASSETS } from "@/theme";
import { getLanguageDirection } from "@/utils/direction";

async function restoreState(services: Services): Promise<void> {
  provideServices(services);
  await Promise.all([hydrateStores(), restorePersistedQueries()]);
  await restoreSession();
}

/** Loads the persisted state and the fonts, and returns whether screens can be rendered. */
export function useAppStartup(services: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const direction = usePreferencesStore((state) => getLanguageDirection(state.uiLanguage));

  useEffect(() => {
    void restoreState(services).then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (!isRestored) {
      return;
    }
    const stopFunctions = [
      startConnectivityTracking(),
      startQueryPersistence(),
      socketClient.start(),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [isRestored]);

  useEffect(() => {
    if (isRestored) {
      void applyLayoutDirection(services.layout, direction);
    }
  }, [isRestored, services, direction]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
