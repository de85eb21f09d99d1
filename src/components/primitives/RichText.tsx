import type { ReactElement } from "react";
import { Text } from "react-native";

import { useTranslation, type TextSegment } from "@/i18n";
import { FONT_FAMILIES, useAppTheme } from "@/theme";
import { getTextDirection } from "@/utils/direction";

import { AppText, type AppTextProps } from "./AppText";

interface RichTextProps extends Omit<AppTextProps, "children" | "language"> {
  /** The result of `tRich`. */
  segments: TextSegment[];
}

/** Renders a UI message that has bold parts. */
export function RichText({ segments, ...props }: RichTextProps): ReactElement {
  const { colors } = useAppTheme();
  const { language, direction } = useTranslation();

  return (
    <AppText {...props} language={language}>
      {segments.map(({ text, isBold }, index) => {
        if (!isBold) return text;
        const fontFamily = FONT_FAMILIES.semibold[getTextDirection(text) ?? direction];
        return (
          <Text key={index} style={{ fontFamily, color: colors.onSurface }}>
            {text}
          </Text>
        );
      })}
    </AppText>
  );
}
