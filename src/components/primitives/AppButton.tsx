import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useAppTheme, type ColorName, type IconName } from "@/theme";

import { AppIcon } from "./AppIcon";
import { AppPressable, type AppPressableProps } from "./AppPressable";
import { AppSpinner } from "./AppSpinner";
import { AppText } from "./AppText";

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const BUTTON_COLORS = {
  filled: { content: "onPrimary", background: "primary" },
  tonal: { content: "primary", background: "primaryContainer" },
  outlined: { content: "onSurface", border: "outlineVariant" },
  text: { content: "primary" },
  danger: { content: "onError", background: "error" },
  dangerOutlined: { content: "error", border: "outlineVariant" },
  dangerText: { content: "error" },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof BUTTON_COLORS;

interface AppButtonProps extends Omit<AppPressableProps, "children" | "feedback"> {
  label: string;
  variant?: ButtonVariant;
  /** A 36-point pill inside a 44-point touch target. */
  compact?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

function getButtonColors(variant: ButtonVariant, disabled: boolean): ButtonColors {
  const colors: ButtonColors = BUTTON_COLORS[variant];
  if (!disabled) return colors;
  return {
    ...colors,
    content: "onSurfaceVariant",
    background: colors.background && "surfaceVariant",
  };
}

/** Paper's Button truncates its label to one line; this one wraps at large text sizes. */
export function AppButton({
  label,
  variant = "filled",
  compact = false,
  icon,
  loading = false,
  disabled = false,
  style,
  ...props
}: AppButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, background, border } = getButtonColors(variant, disabled);
  const isTextOnly = !background && !border;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={loading}
      {...props}
      feedback="fade"
      disabled={disabled || loading}
      style={[styles.touchTarget, compact && styles.compactTouchTarget, style]}
    >
      <View
        style={[
          styles.pill,
          compact && styles.compactPill,
          compact && isTextOnly && styles.textOnly,
          background && { backgroundColor: colors[background] },
          border && { borderColor: colors[border], borderWidth: sizes.hairline },
        ]}
      >
        {loading && <AppSpinner color={content} />}
        {icon && !loading && <AppIcon name={icon} size={compact ? 18 : 20} color={content} />}
        <AppText
          variant={compact ? "secondaryStrong" : "bodyStrong"}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
  },
  compactTouchTarget: { flexShrink: 1 },
  pill: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.large,
  },
  compactPill: {
    minHeight: sizes.compactButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  textOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
