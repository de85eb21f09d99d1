import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/primitives";
import { createStyles, radii, spacing } from "@/theme";

interface StatBarProps {
  label: string;
  value: string;
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  color: string;
}

const BAR_HEIGHT = 8;

export function StatBar({ label, value, fraction, color }: StatBarProps): ReactElement {
  const styles = useStyles();
  const width = `${Math.min(1, fraction) * 100}%` as const;

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <View style={styles.row}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <View style={styles.track}>
        {fraction > 0 && <View style={[styles.fill, { width, backgroundColor: color }]} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stat: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  track: {
    height: BAR_HEIGHT,
    flexDirection: "row",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { minWidth: BAR_HEIGHT, borderRadius: radii.pill },
}));
