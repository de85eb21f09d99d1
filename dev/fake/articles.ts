import type { Schemas } from "@/api/types";

import { isBlocked } from "./blocks";
import { isFollowing } from "./follows";
import { countInsights, findViewerInsight } from "./insights";
import { defineFakeRoute, refuse, type FakeContext, type FakeRoute } from "./route";
import { getArticles } from "./sampleArticles";
import { isUserHidden } from "./users";

type Article = Schemas["Article"];

/** Returns the articles that are public to the viewer, newest first. */
export function listPublishedArticles({ state, viewer }: FakeContext): Article[] {
  return getArticles(state)
    .filter(
      ({ status, author }) =>
        status === "published" &&
        !isUserHidden(state, author.id) &&
        !isBlocked(state, viewer?.id, author.id),
    )
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));
}

/** Also returns a hidden article to its author and to a moderator. */
export function getVisibleArticle(context: FakeContext, articleId: string): Article {
  const { state, viewer } = context;
  const hiddenArticles = getArticles(state).filter(
    ({ author }) => author.id === viewer?.id || viewer?.role === "moderator",
  );
  const articles = [...listPublishedArticles(context), ...hiddenArticles];
  return articles.find(({ id }) => id === articleId) ?? refuse(404, "article_unavailable");
}

export const articleRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/articles/{id}", (context) => {
    const { params, query, state, viewer } = context;
    const article = getVisibleArticle(context, params.id);
    const language = query.get("language") ?? viewer?.uiLanguage;
    return {
      ...article,
      translation: article.translation?.language === language ? article.translation : null,
      isFollowingAuthor: isFollowing(state, viewer?.id, article.author.id),
      insightCount: countInsights(state, article.id),
      viewerInsight: findViewerInsight(state, viewer?.id, article.id),
    };
  }),
];
