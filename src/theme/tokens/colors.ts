// Topic cards have a dark fill in both color schemes, so their foreground colors do not vary.
const ON_TOPIC_COLORS = {
  onTopic: "#FFFFFF",
  onTopicVariant: "rgba(255, 255, 255, 0.88)",
  /** Chips, avatars and hairlines on a topic fill. */
  topicOverlay: "rgba(255, 255, 255, 0.14)",
  topicRing: "rgba(255, 255, 255, 0.09)",
};

export const LIGHT_PALETTE = {
  ...ON_TOPIC_COLORS,
  background: "#FAF9F6",
  surface: "#FFFFFF",
  surfaceVariant: "#F0EEE9",
  onSurface: "#1C1F21",
  onSurfaceVariant: "#5F666B",
  outline: "#868C90",
  outlineVariant: "#E3E0D9",
  primary: "#02756F",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DFF0EE",
  error: "#B3263C",
  onError: "#FFFFFF",
  errorContainer: "#FBE7E9",
  warning: "#7A4B00",
  warningContainer: "#FBEFD5",
  inverseSurface: "#2A2E30",
  inverseOnSurface: "#F2F1EE",
  inversePrimary: "#5FCFC6",
  backdrop: "rgba(0, 0, 0, 0.46)",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...ON_TOPIC_COLORS,
  background: "#151718",
  surface: "#1F2224",
  surfaceVariant: "#2A2E30",
  onSurface: "#F2F1EE",
  onSurfaceVariant: "#A5ABAF",
  outline: "#787F83",
  outlineVariant: "#323638",
  primary: "#5FCFC6",
  onPrimary: "#06302D",
  primaryContainer: "#173836",
  error: "#FF8F9C",
  onError: "#45060F",
  errorContainer: "#3F2025",
  warning: "#F2C572",
  warningContainer: "#3A2E14",
  inverseSurface: "#F0EEE9",
  inverseOnSurface: "#1C1F21",
  inversePrimary: "#02756F",
  backdrop: "rgba(0, 0, 0, 0.64)",
};
