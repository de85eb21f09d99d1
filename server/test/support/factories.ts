// Factories write rows directly, so that a test can start from any state without running jobs.
import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { TOPIC_IDS, type RuleId, type TopicId, type UiLanguage } from "../../src/constants.ts";
import type { ArticleText } from "../../src/features/articles/schemas.ts";
import { countArticleWords } from "../../src/features/articles/articleText.ts";
import { createSession } from "../../src/features/auth/sessions.ts";
import { followDiscussion } from "../../src/features/follows/queries.ts";
import { getMe } from "../../src/features/me/queries.ts";
import { storeTranslation } from "../../src/features/translations/queries.ts";
import { createClient } from "./client.ts";
import type { TestServer } from "./testServer.ts";

type Entity = { id: string };

export function createMany<Item>(count: number, create: (index: number) => Promise<Item>) {
  return Promise.all(Array.from({ length: count }, (_, index) => create(index)));
}

interface UserOptions {
  email?: string;
  displayName?: string | null;
  bio?: string;
  uiLanguage?: UiLanguage;
  topics?: readonly TopicId[];
  translationsOn?: boolean;
  role?: "member" | "moderator";
  suspensionRuleId?: RuleId;
}

/** Returns a signed-in member with an HTTP client: `await user.get("/me")`. */
export async function createTestUser(server: TestServer, options: UserOptions = {}) {
  const id = randomUUID();
  const { email = `${id}@example.com`, displayName = "Dana Amir", topics = TOPIC_IDS } = options;
  const now = server.clock.getNow();
  await server.database.execute(sql`
    INSERT INTO users (id, email, display_name, bio, ui_language, topics, translations_on, role,
      suspension_rule_id, created_at)
    VALUES (${id}, ${email}, ${displayName}, ${options.bio ?? ""}, ${options.uiLanguage ?? "en"},
      ${topics}, ${options.translationsOn ?? false}, ${options.role ?? "member"},
      ${options.suspensionRuleId}, ${now})`);
  const token = await createSession(server.database, id, now);
  const me = await getMe(server.database, id);
  return { id, email, displayName, token, me, ...createClient(server, token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

const SAMPLE_WORDS = "A working muscle takes sugar out of the blood by itself.".split(" ");

/** Returns `wordCount` words of text that passes the content check. */
export function createWords(wordCount: number) {
  return Array.from(
    { length: wordCount },
    (_, index) => SAMPLE_WORDS[index % SAMPLE_WORDS.length],
  ).join(" ");
}

interface ModerationOptions<Status> {
  status?: Status;
  /** The suspected rule of a flagged item, or the rule of a removed one. */
  ruleId?: RuleId;
  matchedText?: string;
}

/** The values of suspected_rule_id, matched_text, flagged_at and removal_rule_id. */
function buildModerationValues(options: ModerationOptions<string>, now: Date) {
  const { status, ruleId = "advertising", matchedText } = options;
  if (status === "flagged") return sql`${ruleId}, ${matchedText}, ${now}, NULL`;
  return sql`NULL, NULL, NULL, ${status === "removed" ? ruleId : null}`;
}

interface ArticleOptions
  extends Partial<ArticleText>, ModerationOptions<"published" | "flagged" | "removed"> {
  author?: Entity;
  topicId?: TopicId;
  isStarter?: boolean;
  publishedAt?: Date;
  translations?: ArticleText[];
}

export async function createTestArticle(server: TestServer, options: ArticleOptions = {}) {
  const now = server.clock.getNow();
  const id = randomUUID();
  const author = options.author ?? (await createTestUser(server, { displayName: "Maya Levin" }));
  const article = {
    id,
    shortCode: id.slice(0, 8),
    authorId: author.id,
    topicId: options.topicId ?? "health",
    language: options.language ?? "en",
    title: options.title ?? "Why a short walk after dinner does so much",
    teaser:
      options.teaser ?? "Working muscles take sugar out of the blood without waiting for insulin.",
    sections: options.sections ?? [{ text: createWords(121), photo: null }],
    takeaway: options.takeaway ?? "When you move can matter as much as how much you move.",
  };
  await server.database.execute(sql`
    INSERT INTO articles (id, short_code, author_id, topic_id, language, title, teaser, sections,
      takeaway, word_count, is_starter, published_at, status,
      suspected_rule_id, matched_text, flagged_at, removal_rule_id)
    VALUES (${id}, ${article.shortCode}, ${author.id}, ${article.topicId}, ${article.language},
      ${article.title}, ${article.teaser}, ${JSON.stringify(article.sections)}, ${article.takeaway},
      ${countArticleWords(article)}, ${options.isStarter ?? false}, ${options.publishedAt ?? now},
      ${options.status ?? "published"}, ${buildModerationValues(options, now)})`);
  for (const translation of options.translations ?? []) {
    await storeTranslation(server.database, { id, revision: 1 }, translation, now);
  }
  return article;
}

interface InsightOptions extends ModerationOptions<
  "pending" | "posted" | "flagged" | "removed" | "withdrawn"
> {
  article: Entity;
  user?: Entity;
  text?: string;
  createdAt?: Date;
  localDate?: string;
}

/** Creates a posted insight by default. Its author follows the discussion, as after a real write. */
export async function createTestInsight(server: TestServer, options: InsightOptions) {
  const { article, status = "posted", createdAt = server.clock.getNow() } = options;
  const { text = "I don't need a workout, I need better timing." } = options;
  const id = randomUUID();
  const user = options.user ?? (await createTestUser(server, { displayName: "Omer Katz" }));
  await server.database.execute(sql`
    INSERT INTO insights (id, user_id, article_id, topic_id, local_date, text, status, created_at,
      posted_at, suspected_rule_id, matched_text, flagged_at, removal_rule_id)
    VALUES (${id}, ${user.id}, ${article.id}, (SELECT topic_id FROM articles WHERE id = ${article.id}),
      ${options.localDate ?? createdAt.toISOString().slice(0, 10)},
      ${status === "withdrawn" ? null : text}, ${status}, ${createdAt},
      ${status === "pending" || status === "flagged" ? null : createdAt},
      ${buildModerationValues(options, createdAt)})`);
  await followDiscussion(server.database, user.id, article.id, createdAt);
  return { id, articleId: article.id, userId: user.id, text };
}

interface ReplyOptions extends ModerationOptions<"pending" | "posted" | "flagged" | "removed"> {
  insight: Entity & { articleId: string };
  user?: Entity;
  text?: string;
  createdAt?: Date;
}

/** Creates a posted reply by default, and a posted insight for an author who has none. */
export async function createTestReply(server: TestServer, options: ReplyOptions) {
  const { insight, status = "posted", createdAt = server.clock.getNow() } = options;
  const { text = "Same here. I moved my walk by an hour." } = options;
  const id = randomUUID();
  const user = options.user ?? (await createTestUser(server, { displayName: "Sara Cohen" }));
  const authorInsight =
    (await server.database.queryRow<Entity>(sql`
      SELECT id FROM insights WHERE user_id = ${user.id} AND article_id = ${insight.articleId}`)) ??
    (await createTestInsight(server, {
      article: { id: insight.articleId },
      user,
      text: "Muscles have their own door for sugar, and moving opens it.",
      createdAt,
    }));
  await server.database.execute(sql`
    INSERT INTO replies (id, user_id, article_id, insight_id, author_insight_id, text, status,
      created_at, posted_at, suspected_rule_id, matched_text, flagged_at, removal_rule_id)
    VALUES (${id}, ${user.id}, ${insight.articleId}, ${insight.id}, ${authorInsight.id}, ${text},
      ${status}, ${createdAt}, ${status === "pending" || status === "flagged" ? null : createdAt},
      ${buildModerationValues(options, createdAt)})`);
  return { id, insightId: insight.id, userId: user.id, text };
}

export async function createTestBlock(server: TestServer, blocker: Entity, blocked: Entity) {
  await server.database.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${blocker.id}, ${blocked.id}, ${server.clock.getNow()})`);
}
