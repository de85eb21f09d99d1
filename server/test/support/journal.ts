import type { TopicId } from "../../src/constants.ts";
import { createTestArticle, createTestInsight, type TestUser } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

type EntryOptions = Omit<Parameters<typeof createTestInsight>[1], "article" | "user"> & {
  topicId?: TopicId;
  title?: string;
  articleLanguage?: string;
  articleStatus?: "published" | "flagged" | "removed";
};

/** Creates an article, and the user's insight on it. */
export async function createJournalEntry(
  server: TestServer,
  user: TestUser,
  { topicId, title, articleLanguage, articleStatus, ...options }: EntryOptions = {},
) {
  const article = await createTestArticle(server, {
    topicId,
    title,
    language: articleLanguage,
    status: articleStatus,
  });
  return createTestInsight(server, { ...options, article, user });
}
