import type { Article } from "@/features/article/queries";
import { getArticleTitle } from "@/features/insight/articleTitle";
import type { JournalContent } from "@/features/journal/journalRows";

import type { SharedInsight } from "./InsightImage";

/** Returns null unless `insightId` is the viewer's own posted insight on a published article. */
export function findInsightInArticle(article: Article, insightId: string): SharedInsight | null {
  const { viewerInsight, status, url } = article;
  if (viewerInsight?.id !== insightId) return null;
  if (viewerInsight.status !== "posted" || status !== "published") return null;

  const { text, topicId } = viewerInsight;
  const { title, language } = getArticleTitle(article);
  return { text, topicId, url, articleTitle: title, articleLanguage: language };
}

/** Returns null unless `insightId` is a posted entry whose article is available. */
export function findInsightInJournal(
  pages: JournalContent[],
  insightId: string,
): SharedInsight | null {
  const entry = pages.flatMap((page) => page.items).find(({ id }) => id === insightId);
  if (entry?.status !== "posted" || !entry.article?.url) return null;

  const { title, language, url } = entry.article;
  const { text, topicId } = entry;
  return { text, topicId, url, articleTitle: title, articleLanguage: language };
}
