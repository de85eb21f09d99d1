import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import type { TextProps, TextStyle } from "react-native";
import { Text } from "react-native-paper";

import {
  getFontStyle,
  isReadingVariant,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from "@/theme";
import {
  addDirectionMarks,
  getDirectionMark,
  getLanguageDirection,
  getTextDirection,
  type Direction,
} from "@/utils/direction";

import { useLayoutDirection } from "./DirectionView";

/** "start" and "end" refer to the surrounding layout; "content" is the text's own start. */
type TextAlignment = "start" | "end" | "center" | "content";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The text's language. Without it, direction and font follow the majority script. */
  language?: string;
  /** Defaults to "content" for the reading variants and to "start" for the others. */
  align?: TextAlignment;
}

// Titles stop scaling at this size, above which an ordinary word is wider than a small screen.
const MAX_SCALED_FONT_SIZE = 48;

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<TextProps>(child) ? getPlainText(child.props.children) : String(child),
    )
    .join("");
}

// On Text, "left" is the start and "right" the end of the element's own `direction`.
function getTextAlign(
  align: TextAlignment,
  textDirection: Direction,
  layoutDirection: Direction,
): TextStyle["textAlign"] {
  if (align === "center") return "center";
  if (align === "content") return "left";
  return (align === "start") === (textDirection === layoutDirection) ? "left" : "right";
}

export function AppText({
  variant = "body",
  color = "onSurface",
  language,
  align = isReadingVariant(variant) ? "content" : "start",
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const layoutDirection = useLayoutDirection();
  const text = getPlainText(children);
  const textDirection = language ? getLanguageDirection(language) : getTextDirection(text);
  // Text without letters, such as "45 / 200", reads left to right and aligns with the layout.
  const direction = textDirection ?? "ltr";
  const alignment = align === "content" && !textDirection ? "start" : align;
  const fontStyle = getFontStyle(variant, direction);
  const hasNestedText = Children.toArray(children).some(isValidElement);

  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontStyle.fontSize)}
      {...props}
      style={[
        fontStyle,
        {
          color: colors[color],
          direction,
          writingDirection: direction,
          textAlign: getTextAlign(alignment, direction, layoutDirection),
        },
        style,
      ]}
    >
      {hasNestedText ? (
        <>
          {getDirectionMark(text, direction)}
          {children}
        </>
      ) : (
        addDirectionMarks(text, direction)
      )}
    </Text>
  );
}
