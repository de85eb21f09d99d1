import { useEffect, useState, type ReactElement } from "react";
import { Text } from "react-native";

import { provideServices, type Services } from "@/platform";
import { applyLayoutDirection } from "@/platform/layoutDirection";
import { hydrateStores } from "@/stores/persistedStore";
import { usePreferencesStore } from "@/stores/preferencesStore";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  const uiLanguage = usePreferencesStore((state) => state.uiLanguage);

  useEffect(() => {
    provideServices(services);
    void hydrateStores().then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      void applyLayoutDirection(services.layout, uiLanguage === "he" ? "rtl" : "ltr");
    }
  }, [isReady, services, uiLanguage]);

  return isReady ? <Text>Asimon</Text> : null;
}
