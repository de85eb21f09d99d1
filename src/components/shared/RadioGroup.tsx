import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon, AppPressable, AppText } from "@/components/primitives";
import { createStyles, radii, sizes, spacing } from "@/theme";

interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioGroupProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** "rows" is a plain list; "cards" outlines each option. */
  appearance?: "rows" | "cards";
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  appearance = "rows",
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isCard = appearance === "cards";
  const selectedIcon = isCard ? "check-circle" : "radiobox-marked";

  return (
    <View role="radiogroup" aria-label={label} style={isCard && styles.cardGroup}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback={isCard ? "ripple" : "fade"}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isCard && styles.card,
              isCard && isSelected && styles.selectedCard,
            ]}
          >
            <AppIcon
              name={isSelected ? selectedIcon : "radiobox-blank"}
              color={isSelected ? "primary" : "outline"}
            />
            <View style={styles.text}>
              <AppText variant={isCard ? "bodyStrong" : "body"}>{option.label}</AppText>
              {option.description ? (
                <AppText variant="secondary" color="onSurfaceVariant">
                  {option.description}
                </AppText>
              ) : null}
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cardGroup: { gap: 10 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  card: {
    minHeight: 54,
    flexDirection: "row-reverse",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  // The padding shrinks by the border's growth, so that selecting does not move the label.
  selectedCard: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: sizes.hairline + 1,
    borderColor: colors.primary,
  },
  text: { flex: 1 },
}));
