import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callApi, type Schemas } from "@/api";

export type Profile = Schemas["Profile"];
export type ProfileArticlesQuery = UseInfiniteQueryResult<InfiniteData<Schemas["CardPage"]>>;

export function getProfileKey(userId: string): string[] {
  return ["profile", userId];
}

export function useProfileQuery(userId: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: getProfileKey(userId),
    queryFn: ({ signal }) =>
      callApi((api) => api.GET("/users/{id}", { params: { path: { id: userId } } }), { signal }),
  });
}

export function useProfileArticlesQuery(userId: string): ProfileArticlesQuery {
  return useInfiniteQuery({
    queryKey: [...getProfileKey(userId), "articles"],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(
        (api) =>
          api.GET("/users/{id}/articles", { params: { path: { id: userId }, query: { cursor } } }),
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
