import type { ReactElement, ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { AppButton, AppIcon, AppText } from "@/components/primitives";
import { spacing, useAppTheme, type IconName } from "@/theme";

import { Ring } from "./Ring";
import { TONE_COLORS, type Tone } from "./tones";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; loading?: boolean };
  /** Leaves out the ring, where it would push the text off a short screen. */
  isRingHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown under the action. */
  children?: ReactNode;
}

// Above this text scale the ring is left out, because the text alone fills a small screen.
const MAX_RING_FONT_SCALE = 1.5;

/** Fills and centers in a scrolling parent. Outside of one, use `ScrollableEmptyState`. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "info",
  action,
  isRingHidden = false,
  style,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, background } = TONE_COLORS[tone];
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.container, style]}>
      {!isRingHidden && fontScale <= MAX_RING_FONT_SCALE && (
        <Ring size={132} thickness={31} color={colors[background]}>
          <AppIcon name={icon} size={36} color={content} />
        </Ring>
      )}
      <View style={styles.text}>
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        {message ? (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <AppButton variant="tonal" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { width: "100%", maxWidth: 330, gap: spacing.sm },
});
