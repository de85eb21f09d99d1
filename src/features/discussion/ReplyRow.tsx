import { memo, type ReactElement } from "react";

import { StatusBadge } from "@/components/shared";
import { RemovalNotice, useSafetyMenuItems } from "@/features/safety";
import { useIsCheckingHeld } from "@/features/writeQueue/postStatus";
import { PostStatusBadge } from "@/features/writeQueue/PostStatusBadge";
import { useTranslation } from "@/i18n";
import { useCurrentUser } from "@/stores/sessionStore";

import type { Reply } from "./discussionUpdates";
import { useDeleteReplyMenuItem } from "./mutations";
import { ReplyLayout } from "./ReplyLayout";

interface ReplyRowProps {
  articleId: string;
  reply: Reply;
  isOwnThread: boolean;
  writerId: string | undefined;
}

export const ReplyRow = memo(function ReplyRow({
  articleId,
  reply,
  isOwnThread,
  writerId,
}: ReplyRowProps): ReactElement {
  const { id, author, removalRuleId } = reply;
  const { t } = useTranslation();
  const isOwn = useCurrentUser()?.id === author.id;
  const status = useIsCheckingHeld(id) ? "pending" : reply.status;
  const safetyItems = useSafetyMenuItems({ targetType: "reply", targetId: id, author });
  const deleteItem = useDeleteReplyMenuItem(articleId, id);

  return (
    <ReplyLayout
      author={isOwn ? "viewer" : author}
      createdAt={reply.createdAt}
      isWriter={author.id === writerId}
      menuItems={isOwn ? [deleteItem] : safetyItems}
      menuLabel={
        isOwn
          ? t("discussion.reply.ownMenu")
          : t("discussion.reply.menu", { name: author.displayName })
      }
      text={reply.text}
      isOwnThread={isOwnThread}
      details={
        status === "removed" &&
        removalRuleId && <RemovalNotice targetType="reply" targetId={id} ruleId={removalRuleId} />
      }
    >
      <PostStatusBadge status={status} />
      {reply.isAuthorInsightWithdrawn && (
        <StatusBadge tone="neutral" label={t("discussion.authorWithdrew")} />
      )}
    </ReplyLayout>
  );
});
