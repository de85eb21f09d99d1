import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { callApi, keepFirstPages, persistQueries, queryClient, type Schemas } from "@/api";
import { useIsSignedIn } from "@/stores/sessionStore";

import { addEntry, type JournalContent } from "./journalRows";

interface JournalPage extends JournalContent {
  nextCursor: string | null;
}

export type JournalQuery = UseInfiniteQueryResult<InfiniteData<JournalPage>>;

const ENTRIES_KEY = ["journal", "entries"];
const PERSISTED_PAGE_COUNT = 10;

// The two queries are the entries and the resurfaced insight, which has no pages.
persistQueries<InfiniteData<unknown> | Schemas["Resurfacing"]>("journal", {
  maxQueryCount: 2,
  trimData: (data) => ("pages" in data ? keepFirstPages(PERSISTED_PAGE_COUNT)(data) : data),
});

export function useJournalQuery(): JournalQuery {
  return useInfiniteQuery({
    queryKey: ENTRIES_KEY,
    queryFn: ({ pageParam: cursor, signal }): Promise<JournalPage> =>
      callApi((api) => api.GET("/journal", { params: { query: { cursor } } }), { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsSignedIn(),
  });
}

/** Keeps an insight in the journal between its removal from the queue and the next refetch. */
export function storeJournalEntry(insight: Schemas["Insight"], articleTitle: string): void {
  const entry = { ...insight, article: { title: articleTitle } };
  queryClient.setQueryData<InfiniteData<JournalPage>>(
    ENTRIES_KEY,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, ...addEntry(page, entry) } : page,
        ),
      },
  );
}
