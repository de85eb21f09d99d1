import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppText } from "@/components/primitives";
import { useSafetyMenuItems } from "@/features/safety";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { CardSegment } from "./CardSegment";
import type { Thread } from "./discussionUpdates";
import { PostHeader } from "./PostHeader";

interface InsightRowProps {
  thread: Thread;
  writerId: string | undefined;
}

/** Another reader's insight, or the placeholder that stays above its replies. */
export const InsightRow = memo(function InsightRow({
  thread,
  writerId,
}: InsightRowProps): ReactElement {
  const { id, author, text, status, createdAt } = thread;
  const { t } = useTranslation();
  const menuItems = useSafetyMenuItems({ targetType: "insight", targetId: id, author });
  const placeholder = status === "withdrawn" || status === "removed" ? status : "hidden";

  return (
    <CardSegment position="top">
      {author ? (
        <>
          <PostHeader
            author={author}
            createdAt={createdAt}
            isWriter={author.id === writerId}
            menuItems={menuItems}
            menuLabel={t("discussion.insightMenu", { name: author.displayName })}
          />
          <AppText variant="insight">{text}</AppText>
        </>
      ) : (
        <View style={styles.placeholder}>
          <AppIcon name="eye-off-outline" size={18} color="onSurfaceVariant" />
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.placeholderText}>
            {t(`discussion.placeholders.${placeholder}`)}
          </AppText>
        </View>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  placeholder: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  placeholderText: { flex: 1 },
});
