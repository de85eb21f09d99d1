import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyles, radii, useAppTheme, type ColorName } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Marks drawn over the track. */
  children?: ReactNode;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({
  fraction,
  color = "primary",
  children,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const width = `${Math.min(fraction, 1) * 100}%` as const;

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  fill: { height: "100%", borderRadius: radii.pill },
}));
