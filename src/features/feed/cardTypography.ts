import type { TextStyle } from "react-native";

import { getFontStyle } from "@/theme";
import { getLanguageDirection } from "@/utils/direction";

const LONG_TITLE_LENGTH = 56;
const LONG_TITLE_SCALE = 0.84;
const COMPACT_SCALE = 0.8;

/** Returns the card title's size, reduced for a long title and for a short screen. */
export function getCardTitleStyle(title: string, language: string, isCompact: boolean): TextStyle {
  const { fontSize, lineHeight } = getFontStyle("cardTitle", getLanguageDirection(language));
  const lengthScale = title.length > LONG_TITLE_LENGTH ? LONG_TITLE_SCALE : 1;
  const scale = lengthScale * (isCompact ? COMPACT_SCALE : 1);
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}
