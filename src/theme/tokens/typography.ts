import type { Direction } from "@/utils/direction";

/** Font families by role and text direction. Each weight is its own family, as expo-font requires. */
export const FONT_FAMILIES = {
  reading: { ltr: "Literata_400Regular", rtl: "FrankRuhlLibre_400Regular" },
  readingBold: { ltr: "Literata_700Bold", rtl: "FrankRuhlLibre_700Bold" },
  regular: { ltr: "Inter_400Regular", rtl: "Heebo_400Regular" },
  medium: { ltr: "Inter_500Medium", rtl: "Heebo_500Medium" },
  semibold: { ltr: "Inter_600SemiBold", rtl: "Heebo_600SemiBold" },
} as const;

interface TypeRole {
  font: keyof typeof FONT_FAMILIES;
  fontSize: number;
  lineHeight: number;
}

const TYPE_ROLES = {
  display: { font: "readingBold", fontSize: 44, lineHeight: 54 },
  cardTitle: { font: "readingBold", fontSize: 34, lineHeight: 41 },
  title: { font: "readingBold", fontSize: 30, lineHeight: 37 },
  heading: { font: "readingBold", fontSize: 22, lineHeight: 29 },
  subheading: { font: "readingBold", fontSize: 18, lineHeight: 25 },
  lead: { font: "reading", fontSize: 22, lineHeight: 32 },
  article: { font: "reading", fontSize: 18, lineHeight: 28 },
  insight: { font: "reading", fontSize: 17, lineHeight: 26 },
  headerTitle: { font: "semibold", fontSize: 17, lineHeight: 24 },
  body: { font: "regular", fontSize: 16, lineHeight: 24 },
  bodyStrong: { font: "semibold", fontSize: 16, lineHeight: 24 },
  secondary: { font: "regular", fontSize: 14, lineHeight: 20 },
  secondaryStrong: { font: "semibold", fontSize: 14, lineHeight: 20 },
  chip: { font: "semibold", fontSize: 13, lineHeight: 18 },
  caption: { font: "medium", fontSize: 12, lineHeight: 16 },
  captionStrong: { font: "semibold", fontSize: 12, lineHeight: 16 },
  label: { font: "semibold", fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TypeRole>;

export type TextVariant = keyof typeof TYPE_ROLES;

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: "uppercase";
}

// Frank Ruhl Libre has smaller glyphs than Literata at the same font size.
const HEBREW_READING_SCALE = 1.1;

export function isReadingVariant(variant: TextVariant): boolean {
  const { font } = TYPE_ROLES[variant];
  return font === "reading" || font === "readingBold";
}

/** Phones have no font fallback list, so the family is selected from the text's `direction`. */
export function getFontStyle(variant: TextVariant, direction: Direction): FontStyle {
  const { font, fontSize, lineHeight } = TYPE_ROLES[variant];
  const style = { fontFamily: FONT_FAMILIES[font][direction], fontSize, lineHeight };
  if (direction === "rtl" && isReadingVariant(variant)) {
    return { ...style, fontSize: Math.round(fontSize * HEBREW_READING_SCALE) };
  }
  if (variant === "label") {
    // Hebrew has no uppercase or letter spacing; a larger size gives the label the same weight.
    return direction === "rtl"
      ? { ...style, fontSize: fontSize + 1 }
      : { ...style, letterSpacing: 0.7, textTransform: "uppercase" };
  }
  return style;
}
