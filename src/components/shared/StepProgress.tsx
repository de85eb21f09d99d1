import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { createStyles, radii, spacing } from "@/theme";

interface StepProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.stepProgress", { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.completedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  completedSegment: { backgroundColor: colors.primary },
}));
