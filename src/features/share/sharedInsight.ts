import type { Article } from "@/features/article/queries";

import type { SharedInsight } from "./InsightImage";

/** Returns null unless `insightId` is the viewer's own posted insight on a published article. */
export function findSharedInsight(
  article: Article,
  insightId: string,
  translationsOn: boolean,
): SharedInsight | null {
  const { viewerInsight, translation, status, url } = article;
  if (viewerInsight?.id !== insightId) return null;
  if (viewerInsight.status !== "posted" || status !== "published") return null;

  const { text, topicId } = viewerInsight;
  const { title, language } = translationsOn && translation ? translation : article;
  return { text, topicId, url, articleTitle: title, articleLanguage: language };
}
