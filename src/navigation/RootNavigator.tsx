import { NavigationContainer } from "@react-navigation/native";
import { useEffect, useMemo, useState, type ReactElement } from "react";
import { AppState } from "react-native";

import { useTranslation } from "@/i18n";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { createNavigationTheme, useAppTheme } from "@/theme";

import { useArticleLinks } from "./articleLinks";
import { navigationRef } from "./navigationRef";
import { getLaunchState, saveNavigationState } from "./navigationStore";
import { RootStack } from "./RootStack";

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const { direction } = useTranslation();
  const navigationTheme = useMemo(
    () => createNavigationTheme(theme, direction),
    [theme, direction],
  );
  const isOnboardingComplete = usePreferencesStore((state) => state.isOnboardingComplete);
  const [launchState] = useState(getLaunchState);
  const [isReady, setIsReady] = useState(false);

  useArticleLinks({ canNavigate: isReady && isOnboardingComplete, launchState });

  // The snapshot's age counts from leaving the app, however long the user stayed on one screen.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "background") saveNavigationState(navigationRef.getRootState());
    });
    return () => subscription.remove();
  }, []);

  function handleReady(): void {
    // Records the running direction, so that the next launch is not mistaken for a reload.
    saveNavigationState(navigationRef.getRootState());
    setIsReady(true);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={launchState.initialState}
      onReady={handleReady}
      onStateChange={saveNavigationState}
    >
      <RootStack isOnboardingComplete={isOnboardingComplete} />
    </NavigationContainer>
  );
}
