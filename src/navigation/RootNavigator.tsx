import { NavigationContainer } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";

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
  const [{ initialState, isDirectionReload }] = useState(getLaunchState);
  const [isReady, setIsReady] = useState(false);

  useArticleLinks({ canNavigate: isReady && isOnboardingComplete, isDirectionReload });

  function handleReady(): void {
    // Records the running direction, so that the next launch is not mistaken for a reload.
    saveNavigationState(navigationRef.getRootState());
    setIsReady(true);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={handleReady}
      onStateChange={saveNavigationState}
    >
      <RootStack isOnboardingComplete={isOnboardingComplete} />
    </NavigationContainer>
  );
}
