import type { TopicId } from "../../src/constants.ts";
import { createTestArticle, createTestInsight, type TestUser } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

type EntryOptions = Omit<Parameters<typeof createTestInsight>[1], "article" | "user"> & {
  topicId?: TopicId;
  title?: string;
};

/** Creates an article, and the user's insight on it. */
export async function createJournalEntry(
  server: TestServer,
  user: TestUser,
  { topicId, title, ...options }: EntryOptions = {},
) {
  const article = await createTestArticle(server, { topicId, title });
  return createTestInsight(server, { ...options, article, user });
}
