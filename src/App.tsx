import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { queryClient } from "@/api";
import { FeedbackProvider } from "@/components/shared";
import { SettingsSyncRunner } from "@/features/account/SettingsSyncRunner";
import { ReadEventUploader } from "@/features/article/ReadEventUploader";
import { DraftSyncRunner } from "@/features/composer/DraftSyncRunner";
import { DiscussionEventListener } from "@/features/discussion/DiscussionEventListener";
import { JournalPrefetcher } from "@/features/journal/JournalPrefetcher";
import { SessionExpiryNotice } from "@/features/signIn/SessionExpiryNotice";
import { WriteQueueRunner } from "@/features/writeQueue/WriteQueueRunner";
import { I18nProvider } from "@/i18n";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/platform";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { AppThemeProvider } from "@/theme";

import { useAppStartup } from "./useAppStartup";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const isReady = useAppStartup(services);
  const uiLanguage = usePreferencesStore((state) => state.uiLanguage);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <I18nProvider language={uiLanguage}>
              <AppThemeProvider>
                <FeedbackProvider>
                  <RootNavigator />
                  <SessionExpiryNotice />
                  <WriteQueueRunner />
                  <JournalPrefetcher />
                  <DiscussionEventListener />
                  <ReadEventUploader />
                  <DraftSyncRunner />
                  <SettingsSyncRunner />
                </FeedbackProvider>
              </AppThemeProvider>
            </I18nProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
