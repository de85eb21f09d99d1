import { useEffect } from "react";

import { hasErrorCode, queryClient, useConnectivityState, type Schemas } from "@/api";
import { getArticleKey, useArticleQuery } from "@/features/article/queries";
import { useViewerInsight, type ViewerInsight } from "@/features/insight/useViewerInsight";
import { useArticleWrites } from "@/features/writeQueue/useQueuedWrites";
import type { QueuedWrite } from "@/features/writeQueue/writeQueueStore";
import { useCurrentUser, useIsSessionExpired, useIsSuspended } from "@/stores/sessionStore";

import { dropDiscussion } from "./discussionCache";
import { getDiscussionState, type DiscussionState } from "./discussionState";
import type { DiscussionData } from "./discussionUpdates";
import { useDiscussionQuery, type DiscussionQuery } from "./queries";

export interface Discussion {
  articleId: string;
  state: DiscussionState;
  article: Schemas["Article"] | undefined;
  insight: ViewerInsight | undefined;
  writes: QueuedWrite[];
  /** Defined only in the "ready" state. */
  data: DiscussionData | undefined;
  query: DiscussionQuery;
  canReply: boolean;
}

const REPLYING_STATES: DiscussionState[] = ["ready", "loading", "error", "offline", "unsent"];

/** Access can end while the socket is closed, so a refusal is the first that the app hears of it. */
function useAccessLossCleanup(articleId: string, { data, error }: DiscussionQuery): void {
  const isRefused = hasErrorCode(error, "insight_required", "article_unavailable");
  const hasData = data !== undefined;

  useEffect(() => {
    if (!isRefused) return;
    if (hasData) dropDiscussion(articleId);
    else void queryClient.invalidateQueries({ queryKey: getArticleKey(articleId) });
  }, [isRefused, hasData, articleId]);
}

/** Joins the server's discussion with the viewer's insight and queued writes. */
export function useDiscussion(articleId: string): Discussion {
  const user = useCurrentUser();
  const isSessionExpired = useIsSessionExpired();
  const isSuspended = useIsSuspended();
  const { isOffline } = useConnectivityState();
  const article = useArticleQuery(articleId).data;
  const isWriter = article && article.author.id === user?.id;
  const writes = useArticleWrites(articleId);

  const isInsightQueued = writes.some(({ type, refusal }) => type === "insight" && !refusal);
  const isAwaitingAccess = isInsightQueued && !isWriter && !article?.viewerInsight;
  const query = useDiscussionQuery(articleId, user !== null && !isAwaitingAccess);
  const insight = useViewerInsight(
    articleId,
    query.data?.pages[0]?.viewerInsight ?? article?.viewerInsight,
  );

  useAccessLossCleanup(articleId, query);

  const state = getDiscussionState({
    viewer: user ? "member" : isSessionExpired ? "expired" : "guest",
    isWriter,
    insightStatus: insight?.status,
    hasData: query.data !== undefined,
    error: query.isFetching ? null : query.error,
    isOffline,
  });
  const isInsightRejected = insight?.status === "flagged" || insight?.status === "removed";
  const isArticleHidden = article !== undefined && article.status !== "published";
  const canReply =
    insight !== undefined &&
    !isSuspended &&
    !isInsightRejected &&
    !isArticleHidden &&
    REPLYING_STATES.includes(state);

  const data = state === "ready" ? query.data : undefined;
  return { articleId, state, article, insight, writes, data, query, canReply };
}
