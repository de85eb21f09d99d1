import { listPublishedArticles } from "./articles";
import { defineFakeRoute, refuse, type FakeRoute } from "./route";

export const linkRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/links/{shortCode}", (context) => {
    const path = `/a/${context.params.shortCode}`;
    const article = listPublishedArticles(context).find(({ url }) => url.endsWith(path));
    return { articleId: article?.id ?? refuse(404, "article_unavailable") };
  }),
];
