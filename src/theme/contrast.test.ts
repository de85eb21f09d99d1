import { TOPIC_IDS } from "@/constants";

import { getTopicTheme, THEMES } from "./themes";

const MINIMUM_TEXT_CONTRAST = 4.5;

/** Returns the RGB channels of "#RRGGBB", or of "#RRGGBBAA" composited over `background`. */
function getChannels(color, background) {
  const [red, green, blue, alpha] = color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  if (alpha === undefined) return [red, green, blue];
  const base = getChannels(background);
  return [red, green, blue].map((channel, index) => channel * alpha + base[index] * (1 - alpha));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(foreground, background, baseColor) {
  const luminances = [getChannels(foreground), getChannels(background, baseColor)].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))("the $colorScheme theme", ({ colorScheme, colors }) => {
  it.each([
    ["onSurface", "background"],
    ["onSurfaceVariant", "background"],
    ["onSurfaceVariant", "surfaceVariant"],
    ["onSurfaceVariant", "primaryContainer"],
    ["primary", "background"],
    ["primary", "primaryContainer"],
    ["primary", "warningContainer"],
    ["primary", "errorContainer"],
    ["onPrimary", "primary"],
    ["error", "surface"],
    ["error", "errorContainer"],
    ["onError", "error"],
    ["warning", "warningContainer"],
    ["inversePrimary", "inverseSurface"],
  ])("has readable %s text on %s", (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });

  it.each(TOPIC_IDS)("has readable text on the fill of %s", (topicId) => {
    const { fill } = getTopicTheme(topicId, colorScheme);
    expect(getContrast(colors.onTopic, fill)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });

  it.each(TOPIC_IDS)("has a readable accent on the tint of %s", (topicId) => {
    const { accent, tint } = getTopicTheme(topicId, colorScheme);
    expect(getContrast(accent, tint, colors.background)).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });
});
