import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useTranslation } from "@/i18n";

import { AppThemeContext } from "./hooks";
import { createPaperTheme } from "./libraryThemes";
import { THEMES } from "./themes";

interface AppThemeProviderProps {
  children: ReactNode;
}

/** Follows the system's color scheme. Must be inside `I18nProvider`, which selects Paper's font. */
export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const theme = useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
  const { direction } = useTranslation();
  const paperTheme = useMemo(() => createPaperTheme(theme, direction), [theme, direction]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
