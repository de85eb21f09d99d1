import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callApi, persistQueries, queryClient, type Schemas } from "@/api";
import type { UiLanguage } from "@/constants";
import { useTranslation } from "@/i18n";

export type Article = Schemas["Article"];

// Holds the articles of both feeds' 30 cached cards, and as many that were opened elsewhere.
persistQueries("article", { maxQueryCount: 90 });

/** The key prefix of an article's queries; the full key ends with the translation's language. */
export function getArticleKey(articleId: string): string[] {
  return ["article", articleId];
}

export function getArticleQueryOptions(
  articleId: string,
  language: UiLanguage,
): UseQueryOptions<Article, Error, Article, string[]> {
  return queryOptions({
    queryKey: [...getArticleKey(articleId), language],
    queryFn: ({ signal }) =>
      callApi(
        (api) =>
          api.GET("/articles/{id}", { params: { path: { id: articleId }, query: { language } } }),
        { signal },
      ),
  });
}

export function useArticleQuery(articleId: string): UseQueryResult<Article> {
  const { language } = useTranslation();
  return useQuery(getArticleQueryOptions(articleId, language));
}

export function updateCachedArticle(articleId: string, changes: Partial<Article>): void {
  queryClient.setQueriesData<Article>(
    { queryKey: getArticleKey(articleId) },
    (article) => article && { ...article, ...changes },
  );
}
