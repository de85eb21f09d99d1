import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStyles, durationsMs, radii, sizes } from "@/theme";

import { AppPressable } from "./AppPressable";
import { useLayoutDirection } from "./DirectionView";

interface AppSwitchProps {
  /** The localized accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The native switch is under 44 points high, and on Android its track cannot match this theme. */
export function AppSwitch({
  label,
  value,
  onValueChange,
  disabled = false,
}: AppSwitchProps): ReactElement {
  const styles = useStyles();
  const travel = useLayoutDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: durationsMs.short }) }],
  }));

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      feedback="fade"
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  disabled: { opacity: 0.5 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
