import { useCallback, useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { Screen, ScreenHeader } from "@/components/shared";
import { DiscussionList, type DiscussionListHandle } from "@/features/discussion/DiscussionList";
import { DiscussionNotices } from "@/features/discussion/DiscussionNotices";
import { FollowDiscussionButton } from "@/features/discussion/FollowDiscussionButton";
import { ReadOnlyFooter } from "@/features/discussion/ReadOnlyFooter";
import { ReplyBox } from "@/features/discussion/ReplyBox";
import { updateReplyDraft } from "@/features/discussion/replyDraftStore";
import { useDiscussion } from "@/features/discussion/useDiscussion";
import { useLiveDiscussion } from "@/features/discussion/useLiveDiscussion";
import { useIsInsightEdited } from "@/features/insight/insightDraftStore";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";
import { createStyles, sizes, spacing } from "@/theme";

export function DiscussionScreen({ route }: ScreenProps<"Discussion">): ReactElement {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<DiscussionListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const discussion = useDiscussion(articleId);
  const { state, data, insight, canReply } = discussion;
  const isEditingInsight = useIsInsightEdited(insight?.id);
  const summary = data?.pages[0];
  useLiveDiscussion(articleId, state === "ready");

  const startReply = useCallback(
    (insightId: string) => {
      updateReplyDraft(articleId, { insightId });
      listRef.current?.scrollToThreadEnd(insightId);
      inputRef.current?.focus();
    },
    [articleId],
  );

  const replyBox = insight && !isEditingInsight && (
    <ReplyBox
      articleId={articleId}
      ownInsightId={insight.id}
      data={data}
      inputRef={inputRef}
      onSent={(insightId) => listRef.current?.scrollToThreadEnd(insightId)}
    />
  );
  const readOnlyFooter = (state === "locked" || state === "ready") && (
    <ReadOnlyFooter discussion={discussion} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("discussion.title")}
          actions={
            summary && (
              <FollowDiscussionButton articleId={articleId} isFollowing={summary.isFollowing} />
            )
          }
        />
      }
      footer={canReply ? replyBox : readOnlyFooter}
      footerStyle={state !== "locked" && styles.bar}
    >
      <DiscussionList
        ref={listRef}
        discussion={discussion}
        onReply={canReply && !isEditingInsight ? startReply : undefined}
      />
      <DiscussionNotices discussion={discussion} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
