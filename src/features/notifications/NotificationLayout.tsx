import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Schemas } from "@/api";
import { AppPressable, AppText, RichText } from "@/components/primitives";
import { useDateFormatter, useTranslation, type TextSegment } from "@/i18n";
import { createStyles, radii, spacing } from "@/theme";

interface NotificationLayoutProps {
  notification: Schemas["Notification"];
  leading: ReactNode;
  message: TextSegment[];
  excerpt: string;
  /** A badge, or a button in a row that has no `onPress`. */
  accessory?: ReactNode;
  onPress?: () => void;
}

const DOT_SIZE = 8;

export function NotificationLayout({
  notification,
  leading,
  message,
  excerpt,
  accessory,
  onPress,
}: NotificationLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const styles = useStyles();

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <RichText segments={message} />
        {excerpt ? (
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
            {excerpt}
          </AppText>
        ) : null}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        <AppText variant="caption" color="onSurfaceVariant" style={styles.time}>
          {formatRelativeTime(notification.occurredAt)}
        </AppText>
      </View>
      <View style={styles.dotColumn}>
        {notification.isUnread && (
          <View accessible role="img" aria-label={t("notifications.unread")} style={styles.dot} />
        )}
      </View>
    </>
  );

  return onPress ? (
    <AppPressable feedback="fade" onPress={onPress} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  accessory: { flexDirection: "row", paddingTop: spacing.sm },
  time: { paddingTop: spacing.xxs },
  dotColumn: { width: DOT_SIZE, paddingTop: spacing.sm },
  dot: { height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
