import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useTranslation } from "@/i18n";
import { radii, spacing, useAppTheme } from "@/theme";

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const PULSE = { duration: 800 };

/** Pulses its blocks, unless Reduce Motion is on, and reads as one "Loading" element. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withSequence(withTiming(0.55, PULSE), withTiming(1, PULSE)), -1));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, pulseStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
  width = "100%",
  height = 16,
  radius = radii.card,
  style,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

interface SkeletonLinesProps {
  lineCount: number;
}

/** A paragraph of blocks with a shorter last line. */
export function SkeletonLines({ lineCount }: SkeletonLinesProps): ReactElement {
  return (
    <View style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock key={index} width={index === lineCount - 1 ? "60%" : "100%"} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, overflow: "hidden" },
  lines: { gap: spacing.md },
});
