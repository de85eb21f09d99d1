import type { TopicId } from "@/constants";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./tokens/colors";
import type { IconName } from "./tokens/icons";
import { TOPIC_TOKENS } from "./tokens/topics";

export type ColorScheme = "light" | "dark";

export interface AppTheme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export const THEMES: Record<ColorScheme, AppTheme> = {
  light: { colorScheme: "light", colors: LIGHT_PALETTE },
  dark: { colorScheme: "dark", colors: DARK_PALETTE },
};

export interface TopicTheme {
  icon: IconName;
  /** Card background in both color schemes, under `colors.onTopic` text. */
  fill: string;
  /** Icon color on `fill`. Its contrast is too low for text. */
  iconOnFill: string;
  /** Text and icon color on the screen's background. */
  accent: string;
  /** Translucent background for `accent` content. */
  tint: string;
}

const TINT_ALPHA_HEX: Record<ColorScheme, string> = { light: "1A", dark: "1F" };

export function getTopicTheme(topicId: TopicId, colorScheme: ColorScheme): TopicTheme {
  const { darkShade, lightShade, icon } = TOPIC_TOKENS[topicId];
  const accent = colorScheme === "dark" ? lightShade : darkShade;
  return {
    icon,
    fill: darkShade,
    iconOnFill: lightShade,
    accent,
    tint: accent + TINT_ALPHA_HEX[colorScheme],
  };
}
