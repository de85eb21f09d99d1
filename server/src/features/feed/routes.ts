import sql from "sql-template-tag";
import { TOPIC_IDS } from "../../constants.ts";
import type { Viewer } from "../../http/authentication.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { READING_RATE_LIMIT } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { resolveGuestReaderId } from "../readEvents/readers.ts";
import { isInReaderLanguage, listWriterCards } from "./cards.ts";
import { getForYouPage } from "./forYou.ts";
import type { FeedReader } from "./queries.ts";
import { cardPageSchema, forYouRequestSchema, type GuestSettings } from "./schemas.ts";

const DEFAULT_GUEST_SETTINGS: GuestSettings = {
  topics: [...TOPIC_IDS],
  language: "en",
  translationsOn: false,
  finishedArticleIds: [],
};

function createMemberReader({ id, topics, uiLanguage, translationsOn }: Viewer): FeedReader {
  // A new account has no topics until the app has sent its choices.
  const chosenTopics = topics.length > 0 ? topics : [...TOPIC_IDS];
  return { id, topics: chosenTopics, uiLanguage, translationsOn, finishedArticleIds: null };
}

function createGuestReader(
  id: string | null,
  { language, ...settings }: GuestSettings,
): FeedReader {
  return { id, uiLanguage: language, ...settings };
}

export const feedRoutes = [
  defineRoute({
    method: "post",
    path: "/feed/for-you",
    summary: "Get a page of For You, and join the audience of each article on it",
    access: "public",
    rateLimit: READING_RATE_LIMIT,
    body: forYouRequestSchema,
    response: cardPageSchema,
    async handle({ body: { cursor, guest = DEFAULT_GUEST_SETTINGS }, viewer, services, request }) {
      const reader = viewer
        ? createMemberReader(viewer)
        : createGuestReader(await resolveGuestReaderId(services, request), guest);
      return getForYouPage(services, reader, cursor ?? undefined);
    },
  }),

  defineRoute({
    method: "get",
    path: "/feed/following",
    summary: "List the articles of followed writers, newest first",
    access: "member",
    query: pageQuerySchema,
    response: cardPageSchema,
    handle: ({ query, viewer, services }) =>
      listWriterCards(services.database, {
        viewer,
        writerIds: sql`SELECT writer_id FROM writer_follows WHERE follower_id = ${viewer.id}`,
        condition: isInReaderLanguage(viewer, sql`a.id`, sql`a.language`),
        cursor: query.cursor,
      }),
  }),
];
