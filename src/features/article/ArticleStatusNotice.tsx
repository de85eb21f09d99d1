import type { ReactElement } from "react";

import { Notice } from "@/components/shared";
import { RemovalNotice, SuspensionNotice } from "@/features/safety";
import { useTranslation } from "@/i18n";

import type { Article } from "./queries";

interface ArticleStatusNoticeProps {
  article: Article;
  isOwnArticle: boolean;
}

/** Explains why an article is hidden. Only its author and moderators receive such an article. */
export function ArticleStatusNotice({
  article,
  isOwnArticle,
}: ArticleStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();

  if (article.status === "published") return isOwnArticle ? <SuspensionNotice /> : null;
  if (!isOwnArticle) {
    return <Notice tone="warning" icon="eye-off-outline" message={t("article.hidden")} />;
  }
  if (article.status === "removed" && article.removalRuleId) {
    return (
      <RemovalNotice targetType="article" targetId={article.id} ruleId={article.removalRuleId} />
    );
  }
  return <Notice tone="warning" icon="clock-outline" message={t("article.flagged")} />;
}
