import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useShallow } from "zustand/react/shallow";

import { callApi, persistQueries, queryClient, type Schemas } from "@/api";
import { uploadReadEvents, useReadEventStore } from "@/features/article/readEvents";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useSessionStore } from "@/stores/sessionStore";

export type FeedKind = "forYou" | "following";
export type Card = Schemas["Card"];
export type FeedSettings = Omit<Schemas["GuestSettings"], "finishedArticleIds">;
export type FeedQuery = UseInfiniteQueryResult<Card[]>;

export interface FeedSource {
  kind: FeedKind;
  settings: FeedSettings;
}

type CardPage = Schemas["CardPage"];
type FeedData = InfiniteData<CardPage, string | undefined>;

export const OFFLINE_CARD_COUNT = 30;
const FOR_YOU_STALE_TIME_MS = 5 * 60_000;

function flattenPages({ pages }: InfiniteData<CardPage>): Card[] {
  return pages.flatMap((page) => page.items);
}

/** Joins the last cards into one page, so that refreshing a restored feed takes one request. */
function keepLastCards(data: FeedData): FeedData {
  const items = flattenPages(data).slice(-OFFLINE_CARD_COUNT);
  const nextCursor = data.pages.at(-1)?.nextCursor ?? null;
  // A refetch without a stored page parameter starts from `initialPageParam`.
  return { pages: [{ items, nextCursor }], pageParams: [] };
}

persistQueries("feed", { maxQueryCount: 3, trimData: keepLastCards });

async function fetchFeedPage(
  { kind, settings }: FeedSource,
  cursor?: string,
  signal?: AbortSignal,
): Promise<CardPage> {
  if (kind === "following") {
    const params = { query: { cursor } };
    return callApi((api) => api.GET("/feed/following", { params }), { signal });
  }
  // A first page is ranked by what the server knows of the reader's seen and finished articles.
  if (!cursor) await uploadReadEvents();
  const finishedArticleIds = useReadEventStore.getState().history.finished;
  const guest = useSessionStore.getState().user ? undefined : { ...settings, finishedArticleIds };
  return callApi((api) => api.POST("/feed/for-you", { body: { cursor, guest } }), { signal });
}

export function useFeedSettings(): FeedSettings {
  return usePreferencesStore(
    useShallow(({ topics, uiLanguage, translationsOn }) => ({
      topics,
      language: uiLanguage,
      translationsOn,
    })),
  );
}

// The key does not name the viewer, so a guest who signs in from an article keeps their position.
function getFeedKey({ kind, settings }: FeedSource): unknown[] {
  return ["feed", kind, settings];
}

export function useFeedQuery(source: FeedSource, { enabled }: { enabled: boolean }): FeedQuery {
  return useInfiniteQuery({
    queryKey: getFeedKey(source),
    queryFn: ({ pageParam, signal }) => fetchFeedPage(source, pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    // A For You request reserves audience for its cards, so it is repeated less often.
    ...(source.kind === "forYou" && { staleTime: FOR_YOU_STALE_TIME_MS }),
    enabled,
  });
}

/** Replaces every loaded page with a new first page. The pages stay if the request fails. */
export async function refreshFeed(source: FeedSource): Promise<void> {
  const page = await fetchFeedPage(source);
  const queryKey = getFeedKey(source);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<FeedData>(queryKey, { pages: [page], pageParams: [undefined] });
}
