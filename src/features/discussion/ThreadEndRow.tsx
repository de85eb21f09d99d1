import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { CardSegment } from "./CardSegment";
import type { Thread } from "./discussionUpdates";
import { MoreRepliesButton } from "./MoreRepliesButton";

interface ThreadEndRowProps {
  articleId: string;
  /** Undefined for the viewer's insight until the discussion has loaded. */
  thread: Thread | undefined;
  isOwnThread: boolean;
  /** Undefined when the viewer cannot reply. */
  onReply: ((insightId: string) => void) | undefined;
}

export const ThreadEndRow = memo(function ThreadEndRow({
  articleId,
  thread,
  isOwnThread,
  onReply,
}: ThreadEndRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <CardSegment position="bottom" isOwn={isOwnThread}>
        <View style={styles.actions}>
          {onReply && thread?.author && !isOwnThread && (
            <AppButton
              variant="text"
              compact
              label={t("discussion.reply.action")}
              aria-label={t("discussion.reply.actionLabel", { name: thread.author.displayName })}
              onPress={() => onReply(thread.id)}
            />
          )}
          {thread?.replies.nextCursor && (
            <MoreRepliesButton
              articleId={articleId}
              insightId={thread.id}
              cursor={thread.replies.nextCursor}
            />
          )}
        </View>
      </CardSegment>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
});
