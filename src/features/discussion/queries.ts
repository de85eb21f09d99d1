import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { callApi, keepFirstPages, persistQueries, type Schemas } from "@/api";

import { getCachedDiscussion, getDiscussionKey } from "./discussionCache";
import { findThread, listThreads, type DiscussionData, type Thread } from "./discussionUpdates";

export type DiscussionQuery = UseInfiniteQueryResult<DiscussionData>;

// The result of a check normally arrives on the socket; polling covers a missed event.
const PENDING_POLL_INTERVAL_MS = 3000;

persistQueries("discussion", { maxQueryCount: 10, trimData: keepFirstPages(2) });

export function fetchReplyPage(
  insightId: string,
  cursor: string,
  signal?: AbortSignal,
): Promise<Schemas["ReplyPage"]> {
  const params = { path: { id: insightId }, query: { cursor } };
  return callApi((api) => api.GET("/insights/{id}/replies", { params }), { signal });
}

/** Fetches as many replies as the cache has, so that a refetch does not collapse the thread. */
async function fetchLoadedReplies(
  articleId: string,
  thread: Thread,
  signal: AbortSignal,
): Promise<Thread> {
  const cachedThread = findThread(getCachedDiscussion(articleId), thread.id);
  const loadedReplyCount = cachedThread?.replies.items.length ?? 0;
  let { replies } = thread;
  while (replies.nextCursor && replies.items.length < loadedReplyCount) {
    const page = await fetchReplyPage(thread.id, replies.nextCursor, signal);
    replies = { ...page, items: [...replies.items, ...page.items] };
  }
  return { ...thread, replies };
}

async function fetchDiscussionPage(
  articleId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schemas["Discussion"]> {
  const params = { path: { id: articleId }, query: { cursor } };
  const page = await callApi((api) => api.GET("/articles/{id}/discussion", { params }), { signal });
  const items = await Promise.all(
    page.items.map((thread) => fetchLoadedReplies(articleId, thread, signal)),
  );
  return { ...page, items };
}

function hasPendingPost(data: DiscussionData | undefined): boolean {
  return listThreads(data)
    .flatMap((thread) => [thread, ...thread.replies.items])
    .some((post) => post.status === "pending");
}

export function useDiscussionQuery(articleId: string, isEnabled: boolean): DiscussionQuery {
  return useInfiniteQuery({
    queryKey: getDiscussionKey(articleId),
    queryFn: ({ pageParam, signal }) =>
      fetchDiscussionPage(articleId, pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    refetchInterval: ({ state }) => hasPendingPost(state.data) && PENDING_POLL_INTERVAL_MS,
  });
}
