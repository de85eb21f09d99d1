import { useWindowDimensions } from "react-native";

import { spacing } from "@/theme";

import { IMAGE_ASPECT_RATIO } from "./InsightImage";

const MAX_IMAGE_WIDTH = 440;
// The header, both buttons and the margins. With larger insets or text, the screen scrolls.
const CONTROLS_HEIGHT = 228;

/** Returns the largest width that fits the window. It is a multiple of 4, for an exact 4:5. */
export function useImageWidth(): number {
  const { width, height } = useWindowDimensions();
  const maxWidth = Math.min(
    MAX_IMAGE_WIDTH,
    width - 2 * spacing.gutter,
    (height - CONTROLS_HEIGHT) * IMAGE_ASPECT_RATIO,
  );
  return Math.floor(maxWidth / 4) * 4;
}
