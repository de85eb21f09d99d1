import { useEffect, type ReactElement } from "react";

import { hasErrorCode } from "@/api";
import { QueryState, Screen, ScreenHeader } from "@/components/shared";
import { ArticleSkeleton } from "@/features/article/ArticleSkeleton";
import { ArticleUnavailable } from "@/features/article/ArticleUnavailable";
import { useLinkTargetQuery } from "@/features/share/useLinkTargetQuery";
import type { ScreenProps } from "@/navigation";

/** Resolves a link's short code, then replaces itself with the article. */
export function ArticleLinkScreen({ route, navigation }: ScreenProps<"ArticleLink">): ReactElement {
  const query = useLinkTargetQuery(route.params.shortCode);
  const articleId = query.data?.articleId;

  useEffect(() => {
    if (articleId) navigation.replace("Article", { articleId });
  }, [articleId, navigation]);

  return (
    <Screen header={<ScreenHeader />}>
      {hasErrorCode(query.error, "article_unavailable") ? (
        <ArticleUnavailable />
      ) : (
        <QueryState query={query} skeleton={<ArticleSkeleton />}>
          {() => <ArticleSkeleton />}
        </QueryState>
      )}
    </Screen>
  );
}
