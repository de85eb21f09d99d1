import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callApi, type Schemas } from "@/api";

export type ArticleStats = Schemas["ArticleStats"];
export type ReaderInsightsQuery = UseInfiniteQueryResult<
  InfiniteData<Schemas["ReaderInsightPage"]>
>;

export function useStatsQuery(articleId: string): UseQueryResult<ArticleStats> {
  const params = { path: { id: articleId } };
  return useQuery({
    queryKey: ["stats", articleId],
    queryFn: ({ signal }) =>
      callApi((api) => api.GET("/articles/{id}/stats", { params }), { signal }),
    staleTime: 0,
  });
}

export function useReaderInsightsQuery(articleId: string): ReaderInsightsQuery {
  return useInfiniteQuery({
    queryKey: ["stats", articleId, "insights"],
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { path: { id: articleId }, query: { cursor } };
      return callApi((api) => api.GET("/articles/{id}/stats/insights", { params }), { signal });
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}
