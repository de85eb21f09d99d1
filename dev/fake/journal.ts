import type { Schemas } from "@/api/types";
import { addEntry, type JournalContent } from "@/features/journal/journalRows";

import { listPublishedArticles } from "./articles";
import { getLiveInsights } from "./insights";
import { defineFakeRoute, type FakeContext, type FakeRoute } from "./route";
import { defineCollection } from "./state";

const PAGE_SIZE = 20;
const MIN_RESURFACED_AGE_MS = 90 * 24 * 60 * 60_000;

const getDismissals = defineCollection<{ userId: string; localDate: string }>("dismissals");

/** Returns the viewer's entries, newest first. */
function listEntries(context: FakeContext): Schemas["JournalEntry"][] {
  const articles = listPublishedArticles(context);
  return getLiveInsights(context.state, context.requireViewer().id)
    .map((insight, sequenceNumber) => {
      const article = articles.find(({ id }) => id === insight.articleId);
      return {
        ...insight,
        sequenceNumber,
        article: article
          ? {
              title: article.title,
              language: article.language,
              authorId: article.author.id,
              url: article.url,
            }
          : null,
      };
    })
    .sort((a, b) => b.localDate.localeCompare(a.localDate) || b.sequenceNumber - a.sequenceNumber);
}

export const journalRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/journal", (context) => {
    const month = context.query.get("month") ?? "";
    const entries = listEntries(context).filter(({ localDate }) => localDate.startsWith(month));
    const offset = Number(context.query.get("cursor"));
    const nextOffset = offset + PAGE_SIZE;
    return {
      items: entries.slice(offset, nextOffset),
      months: entries.reduceRight<JournalContent>(addEntry, { items: [], months: [] }).months,
      nextCursor: nextOffset < entries.length ? String(nextOffset) : null,
    };
  }),

  // The fake always selects the newest eligible insight.
  defineFakeRoute("put", "/journal/resurfaced/{localDate}", (context) => {
    const { state, params, requireViewer } = context;
    const isDismissed = getDismissals(state).some(
      ({ userId, localDate }) => userId === requireViewer().id && localDate === params.localDate,
    );
    const entry = listEntries(context).find(
      ({ status, createdAt }) =>
        status === "posted" && Date.now() - Date.parse(createdAt) > MIN_RESURFACED_AGE_MS,
    );
    return { entry: entry && !isDismissed ? entry : null };
  }),

  defineFakeRoute("delete", "/journal/resurfaced/{localDate}", (context) => {
    const { state, params, requireViewer } = context;
    getDismissals(state).push({ userId: requireViewer().id, localDate: params.localDate });
  }),
];
