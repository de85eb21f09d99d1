import type { ReactElement } from "react";

import { getWriteStatus, useIsQueuePaused } from "@/features/writeQueue/postStatus";
import { PostStatusBadge } from "@/features/writeQueue/PostStatusBadge";
import { RefusedWriteDetails } from "@/features/writeQueue/RefusedWriteDetails";
import type { QueuedReply } from "@/features/writeQueue/writeQueueStore";
import { useTranslation } from "@/i18n";

import { useDeleteReplyMenuItem } from "./mutations";
import { ReplyLayout } from "./ReplyLayout";

interface QueuedReplyRowProps {
  write: QueuedReply;
  isOwnThread: boolean;
}

export function QueuedReplyRow({ write, isOwnThread }: QueuedReplyRowProps): ReactElement {
  const { t } = useTranslation();
  const status = getWriteStatus(write, useIsQueuePaused());
  const deleteItem = useDeleteReplyMenuItem(write.articleId, write.id);

  return (
    <ReplyLayout
      author="viewer"
      createdAt={write.createdAt}
      menuItems={write.isAttempted ? [] : [deleteItem]}
      menuLabel={t("discussion.reply.ownMenu")}
      text={write.text}
      isOwnThread={isOwnThread}
      details={write.refusal && <RefusedWriteDetails write={write} />}
    >
      <PostStatusBadge status={status} />
    </ReplyLayout>
  );
}
