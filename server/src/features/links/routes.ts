import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { getPreferredLanguage, sendPage } from "../../http/page.ts";
import { FONT_FILES } from "../../http/pageStyle.ts";
import { defineRoute } from "../../http/route.ts";
import { getArticle } from "../articles/queries.ts";
import { createArticlePage, createUnavailablePage } from "./pages.ts";
import { findLinkedArticleId } from "./queries.ts";
import { linkTargetSchema, shortCodeParamsSchema } from "./schemas.ts";

const require = createRequire(import.meta.url);
const FONT_FAMILIES = Object.keys(FONT_FILES) as (keyof typeof FONT_FILES)[];
const FONT_CACHE_CONTROL = "public, max-age=2592000";

export const linkRoutes = [
  defineRoute({
    method: "get",
    path: "/links/{shortCode}",
    summary: "Get the id of the article that a short link opens",
    access: "public",
    params: shortCodeParamsSchema,
    response: linkTargetSchema,
    async handle({ params, viewer, services: { database } }) {
      const articleId = await findLinkedArticleId(database, viewer?.id ?? null, params.shortCode);
      if (!articleId) throw new ApiError("article_unavailable", "no visible article has shortCode");
      return { articleId };
    },
  }),

  defineRoute({
    method: "get",
    path: "/a/{shortCode}",
    summary:
      "Get an article's public page; a hidden or unknown article gets a page with status 404",
    access: "public",
    params: shortCodeParamsSchema,
    contentType: "text/html",
    async handle({ params: { shortCode }, request, response, services: { database, config } }) {
      const articleId = await findLinkedArticleId(database, null, shortCode);
      if (!articleId) {
        sendPage(response.status(404), createUnavailablePage(getPreferredLanguage(request)));
        return;
      }
      const article = await getArticle(database, {
        articleId,
        viewerId: null,
        translationLanguage: null,
        publicUrl: config.PUBLIC_URL,
      });
      sendPage(response, createArticlePage(article, shortCode));
    },
  }),

  defineRoute({
    method: "get",
    path: "/fonts/{family}",
    summary: "Get a font of the server's pages",
    access: "public",
    params: z.object({ family: z.enum(FONT_FAMILIES) }),
    contentType: "font/woff2",
    async handle({ params, response }) {
      const data = await readFile(require.resolve(FONT_FILES[params.family]));
      response.set("Cache-Control", FONT_CACHE_CONTROL).type("woff2").send(data);
    },
  }),
];
