import type { Schemas } from "@/api/types";

import { listPublishedArticles } from "./articles";
import { isFollowing } from "./follows";
import { defineFakeRoute, refuse, type FakeRoute } from "./route";
import { defineCollection } from "./state";

type Article = Schemas["Article"];
type Card = Schemas["Card"];
type LanguageSettings = Pick<Schemas["GuestSettings"], "language" | "translationsOn">;

const PAGE_SIZE = 10;

/** Every guest is the reader "guest". */
export const getReadEvents = defineCollection<Schemas["ReadEvent"] & { readerId: string }>(
  "readEvents",
);

export function toCard(article: Article, text: Schemas["ArticleText"] = article): Card {
  const { id, topicId, wordCount, publishedAt, author } = article;
  const { language, title, teaser } = text;
  const isTranslated = text !== article;
  return { id, topicId, language, title, teaser, isTranslated, wordCount, publishedAt, author };
}

/** The cursor is the id of the previous page's last card. */
export function getCardPage(
  cards: Card[],
  cursor?: string | null,
  excludedIds: string[] = [],
): Schemas["CardPage"] {
  const remainingCards = cards
    .slice(cards.findIndex(({ id }) => id === cursor) + 1)
    .filter(({ id }) => !excludedIds.includes(id));
  const items = remainingCards.slice(0, PAGE_SIZE);
  const nextCursor = remainingCards.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null;
  return { items, nextCursor };
}

function toReadableCards(articles: Article[], settings: LanguageSettings): Card[] {
  return articles.flatMap((article) => {
    const { language, translation } = article;
    if (language === settings.language) return toCard(article);
    const isTranslated = settings.translationsOn && translation?.language === settings.language;
    return isTranslated ? toCard(article, translation) : [];
  });
}

export const feedRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/feed/for-you", (context) => {
    const { body, state, viewer } = context;
    const finishedArticleIds = getReadEvents(state)
      .filter(({ readerId, kind }) => readerId === viewer?.id && kind === "finished")
      .map(({ articleId }) => articleId);
    const settings = viewer
      ? { ...viewer, language: viewer.uiLanguage, finishedArticleIds }
      : (body.guest ?? refuse(400, "invalid_request"));
    const articles = listPublishedArticles(context).filter(
      ({ topicId, author }) => settings.topics.includes(topicId) && author.id !== viewer?.id,
    );
    const cards = toReadableCards(articles, settings);
    return getCardPage(cards, body.cursor, settings.finishedArticleIds);
  }),

  defineFakeRoute("get", "/feed/following", (context) => {
    const { id, uiLanguage, translationsOn } = context.requireViewer();
    const articles = listPublishedArticles(context).filter(({ author }) =>
      isFollowing(context.state, id, author.id),
    );
    const cards = toReadableCards(articles, { language: uiLanguage, translationsOn });
    return getCardPage(cards, context.query.get("cursor"));
  }),

  defineFakeRoute("post", "/read-events", ({ body, state, viewer }) => {
    const readerId = viewer?.id ?? "guest";
    getReadEvents(state).push(...body.events.map((event) => ({ ...event, readerId })));
  }),
];
