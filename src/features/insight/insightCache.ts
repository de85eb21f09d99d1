import { queryClient, type Schemas } from "@/api";
import { getArticleKey } from "@/features/article/queries";
import {
  dropDiscussion,
  getCachedDiscussion,
  refreshDiscussion,
  updateDiscussion,
} from "@/features/discussion/discussionCache";
import { updateFirstPage, updateThread } from "@/features/discussion/discussionUpdates";

type Insight = Schemas["Insight"];
type InsightUpdate = (insight: Insight | null) => Insight | null;

/** The article and the journal are then refetched, which corrects a race with a live event. */
function updateArticleAndJournal(articleId: string, update: InsightUpdate): void {
  const queryKey = getArticleKey(articleId);
  queryClient.setQueriesData<Schemas["Article"]>(
    { queryKey },
    (article) => article && { ...article, viewerInsight: update(article.viewerInsight) },
  );
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: ["journal"] });
}

/** Stores the server's response to writing or editing the viewer's insight. */
export function storeViewerInsight(insight: Insight): void {
  updateArticleAndJournal(insight.articleId, () => insight);
  updateDiscussion(insight.articleId, (data) =>
    updateFirstPage(data, ({ viewerInsight }) => {
      const isCurrent =
        viewerInsight?.id === insight.id && viewerInsight.revision >= insight.revision;
      return { viewerInsight: isCurrent ? viewerInsight : insight };
    }),
  );
  void refreshDiscussion(insight.articleId);
}

/** Applies a status that keeps the viewer in the discussion. */
export function setViewerInsightStatus(
  articleId: string,
  id: string,
  status: "pending" | "posted",
): void {
  const setStatus: InsightUpdate = (insight) =>
    insight?.id === id ? { ...insight, status } : insight;
  updateArticleAndJournal(articleId, setStatus);

  // Access has just been gained, as when a moderator approves a flagged insight.
  if (!getCachedDiscussion(articleId)?.pages[0]?.canReply) void refreshDiscussion(articleId);
  updateDiscussion(articleId, (data) =>
    updateFirstPage(updateThread(data, id, { status }), ({ viewerInsight }) => ({
      viewerInsight: setStatus(viewerInsight),
    })),
  );
}

/** Refetches everything that shows the viewer's insight, after a change that can end access. */
export function refreshViewerInsight(articleId: string): void {
  updateArticleAndJournal(articleId, (insight) => insight);
  dropDiscussion(articleId);
}

export function clearViewerInsight(articleId: string): void {
  updateArticleAndJournal(articleId, () => null);
  dropDiscussion(articleId);
}
