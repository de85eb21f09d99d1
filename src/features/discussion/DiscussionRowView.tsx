import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "@/components/shared";
import { OwnInsight } from "@/features/insight/OwnInsight";
import { QueuedWriteCard } from "@/features/writeQueue/QueuedWriteCard";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { ArticleLink } from "./ArticleLink";
import { CardSegment } from "./CardSegment";
import type { DiscussionRow } from "./discussionRows";
import { InsightRow } from "./InsightRow";
import { QueuedReplyRow } from "./QueuedReplyRow";
import { ReplyRow } from "./ReplyRow";
import { ThreadEndRow } from "./ThreadEndRow";
import type { Discussion } from "./useDiscussion";

interface DiscussionRowViewProps {
  row: DiscussionRow;
  discussion: Discussion;
  onReply: ((insightId: string) => void) | undefined;
}

export function DiscussionRowView({
  row,
  discussion,
  onReply,
}: DiscussionRowViewProps): ReactElement | undefined {
  const { t } = useTranslation();
  const { articleId, article, insight } = discussion;
  const writerId = article?.author.id;

  switch (row.type) {
    case "article":
      return article && <ArticleLink article={article} />;
    case "ownInsight":
      return (
        <View style={!row.hasReplies && styles.card}>
          <CardSegment position={row.hasReplies ? "top" : "whole"} isOwn>
            <OwnInsight insight={row.insight} />
          </CardSegment>
        </View>
      );
    case "insight":
      return <InsightRow thread={row.thread} writerId={writerId} />;
    case "reply":
      return (
        <ReplyRow
          articleId={articleId}
          reply={row.reply}
          isOwnThread={row.isOwnThread}
          writerId={writerId}
        />
      );
    case "queuedReply":
      return <QueuedReplyRow write={row.write} isOwnThread={row.isOwnThread} />;
    case "threadEnd":
      return (
        <ThreadEndRow
          articleId={articleId}
          thread={row.thread}
          isOwnThread={row.isOwnThread}
          onReply={onReply}
        />
      );
    case "detachedWrite":
      return (
        <View style={styles.card}>
          <QueuedWriteCard write={row.write} canRetry={row.write.type === "reply" || !insight} />
        </View>
      );
    case "count":
      return (
        <View style={styles.count}>
          <SectionLabel>{t("discussion.insightCount", { count: row.insightCount })}</SectionLabel>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  count: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
