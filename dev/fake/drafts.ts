import type { Schemas } from "@/api/types";
import { ARTICLE_WORD_LIMITS } from "@/constants";
import { countWords } from "@/utils/text";

import { countInsights } from "./insights";
import { getPhotos } from "./photos";
import { defineFakeRoute, refuse, type FakeContext, type FakeRoute } from "./route";
import { createArticle, getArticles } from "./sampleArticles";
import { defineCollection } from "./state";
import { toAuthor } from "./users";

type Article = Schemas["Article"];
type Content = Omit<Schemas["DraftSave"], "revision">;

interface StoredDraft {
  id: string;
  authorId: string;
  revision: number;
  /** Null while the article has no unpublished changes. */
  content: Content | null;
  updatedAt: string;
}

export const getDrafts = defineCollection<StoredDraft>("drafts");

function listOwnDrafts({ state, requireViewer }: FakeContext): StoredDraft[] {
  return getDrafts(state).filter(({ authorId }) => authorId === requireViewer().id);
}

function listOwnArticles({ state, requireViewer }: FakeContext): Article[] {
  return getArticles(state).filter(({ author }) => author.id === requireViewer().id);
}

function toContent({ topicId, language, title, teaser, sections, takeaway }: Article): Content {
  const draftSections = sections.map(({ text, photo }) =>
    photo ? { text, photoId: photo.id, caption: photo.caption } : { text },
  );
  return { topicId, language, title, teaser, sections: draftSections, takeaway };
}

function countContentWords({ sections, takeaway }: Content): number {
  return countWords([...sections.map(({ text }) => text), takeaway].join(" "));
}

function findDraft(context: FakeContext, id: string): Schemas["Draft"] | undefined {
  const draft = listOwnDrafts(context).find((candidate) => candidate.id === id);
  const article = listOwnArticles(context).find((candidate) => candidate.id === id);
  const content = draft?.content ?? (article && toContent(article));
  const photos = getPhotos(context.state);
  const revision = draft?.revision ?? 0;
  return content && { id, revision, ...content, photos, isPublished: article !== undefined };
}

function storeDraft(
  context: FakeContext,
  id: string,
  revision: number,
  content: Content | null,
): void {
  const { state, requireViewer } = context;
  const draft = { id, authorId: requireViewer().id, revision, content };
  state.drafts = [
    { ...draft, updatedAt: new Date().toISOString() },
    ...getDrafts(state).filter((other) => other.id !== id),
  ];
}

function publishDraft(context: FakeContext, draft: Schemas["Draft"]): Article {
  const { id, topicId, language, title, teaser, takeaway, photos } = draft;
  const wordCount = countContentWords(draft);
  if (wordCount < ARTICLE_WORD_LIMITS.min || wordCount > ARTICLE_WORD_LIMITS.max) {
    refuse(422, "word_count_out_of_range", { wordCount });
  }
  if (!topicId) refuse(422, "draft_incomplete");
  const sections = draft.sections.map(({ text, photoId, caption = "" }) => {
    const photo = photos.find((candidate) => candidate.id === photoId);
    return { text, photo: photo ? { ...photo, caption } : null };
  });
  const fields = { id, topicId, language, title, teaser, sections, takeaway, wordCount };
  storeDraft(context, id, draft.revision, null);

  const articles = getArticles(context.state);
  const existing = articles.find((article) => article.id === id);
  if (existing) return Object.assign(existing, fields, { translation: null });
  const author = toAuthor(context.requireViewer());
  const publishedAt = new Date().toISOString();
  const article = createArticle(articles.length + 1, { ...fields, author, publishedAt });
  articles.push(article);
  return article;
}

function listOwnItems(context: FakeContext): Schemas["OwnArticle"][] {
  const drafts = listOwnDrafts(context);
  const articles = listOwnArticles(context).reverse();
  const draftItems = drafts.flatMap(({ id, content, updatedAt }): Schemas["OwnArticle"][] => {
    if (!content || articles.some((article) => article.id === id)) return [];
    const counts = { wordCount: countContentWords(content), insightCount: 0 };
    const state = { status: "draft", removalRuleId: null, hasUnpublishedChanges: false } as const;
    return [{ id, ...content, ...counts, ...state, date: updatedAt }];
  });
  const articleItems = articles.map((article) => ({
    ...article,
    insightCount: countInsights(context.state, article.id),
    hasUnpublishedChanges: drafts.some(({ id, content }) => id === article.id && content),
    date: article.publishedAt,
  }));
  return [...draftItems, ...articleItems];
}

export const draftRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/me/articles", (context) => ({
    items: listOwnItems(context),
    nextCursor: null,
  })),

  defineFakeRoute(
    "get",
    "/drafts/{id}",
    (context) => findDraft(context, context.params.id) ?? refuse(404, "not_found"),
  ),

  defineFakeRoute("put", "/drafts/{id}", (context) => {
    const { id } = context.params;
    const { revision, ...content } = context.body;
    const current = findDraft(context, id);
    const isUnchanged = JSON.stringify({ ...current, ...content }) === JSON.stringify(current);
    if (!isUnchanged) {
      if (current && revision !== current.revision) refuse(409, "revision_conflict");
      storeDraft(context, id, (current?.revision ?? 0) + 1, content);
    }
    return findDraft(context, id) ?? refuse(404, "not_found");
  }),

  defineFakeRoute("delete", "/drafts/{id}", (context) => {
    const draft = findDraft(context, context.params.id);
    if (draft) storeDraft(context, draft.id, draft.revision + 1, null);
  }),

  defineFakeRoute("post", "/drafts/{id}/publish", (context) => {
    const draft = findDraft(context, context.params.id) ?? refuse(404, "not_found");
    if (context.body.revision !== draft.revision) refuse(409, "revision_conflict");
    return publishDraft(context, draft);
  }),

  defineFakeRoute("delete", "/articles/{id}", (context) => {
    const { params, state } = context;
    if (!findDraft(context, params.id)?.isPublished) refuse(404, "article_unavailable");
    state.articles = getArticles(state).filter(({ id }) => id !== params.id);
    state.drafts = getDrafts(state).filter(({ id }) => id !== params.id);
  }),
];
