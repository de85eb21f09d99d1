import type { ReactElement } from "react";

import { hasErrorCode } from "@/api";
import { AppIconButton } from "@/components/primitives";
import { QueryState, Screen, ScreenHeader } from "@/components/shared";
import { ArticleUnavailable } from "@/features/article/ArticleUnavailable";
import { useArticleQuery } from "@/features/article/queries";
import { useStatsQuery } from "@/features/stats/queries";
import { StatsSkeleton } from "@/features/stats/StatsSkeleton";
import { StatsView } from "@/features/stats/StatsView";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function ArticleStatsScreen({
  route,
  navigation,
}: ScreenProps<"ArticleStats">): ReactElement {
  const { t } = useTranslation();
  const { articleId } = route.params;
  const articleQuery = useArticleQuery(articleId);
  const statsQuery = useStatsQuery(articleId);

  if (hasErrorCode(statsQuery.error, "not_found", "article_unavailable")) {
    return (
      <Screen header={<ScreenHeader title={t("stats.title")} />}>
        <ArticleUnavailable />
      </Screen>
    );
  }
  const editButton = (
    <AppIconButton
      icon="pencil-outline"
      label={t("article.edit")}
      onPress={() => navigation.navigate("Composer", { draftId: articleId })}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t("stats.title")} actions={editButton} />}>
      <QueryState query={statsQuery} skeleton={<StatsSkeleton />}>
        {(stats) => (
          <QueryState query={articleQuery} skeleton={<StatsSkeleton />}>
            {(article) => (
              <StatsView article={article} stats={stats} onRefresh={statsQuery.refetch} />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
