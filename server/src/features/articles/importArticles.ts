import { readFile } from "node:fs/promises";
import sql from "sql-template-tag";
import { z } from "zod";
import { addMilliseconds, SECOND_MS } from "../../clock.ts";
import { ARTICLE_WORD_LIMITS, TEXT_LIMITS } from "../../constants.ts";
import type { Database } from "../../database/database.ts";
import {
  createTextSchema,
  idSchema,
  languageSchema,
  topicIdSchema,
  uiLanguageSchema,
} from "../../http/schemas.ts";
import { normalizeParagraphs } from "../../text/normalization.ts";
import { storeTranslation } from "../translations/queries.ts";
import { countArticleWords } from "./articleText.ts";
import { publishArticle } from "./service.ts";

export const TEAM_USER_ID = "00000000-0000-4000-8000-000000000001";

const textFields = {
  title: createTextSchema(TEXT_LIMITS.title),
  teaser: createTextSchema(TEXT_LIMITS.teaser),
  sections: z
    .array(
      z
        .strictObject({ text: z.string().overwrite(normalizeParagraphs).min(1) })
        .transform(({ text }) => ({ text, photo: null })),
    )
    .min(1),
  takeaway: createTextSchema(TEXT_LIMITS.takeaway),
};

const importedArticleSchema = z
  .strictObject({
    id: idSchema,
    topicId: topicIdSchema,
    language: languageSchema,
    ...textFields,
    translations: z
      .array(z.strictObject({ language: uiLanguageSchema, ...textFields }))
      .default([]),
  })
  .superRefine((article, context) => {
    const { min, max } = ARTICLE_WORD_LIMITS;
    const wordCount = countArticleWords(article);
    if (wordCount < min || wordCount > max) {
      const message = `must have ${min}-${max} words with the takeaway, received ${wordCount}`;
      context.addIssue({ code: "custom", path: ["sections"], message });
    }
    const languages = new Set([article.language]);
    for (const [index, { language, sections }] of article.translations.entries()) {
      if (languages.has(language)) {
        const message = `must differ from the article's and the other translations', received ${language}`;
        context.addIssue({ code: "custom", path: ["translations", index, "language"], message });
      }
      if (sections.length !== article.sections.length) {
        const message = `must have ${article.sections.length} sections, received ${sections.length}`;
        context.addIssue({ code: "custom", path: ["translations", index, "sections"], message });
      }
      languages.add(language);
    }
  });
type ImportedArticle = z.infer<typeof importedArticleSchema>;

const entriesSchema = z.array(z.looseObject({}));

async function readEntries(filePath: string): Promise<z.infer<typeof entriesSchema>> {
  const bytes = await readFile(filePath);
  try {
    // TextDecoder drops a byte-order mark, and rejects any other encoding.
    return entriesSchema.parse(JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`${filePath} must be a UTF-8 JSON array of articles`, { cause });
  }
}

/** Throws one error that names the article and field of every problem. */
async function readArticles(filePath: string): Promise<ImportedArticle[]> {
  const articles = new Map<string, ImportedArticle>();
  const problems: string[] = [];
  for (const [index, entry] of (await readEntries(filePath)).entries()) {
    const label = `article ${index + 1} (${JSON.stringify(entry.title ?? "no title")})`;
    const { data, error } = importedArticleSchema.safeParse(entry);
    for (const { path, message } of error?.issues ?? []) {
      problems.push([label, path.join("."), message].filter(Boolean).join(": "));
    }
    if (data && articles.has(data.id)) problems.push(`${label}: id: repeats an earlier article's`);
    if (data) articles.set(data.id, data);
  }
  if (problems.length > 0) throw new Error(`Nothing was imported.\n${problems.join("\n")}`);
  if (articles.size === 0) throw new Error(`${filePath} has no article`);
  return [...articles.values()];
}

/** Publishes the file's articles under the team account, or none. Returns the article count. */
export async function importArticles(
  database: Database,
  filePath: string,
  now: Date,
): Promise<number> {
  const articles = await readArticles(filePath);
  await database.runTransaction(async (transaction) => {
    await transaction.execute(sql`
      INSERT INTO users (id, display_name, created_at) VALUES (${TEAM_USER_ID}, 'Asimon', ${now})
      ON CONFLICT DO NOTHING`);
    for (const [index, { translations, ...article }] of articles.entries()) {
      // Feeds list the newest first, so earlier entries get later dates.
      const publishedAt = addMilliseconds(now, -index * SECOND_MS);
      const input = { ...article, authorId: TEAM_USER_ID, isStarter: true };
      const revision = await publishArticle(transaction, input, publishedAt);
      for (const translation of translations) {
        await storeTranslation(transaction, revision, translation, now);
      }
    }
  });
  return articles.length;
}
