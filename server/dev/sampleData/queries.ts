// Sample rows are written directly, because the API cannot give them past dates.
import { randomUUID } from "node:crypto";
import sql, { type Sql } from "sql-template-tag";
import type { Queryable } from "../../src/database/database.ts";
import type { ArticleText } from "../../src/features/articles/schemas.ts";
import { publishArticle } from "../../src/features/articles/service.ts";
import { followDiscussion } from "../../src/features/follows/queries.ts";
import { recordReadEvents } from "../../src/features/readEvents/queries.ts";
import type { PhotoStorage } from "../../src/integrations/photos/photoStorage.ts";
import type { SampleArticle, SamplePhoto } from "./articles.ts";
import type { SamplePost } from "./discussions.ts";
import { drawIllustration, ILLUSTRATION_SIZE } from "./illustrations.ts";
import type { SampleMember } from "./members.ts";

export interface StoredMember extends SampleMember {
  id: string;
  email: string;
}

export interface StoredArticle extends SampleArticle {
  id: string;
  authorId: string;
  publishedAt: Date;
}

export interface StoredPost extends SamplePost {
  userId: string;
  articleId: string;
  createdAt: Date;
}

export async function insertMember(
  database: Queryable,
  member: StoredMember,
  createdAt: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO users (id, email, display_name, bio, ui_language, topics, role, created_at)
    VALUES (${member.id}, ${member.email}, ${member.displayName}, ${member.bio},
      ${member.uiLanguage}, ${member.topics}, ${member.role ?? "member"}, ${createdAt})`);
}

export async function insertWriterFollow(
  database: Queryable,
  followerId: string,
  writerId: string,
  createdAt: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO writer_follows (follower_id, writer_id, created_at)
    VALUES (${followerId}, ${writerId}, ${createdAt})`);
}

async function insertPhoto(
  database: Queryable,
  photoStorage: PhotoStorage,
  { authorId, publishedAt }: StoredArticle,
  { illustration, caption }: SamplePhoto,
): Promise<ArticleText["sections"][number]["photo"]> {
  const id = randomUUID();
  const objectKey = `${id}.jpg`;
  const { width, height } = ILLUSTRATION_SIZE;
  await photoStorage.save(objectKey, await drawIllustration(illustration));
  await database.execute(sql`
    INSERT INTO photos (id, owner_id, object_key, width, height, created_at)
    VALUES (${id}, ${authorId}, ${objectKey}, ${width}, ${height}, ${publishedAt})`);
  return { id, width, height, caption };
}

export async function insertArticle(
  database: Queryable,
  photoStorage: PhotoStorage,
  article: StoredArticle,
): Promise<void> {
  const sections = [];
  for (const { text, photo } of article.sections) {
    const storedPhoto = photo ? await insertPhoto(database, photoStorage, article, photo) : null;
    sections.push({ text, photo: storedPhoto });
  }
  await publishArticle(database, { ...article, sections }, article.publishedAt);
  const photoIds = sections.flatMap(({ photo }) => photo?.id ?? []);
  await database.execute(sql`
    UPDATE photos SET article_id = ${article.id} WHERE id = ANY(${photoIds})`);
}

const POST_COLUMNS = sql`
  user_id, article_id, text, created_at,
  status, posted_at, flagged_at, suspected_rule_id, matched_text`;

function buildPostValues({ userId, articleId, text, createdAt, violation }: StoredPost): Sql {
  const statusValues = violation
    ? sql`'flagged', NULL, ${createdAt}, ${violation.ruleId}, ${violation.matchedText}`
    : sql`'posted', ${createdAt}, NULL, NULL, NULL`;
  return sql`${userId}, ${articleId}, ${text}, ${createdAt}, ${statusValues}`;
}

/** Also records that the author finished the article. Returns the insight's id. */
export async function insertInsight(database: Queryable, insight: StoredPost): Promise<string> {
  const id = randomUUID();
  await database.execute(sql`
    INSERT INTO insights (id, topic_id, local_date, ${POST_COLUMNS})
    VALUES (${id}, (SELECT topic_id FROM articles WHERE id = ${insight.articleId}),
      ${insight.createdAt}, ${buildPostValues(insight)})`);
  const { userId, articleId, createdAt } = insight;
  await followDiscussion(database, userId, articleId, createdAt);
  await recordReadEvents(database, userId, [{ articleId, kind: "finished" }], createdAt);
  return id;
}

export async function insertReply(
  database: Queryable,
  insightId: string,
  reply: StoredPost,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO replies (id, insight_id, author_insight_id, ${POST_COLUMNS})
    VALUES (${randomUUID()}, ${insightId},
      (SELECT id FROM insights WHERE user_id = ${reply.userId} AND article_id = ${reply.articleId}),
      ${buildPostValues(reply)})`);
}
