import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppButton, AppIcon, AppText, useAnnouncement } from "@/components/primitives";
import { radii, spacing, useAppTheme, type IconName } from "@/theme";

import { TONE_COLORS, type Tone } from "./tones";

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: "information-outline",
  neutral: "information-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

/** An inline message. Warnings and errors are announced to screen readers when they appear. */
export function Notice({
  message,
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, background } = TONE_COLORS[tone];
  const isAlert = tone === "warning" || tone === "error";

  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <AppIcon name={icon} size={18} color={content} />
      <AppText
        variant="secondary"
        color={isAlert ? content : "onSurface"}
        role={isAlert ? "alert" : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <AppButton variant="text" compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.small,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: "40%" },
});
