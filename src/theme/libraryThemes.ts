import type { Theme as NavigationTheme } from "@react-navigation/native";
// Paper's Babel plugin cannot map MD3LightTheme or MD3DarkTheme: either would bundle all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";

import type { Direction } from "@/utils/direction";

import type { AppTheme } from "./themes";
import { FONT_FAMILIES } from "./tokens/typography";

/** Maps the tokens onto every Material color role, so that no Paper default is visible. */
export function createPaperTheme(
  { colorScheme, colors }: AppTheme,
  direction: Direction,
): MD3Theme {
  const fontFamily = FONT_FAMILIES.regular[direction];
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    fonts: configureFonts({ config: { fontFamily, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      onErrorContainer: colors.error,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.warning,
      onTertiary: colors.warningContainer,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(
  { colorScheme, colors }: AppTheme,
  direction: Direction,
): NavigationTheme {
  const semibold = { fontFamily: FONT_FAMILIES.semibold[direction], fontWeight: "normal" } as const;
  return {
    dark: colorScheme === "dark",
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular[direction], fontWeight: "normal" },
      medium: { fontFamily: FONT_FAMILIES.medium[direction], fontWeight: "normal" },
      bold: semibold,
      heavy: semibold,
    },
  };
}
