export { AppThemeProvider } from "./AppThemeProvider";
export { FONT_ASSETS } from "./fontAssets";
export { createStyles, useAppTheme, useTopicTheme } from "./hooks";
export { createNavigationTheme } from "./libraryThemes";
export { getTopicTheme, type AppTheme, type TopicTheme } from "./themes";
export type { ColorName } from "./tokens/colors";
export type { IconName } from "./tokens/icons";
export { durationsMs, radii, sizes, spacing } from "./tokens/layout";
export {
  FONT_FAMILIES,
  getFontStyle,
  isReadingVariant,
  type TextVariant,
} from "./tokens/typography";
