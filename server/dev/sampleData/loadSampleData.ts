// Every sample name and text is model-written.
import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../../src/clock.ts";
import type { Queryable } from "../../src/database/database.ts";
import { importArticles } from "../../src/features/articles/importArticles.ts";
import type { Services } from "../../src/services.ts";
import { ARTICLES, type ArticleKey } from "./articles.ts";
import { DISCUSSIONS, type SamplePost } from "./discussions.ts";
import { JOURNALS } from "./journals.ts";
import { getMemberEmail, MEMBERS, WRITER_FOLLOWS, type MemberKey } from "./members.ts";
import {
  insertArticle,
  insertInsight,
  insertMember,
  insertReply,
  insertWriterFollow,
  type StoredArticle,
  type StoredMember,
  type StoredPost,
} from "./queries.ts";
import { insertReadings } from "./readings.ts";
import { insertReviews } from "./reviews.ts";

export interface SampleData {
  members: Record<MemberKey, StoredMember>;
  articles: Record<ArticleKey, StoredArticle>;
}

export const STARTER_ARTICLES_PATH = fileURLToPath(
  new URL("../../content/starter-articles.json", import.meta.url),
);
// Older than every journal entry.
const MEMBER_AGE_DAYS = 180;
const POST_INTERVAL_MS = 3 * HOUR_MS;

function subtractDays(date: Date, dayCount: number): Date {
  return addMilliseconds(date, -dayCount * DAY_MS);
}

function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Result,
): Record<Key, Result> {
  const keys = Object.keys(record) as Key[];
  const entries = keys.map((key) => [key, mapValue(record[key], key)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

function buildSampleData(now: Date): SampleData {
  const members = mapValues(MEMBERS, (member, key: MemberKey) => ({
    ...member,
    id: randomUUID(),
    email: getMemberEmail(key),
  }));
  const articles = mapValues(ARTICLES, (article) => ({
    ...article,
    id: randomUUID(),
    authorId: members[article.author].id,
    publishedAt: subtractDays(now, article.ageDays),
  }));
  return { members, articles };
}

async function insertDiscussion(
  database: Queryable,
  { members, articles }: SampleData,
  articleKey: ArticleKey,
): Promise<void> {
  const { id: articleId, publishedAt } = articles[articleKey];
  let createdAt = publishedAt;

  function buildPost(post: SamplePost): StoredPost {
    createdAt = addMilliseconds(createdAt, POST_INTERVAL_MS);
    return { ...post, userId: members[post.author].id, articleId, createdAt };
  }

  // All insights go first, because a reply refers to its author's own insight.
  const threads = [];
  for (const { replies = [], ...insight } of DISCUSSIONS[articleKey]) {
    threads.push({ insightId: await insertInsight(database, buildPost(insight)), replies });
  }
  for (const { insightId, replies } of threads) {
    for (const reply of replies) await insertReply(database, insightId, buildPost(reply));
  }
}

async function insertMembers(
  database: Queryable,
  { members }: SampleData,
  now: Date,
): Promise<void> {
  const joinedAt = subtractDays(now, MEMBER_AGE_DAYS);
  for (const member of Object.values(members)) await insertMember(database, member, joinedAt);
  for (const { writer, followers } of WRITER_FOLLOWS) {
    for (const follower of followers) {
      await insertWriterFollow(database, members[follower].id, members[writer].id, joinedAt);
    }
  }
}

async function insertJournals(
  database: Queryable,
  { members }: SampleData,
  now: Date,
): Promise<void> {
  for (const { author, entries } of JOURNALS) {
    for (const [ageDays, articleId, text] of entries) {
      const createdAt = subtractDays(now, ageDays);
      await insertInsight(database, {
        author,
        userId: members[author].id,
        articleId,
        text,
        createdAt,
      });
    }
  }
}

/** Imports the starter articles, then adds members with their articles, discussions and journals. */
export async function loadSampleData({
  database,
  photoStorage,
  clock,
}: Pick<Services, "database" | "photoStorage" | "clock">): Promise<SampleData> {
  const now = clock.getNow();
  const sample = buildSampleData(now);
  await importArticles(database, STARTER_ARTICLES_PATH, subtractDays(now, MEMBER_AGE_DAYS));

  await database.runTransaction(async (transaction) => {
    await insertMembers(transaction, sample, now);
    for (const articleKey of Object.keys(ARTICLES) as ArticleKey[]) {
      await insertArticle(transaction, photoStorage, sample.articles[articleKey]);
      await insertDiscussion(transaction, sample, articleKey);
    }
    await insertJournals(transaction, sample, now);
    const articleIds = Object.values(sample.articles).map(({ id }) => id);
    await insertReadings(transaction, articleIds, now);
  });
  await insertReviews(database, sample, now);
  return sample;
}
