import { randomInt } from "node:crypto";
import sql from "sql-template-tag";
import { ARTICLE_WORD_LIMITS, type TopicId } from "../../constants.ts";
import type { Queryable } from "../../database/database.ts";
import { ApiError } from "../../http/errors.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { checkArticle } from "../checks/jobs.ts";
import { translateArticle } from "../translations/jobs.ts";
import { countArticleWords } from "./articleText.ts";
import type { ArticleRevision } from "./revisions.ts";
import type { ArticleText } from "./schemas.ts";

// People type the link from a shared image, so the alphabet has no look-alike characters.
const SHORT_CODE_ALPHABET = "23456789abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ";
const SHORT_CODE_LENGTH = 8;

interface ArticleInput extends ArticleText {
  id: string;
  authorId: string;
  topicId: TopicId;
  isStarter?: boolean;
}

function createShortCode(): string {
  const pickCharacter = (): string =>
    SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length));
  return Array.from({ length: SHORT_CODE_LENGTH }, pickCharacter).join("");
}

function assertWordCount(wordCount: number): void {
  const { min, max } = ARTICLE_WORD_LIMITS;
  if (wordCount < min || wordCount > max) {
    const message = `sections and takeaway must have ${min}-${max} words, received ${wordCount}`;
    throw new ApiError("word_count_out_of_range", message, { wordCount });
  }
}

/** Returns undefined when the row is unchanged, deleted or another author's. */
function upsertArticle(
  transaction: Queryable,
  article: ArticleInput,
  wordCount: number,
  now: Date,
): Promise<ArticleRevision | undefined> {
  return transaction.queryRow(sql`
    INSERT INTO articles AS a (id, short_code, author_id, topic_id, language, title, teaser,
      sections, takeaway, word_count, is_starter, published_at)
    VALUES (${article.id}, ${createShortCode()}, ${article.authorId}, ${article.topicId},
      ${article.language}, ${article.title}, ${article.teaser}, ${JSON.stringify(article.sections)},
      ${article.takeaway}, ${wordCount}, ${article.isStarter ?? false}, ${now})
    ON CONFLICT (id) DO UPDATE SET topic_id = excluded.topic_id, language = excluded.language,
      title = excluded.title, teaser = excluded.teaser, sections = excluded.sections,
      takeaway = excluded.takeaway, word_count = excluded.word_count, revision = a.revision + 1
    WHERE a.author_id = excluded.author_id AND a.status <> 'deleted'
      AND (a.topic_id, a.language, a.title, a.teaser, a.sections, a.takeaway) <> (excluded.topic_id,
        excluded.language, excluded.title, excluded.teaser, excluded.sections, excluded.takeaway)
    RETURNING id, revision`);
}

/**
 * Publishes a new article or new text for an existing one, and enqueues its check and translation.
 * An edit keeps the status, date and reach. Publishing the same text again changes nothing.
 */
export async function publishArticle(
  transaction: Queryable,
  article: ArticleInput,
  now: Date,
): Promise<ArticleRevision> {
  const wordCount = countArticleWords(article);
  assertWordCount(wordCount);

  const newRevision = await upsertArticle(transaction, article, wordCount, now);
  if (newRevision) {
    await transaction.execute(sql`DELETE FROM translations WHERE article_id = ${article.id}`);
    await enqueueJob(transaction, checkArticle, newRevision);
    await enqueueJob(transaction, translateArticle, { id: article.id });
    return newRevision;
  }

  const currentRevision = await transaction.queryRow<ArticleRevision>(sql`
    SELECT id, revision FROM articles
    WHERE id = ${article.id} AND author_id = ${article.authorId} AND status <> 'deleted'`);
  if (currentRevision) return currentRevision;
  throw new ApiError("id_conflict", `article ${article.id} is deleted or has another author`);
}

/** Erases the articles' text and detaches their photos. The rows stay for journal entries. */
export async function eraseArticles(transaction: Queryable, articleIds: string[]): Promise<void> {
  await transaction.execute(sql`
    UPDATE articles SET status = 'deleted', title = '', teaser = '', sections = '[]', takeaway = '',
      matched_text = NULL, removal_rule_id = NULL, revision = revision + 1
    WHERE id = ANY(${articleIds})`);
  await transaction.execute(sql`DELETE FROM translations WHERE article_id = ANY(${articleIds})`);
  await transaction.execute(sql`
    UPDATE photos SET article_id = NULL WHERE article_id = ANY(${articleIds})`);
}
