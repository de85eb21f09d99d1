import type { ReactElement } from "react";

import { hasErrorCode } from "@/api";
import { QueryState, Screen, ScreenHeader } from "@/components/shared";
import { useArticleQuery } from "@/features/article/queries";
import { findSharedInsight } from "@/features/share/sharedInsight";
import { SharePreview } from "@/features/share/SharePreview";
import { ShareSkeleton } from "@/features/share/ShareSkeleton";
import { ShareUnavailable } from "@/features/share/ShareUnavailable";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";
import { usePreferencesStore } from "@/stores/preferencesStore";

export function ShareInsightScreen({ route }: ScreenProps<"ShareInsight">): ReactElement {
  const { t } = useTranslation();
  const translationsOn = usePreferencesStore((state) => state.translationsOn);
  const query = useArticleQuery(route.params.articleId);
  const isArticleUnavailable = hasErrorCode(query.error, "article_unavailable");
  const insight =
    query.data && findSharedInsight(query.data, route.params.insightId, translationsOn);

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
