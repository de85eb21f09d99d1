import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyles, radii, spacing } from "@/theme";

import { LEVEL_COUNT } from "./useRecorder";

interface LevelMeterProps {
  /** From 0 to 1, oldest first. */
  levels: number[];
}

const BAR_WIDTH = 5;
const MAX_BAR_HEIGHT = 84;
// Dots after the newest bar show the direction of time.
const SLOT_COUNT = LEVEL_COUNT + 3;

export function LevelMeter({ levels }: LevelMeterProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: SLOT_COUNT }, (_, index) => {
        const level = levels[index];
        const height = Math.max(BAR_WIDTH, (level ?? 0) * MAX_BAR_HEIGHT);
        return (
          <View key={index} style={[styles.bar, level === undefined && styles.dot, { height }]} />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.primary },
  dot: { backgroundColor: colors.outlineVariant },
}));
