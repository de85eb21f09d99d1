import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import type { TopicId } from "@/constants";

import { getTopicTheme, THEMES, type AppTheme, type TopicTheme } from "./themes";

export const AppThemeContext = createContext<AppTheme>(THEMES.light);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

export function useTopicTheme(topicId: TopicId): TopicTheme {
  return getTopicTheme(topicId, useAppTheme().colorScheme);
}

/**
 * Builds the light and dark StyleSheets once, at module load, and returns a hook that selects the
 * current one: `const useStyles = createStyles(({ colors }) => ({ ... }))`.
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(THEMES.light)),
    dark: StyleSheet.create(getStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useAppTheme().colorScheme];
  };
}
