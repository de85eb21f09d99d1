import { spacing } from "@/theme";

export const HEADER_HEIGHT = 60;
export const CARD_MARGIN = spacing.md;
export const CARD_GAP = 10;
/** The height of the next card that shows under the current one. */
export const NEXT_CARD_EDGE = 14;
