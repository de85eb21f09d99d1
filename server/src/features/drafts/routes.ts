import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import type { RateLimit } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { getArticle } from "../articles/queries.ts";
import { articleSchema } from "../articles/schemas.ts";
import { listOwnArticles } from "./ownArticles.ts";
import { publishDraft } from "./publishDraft.ts";
import { draftPublishSchema, draftSaveSchema, draftSchema, ownArticleSchema } from "./schemas.ts";
import { deleteArticle, deleteDraft, getDraft, saveDraft } from "./service.ts";

// The app saves at most once every two seconds while the writer types.
const SAVE_RATE_LIMIT: RateLimit = { name: "saveDraft", maxCount: 600, windowSeconds: 10 * 60 };
const PUBLISH_RATE_LIMIT: RateLimit = { name: "publish", maxCount: 60, windowSeconds: 60 * 60 };

export const draftRoutes = [
  defineRoute({
    method: "get",
    path: "/me/articles",
    summary: "List the viewer's drafts, then their articles",
    access: "member",
    query: pageQuerySchema,
    response: createPageSchema(ownArticleSchema),
    handle: ({ query, viewer, services }) =>
      listOwnArticles(services.database, viewer.id, query.cursor),
  }),

  defineRoute({
    method: "get",
    path: "/drafts/{id}",
    summary: "Get the viewer's draft, or their article as a draft to start an edit from",
    access: "member",
    params: idParamsSchema,
    response: draftSchema,
    handle: ({ params, viewer, services }) =>
      getDraft(services, { id: params.id, authorId: viewer.id }),
  }),

  defineRoute({
    method: "put",
    path: "/drafts/{id}",
    summary: "Save a draft; different text on an outdated revision gets revision_conflict",
    access: "author",
    rateLimit: SAVE_RATE_LIMIT,
    params: idParamsSchema,
    body: draftSaveSchema,
    response: draftSchema,
    handle: ({ params, body, viewer, services }) =>
      saveDraft(services, { id: params.id, authorId: viewer.id }, body),
  }),

  defineRoute({
    method: "delete",
    path: "/drafts/{id}",
    summary: "Delete the viewer's draft, or the unpublished changes to their article",
    access: "member",
    params: idParamsSchema,
    handle: ({ params, viewer, services }) =>
      deleteDraft(services, { id: params.id, authorId: viewer.id }),
  }),

  defineRoute({
    method: "post",
    path: "/drafts/{id}/publish",
    summary: "Publish a revision of a draft as the article with its id; safe to repeat",
    access: "author",
    rateLimit: PUBLISH_RATE_LIMIT,
    params: idParamsSchema,
    body: draftPublishSchema,
    response: articleSchema,
    async handle({ params, body, viewer, services }) {
      await publishDraft(services, { id: params.id, authorId: viewer.id }, body.revision);
      return getArticle(services.database, {
        articleId: params.id,
        viewerId: viewer.id,
        translationLanguage: null,
        publicUrl: services.config.PUBLIC_URL,
      });
    },
  }),

  defineRoute({
    method: "delete",
    path: "/articles/{id}",
    summary: "Delete the viewer's article; readers keep their journal entries",
    access: "member",
    params: idParamsSchema,
    handle: ({ params, viewer, services }) =>
      deleteArticle(services, { id: params.id, authorId: viewer.id }),
  }),
];
