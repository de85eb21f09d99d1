import type { ReactElement } from "react";

import { hasErrorCode } from "@/api";
import { QueryState, Screen, ScreenHeader } from "@/components/shared";
import { ArticleSkeleton } from "@/features/article/ArticleSkeleton";
import { ArticleUnavailable } from "@/features/article/ArticleUnavailable";
import { ArticleView } from "@/features/article/ArticleView";
import { useArticleQuery } from "@/features/article/queries";
import { UnsendableInsightCard } from "@/features/insight";
import type { ScreenProps } from "@/navigation";

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactElement {
  const { articleId } = route.params;
  const query = useArticleQuery(articleId);
  // The cache keeps an article after the server has stopped serving it.
  const isUnavailable = hasErrorCode(query.error, "article_unavailable");

  if (query.data && !isUnavailable) return <ArticleView key={query.data.id} article={query.data} />;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={isUnavailable && <UnsendableInsightCard articleId={articleId} />}
    >
      {isUnavailable ? (
        <ArticleUnavailable />
      ) : (
        <QueryState query={query} skeleton={<ArticleSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
