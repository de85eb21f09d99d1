import type { ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import { useTranslation } from "@/i18n";

import { useLoadMoreReplies } from "./mutations";

interface MoreRepliesButtonProps {
  articleId: string;
  insightId: string;
  cursor: string;
}

export function MoreRepliesButton({
  articleId,
  insightId,
  cursor,
}: MoreRepliesButtonProps): ReactElement {
  const { t } = useTranslation();
  const loadMore = useLoadMoreReplies(articleId, insightId);

  return (
    <AppButton
      variant="text"
      compact
      icon="chevron-down"
      label={t("discussion.reply.showMore")}
      loading={loadMore.isPending}
      onPress={() => loadMore.mutate(cursor)}
    />
  );
}
