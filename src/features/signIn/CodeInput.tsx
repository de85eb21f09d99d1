import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText, DirectionView } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { createStyles, radii, sizes, spacing, useAppTheme } from "@/theme";

import { CODE_LENGTH, normalizeCode } from "./signInInput";

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** One transparent input over six boxes, so that paste, autofill and screen readers see one field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <DirectionView direction="ltr" aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              hasError && styles.errorBox,
            ]}
          >
            <AppText
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.digit}
            >
              {code.charAt(index)}
            </AppText>
          </View>
        ))}
      </DirectionView>
      {/* No maxLength: it would cut a pasted code before its spaces are removed. */}
      <TextInput
        aria-label={t("signIn.code.label")}
        value={code}
        onChangeText={(text) => onChange(normalizeCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    justifyContent: "center",
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  errorBox: { borderColor: colors.error },
  digit: { fontSize: 26, lineHeight: 32 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: "transparent" },
}));
