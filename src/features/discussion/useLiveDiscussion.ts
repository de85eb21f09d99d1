import { useFocusEffect } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { callApi, queryClient, socketClient } from "@/api";

import { refreshDiscussion } from "./discussionCache";

/** Best effort: after a failure, the discussion's notification stays until the next visit. */
function markDiscussionOpened(articleId: string): void {
  if (!onlineManager.isOnline()) return;
  const params = { path: { id: articleId } };
  callApi((api) => api.PUT("/articles/{id}/discussion/opened", { params }))
    .then(() => queryClient.invalidateQueries({ queryKey: ["notifications"] }))
    .catch(() => undefined);
}

/** Subscribes to the events that `DiscussionEventListener` applies, and records the visit. */
export function useLiveDiscussion(articleId: string, hasAccess: boolean): void {
  useEffect(() => {
    if (!hasAccess) return;
    const refresh = (): void => void refreshDiscussion(articleId);
    return socketClient.subscribe(articleId, { onSubscribed: refresh, onRefused: refresh });
  }, [articleId, hasAccess]);

  useFocusEffect(
    useCallback(() => {
      if (!hasAccess) return;
      markDiscussionOpened(articleId);
      // The posts that arrived live have been seen too.
      return () => markDiscussionOpened(articleId);
    }, [articleId, hasAccess]),
  );
}
