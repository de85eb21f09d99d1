import { useState, type ReactElement, type Ref } from "react";
import {
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import type { Range } from "@/constants";
import {
  createStyles,
  getFontStyle,
  radii,
  sizes,
  spacing,
  useAppTheme,
  type TextVariant,
} from "@/theme";
import { getLanguageDirection, getTextDirection } from "@/utils/direction";
import { countCharacters, type TextFormat } from "@/utils/text";

import { AppText } from "./AppText";
import { CharacterCounter } from "./CharacterCounter";
import { useLayoutDirection } from "./DirectionView";
import { useAnnouncement } from "./useAnnouncement";

// `maxLength` is excluded because it truncates: input past `limits` is kept and shown as over.
interface AppTextInputProps extends Omit<TextInputProps, "style" | "maxLength"> {
  ref?: Ref<TextInput>;
  value: string;
  /** The accessibility label, also shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  variant?: TextVariant;
  /** "filled" is the borderless pill of a message bar. */
  appearance?: "outlined" | "filled";
  /** Fixes the direction and font. Without it they follow the text's majority script. */
  language?: string;
  /** Shows a grapheme counter for these limits. */
  limits?: Range;
  /** The normalization that the counter applies. */
  format?: TextFormat;
  error?: string;
  /** A multiline field grows from `minLines` to `maxLines`, then scrolls. */
  minLines?: number;
  maxLines?: number;
  style?: StyleProp<ViewStyle>;
}

const VERTICAL_PADDING = { outlined: 14, filled: 10 };
const FOCUS_BORDER_WIDTH = 2;

export function AppTextInput({
  label,
  isLabelHidden = false,
  variant = "body",
  appearance = "outlined",
  language,
  limits,
  format,
  error,
  minLines = 1,
  maxLines,
  style,
  onFocus,
  onBlur,
  ...props
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const layoutDirection = useLayoutDirection();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const direction = language
    ? getLanguageDirection(language)
    : (getTextDirection(props.value) ?? layoutDirection);
  const { lineHeight, ...fontStyle } = getFontStyle(variant, direction);
  const characterCount = limits ? countCharacters(props.value, format) : 0;
  const isInvalid = Boolean(error) || (limits !== undefined && characterCount > limits.max);
  const paddingTop = VERTICAL_PADDING[appearance];
  const paddingBottom = limits ? spacing.xs : paddingTop;

  function getHeight(lineCount: number): number {
    return lineCount * lineHeight * fontScale + paddingTop + paddingBottom;
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceVariant" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={styles[appearance]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          keyboardAppearance={colorScheme}
          // Only a bounded field scrolls itself; otherwise the screen scrolls to follow the caret.
          scrollEnabled={!props.multiline || maxLines !== undefined}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            fontStyle,
            // iOS misplaces the text of a single-line input that has a line height.
            props.multiline && { lineHeight, textAlignVertical: "top" },
            {
              paddingTop,
              paddingBottom,
              minHeight: getHeight(minLines),
              maxHeight: maxLines && getHeight(maxLines),
              writingDirection: direction,
              // Unlike on Text, textAlign is physical on TextInput.
              textAlign: direction === "rtl" ? "right" : "left",
            },
          ]}
        />
        {limits && (
          <View style={styles.counter}>
            <CharacterCounter count={characterCount} limits={limits} />
          </View>
        )}
        {appearance === "outlined" && (isFocused || isInvalid) && (
          <View style={[styles.focusBorder, isInvalid && styles.errorBorder]} />
        )}
      </View>
      {error ? (
        <AppText variant="secondary" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  outlined: {
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  filled: { borderRadius: sizes.touchTarget / 2, backgroundColor: colors.surfaceVariant },
  input: { paddingHorizontal: spacing.lg, color: colors.onSurface },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // An overlay, so that the thicker border does not move the text.
  focusBorder: {
    position: "absolute",
    top: -sizes.hairline,
    bottom: -sizes.hairline,
    start: -sizes.hairline,
    end: -sizes.hairline,
    pointerEvents: "none",
    borderRadius: radii.card,
    borderWidth: FOCUS_BORDER_WIDTH,
    borderColor: colors.primary,
  },
  errorBorder: { borderColor: colors.error },
}));
