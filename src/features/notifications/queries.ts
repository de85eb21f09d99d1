import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { callApi, keepFirstPages, persistQueries, queryClient, type Schemas } from "@/api";
import { useIsSignedIn } from "@/stores/sessionStore";

const UNREAD_KEY = ["unreadNotifications"];
const UNREAD_POLL_INTERVAL_MS = 60_000;
// A decision changes the member's account, or the status of an item that these queries hold.
const MODERATED_QUERY_KINDS = ["me", "article", "discussion", "journal", "ownArticles", "profile"];

persistQueries("notifications", { maxQueryCount: 1, trimData: keepFirstPages(1) });

/** Refetches whenever the screen regains focus, since opening a discussion clears its entry. */
export function useNotificationsQuery(): UseInfiniteQueryResult<
  InfiniteData<Schemas["NotificationPage"]>
> {
  return useInfiniteQuery({
    queryKey: ["notifications"],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((api) => api.GET("/notifications", { params: { query: { cursor } } }), { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

export function useHasUnreadNotifications(): boolean {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: ({ signal }) => callApi((api) => api.GET("/notifications/unread"), { signal }),
    enabled: isSignedIn && isFocused,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return isSignedIn && data?.hasUnread === true;
}

/** Marks everything up to `newest` as read. The rows keep their dots until the next refetch. */
export function useMarkAsRead(newest: Schemas["Notification"] | undefined): void {
  const { mutate } = useMutation({
    mutationFn: (readUntil: string) =>
      callApi((api) => api.PUT("/notifications/read", { body: { readUntil } })),
    onSuccess: () => queryClient.resetQueries({ queryKey: UNREAD_KEY }),
    // Waits for the connection, since the cached list can be read offline.
    networkMode: "online",
  });
  const unreadTime = newest?.isUnread ? newest.occurredAt : undefined;

  useEffect(() => {
    if (unreadTime) mutate(unreadTime);
  }, [unreadTime, mutate]);
}

/** Refetches what a new moderation decision has changed, so that no screen contradicts it. */
export function useRefetchAfterDecision(notifications: Schemas["Notification"][]): void {
  const decisionId = notifications.find(
    ({ kind, isUnread }) => kind === "moderation" && isUnread,
  )?.id;

  useEffect(() => {
    if (!decisionId) return;
    for (const kind of MODERATED_QUERY_KINDS)
      void queryClient.invalidateQueries({ queryKey: [kind] });
  }, [decisionId]);
}
