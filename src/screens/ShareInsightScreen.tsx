import type { ReactElement } from "react";

import { hasErrorCode } from "@/api";
import { QueryState, Screen, ScreenHeader } from "@/components/shared";
import { useArticleQuery } from "@/features/article/queries";
import { useJournalQuery } from "@/features/journal/queries";
import { findInsightInArticle, findInsightInJournal } from "@/features/share/sharedInsight";
import { SharePreview } from "@/features/share/SharePreview";
import { ShareSkeleton } from "@/features/share/ShareSkeleton";
import { ShareUnavailable } from "@/features/share/ShareUnavailable";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function ShareInsightScreen({ route }: ScreenProps<"ShareInsight">): ReactElement {
  const { t } = useTranslation();
  const { articleId, insightId } = route.params;
  const query = useArticleQuery(articleId);
  const journalPages = useJournalQuery().data?.pages ?? [];
  const isArticleUnavailable = hasErrorCode(query.error, "article_unavailable");
  // Offline, the cache holds the journal but only the recently opened articles.
  const insight =
    (query.data && findInsightInArticle(query.data, insightId)) ??
    (query.isPaused ? findInsightInJournal(journalPages, insightId) : null);

  if (insight && !isArticleUnavailable) return <SharePreview insight={insight} />;
  return (
    <Screen header={<ScreenHeader leading="close" title={t("share.title")} />}>
      {isArticleUnavailable ? (
        <ShareUnavailable />
      ) : (
        <QueryState query={query} skeleton={<ShareSkeleton />}>
          {
            // A cached article can be older than the insight, so the refetch decides.
            () => (query.isFetching ? <ShareSkeleton /> : <ShareUnavailable />)
          }
        </QueryState>
      )}
    </Screen>
  );
}
