import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import sql from "sql-template-tag";
import { expect, it } from "vitest";
import { importArticles } from "../../src/features/articles/importArticles.ts";
import { createTemporaryDirectory } from "../support/temporaryDirectory.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const STARTER_PATH = "content/starter-articles.json";
const starterArticles = JSON.parse(await readFile(STARTER_PATH, "utf8"));
const [firstArticle, secondArticle] = starterArticles;
const frenchArticle = starterArticles.find(({ language }) => language === "fr");

async function importContent(content) {
  const filePath = join(await createTemporaryDirectory(), "articles.json");
  await writeFile(filePath, Array.isArray(content) ? JSON.stringify(content) : content);
  return importArticles(server.database, filePath, new Date());
}

function listArticles() {
  return server.database.queryRows(sql`SELECT * FROM articles ORDER BY id`);
}

it("publishes the starter articles, and the check flags none", async () => {
  await importArticles(server.database, STARTER_PATH, new Date());
  await server.runJobs();
  const counts = await server.database.queryRows(sql`
    SELECT language, count(*) FROM articles WHERE status = 'published' GROUP BY 1 ORDER BY 1`);
  expect(counts).toEqual([
    { language: "en", count: 36 },
    { language: "fr", count: 2 },
    { language: "he", count: 24 },
  ]);
});

it("changes nothing when repeated", async () => {
  await importContent([firstArticle]);
  const articles = await listArticles();
  await importContent([firstArticle]);
  expect(await listArticles()).toEqual(articles);
});

it("applies an edit to the existing article", async () => {
  await importContent([firstArticle]);
  await importContent([{ ...firstArticle, title: "A better title" }]);
  expect(await listArticles()).toMatchObject([{ title: "A better title", revision: 2 }]);
});

it("reads a file with a byte-order mark and CRLF line endings", async () => {
  expect(
    await importContent(
      `\ufeff${JSON.stringify([firstArticle], null, 2).replaceAll("\n", "\r\n")}`,
    ),
  ).toBe(1);
});

it("names the encoding for a UTF-16 file", async () => {
  const content = Buffer.from(`\ufeff${JSON.stringify([firstArticle])}`, "utf16le");
  await expect(importContent(content)).rejects.toThrow("must be a UTF-8 JSON array");
});

it("names the article and field of an invalid value", async () => {
  await expect(
    importContent([firstArticle, { ...secondArticle, teaser: "Short" }]),
  ).rejects.toThrow(
    `article 2 (${JSON.stringify(secondArticle.title)}): teaser: must be 20-160 graphemes, received 5`,
  );
});

it("refuses a file with no article", async () => {
  await expect(importContent([])).rejects.toThrow("has no article");
});

it("refuses a translation with another number of sections", async () => {
  const translation = { ...frenchArticle.translations[0], sections: [{ text: "One section." }] };
  await expect(importContent([{ ...frenchArticle, translations: [translation] }])).rejects.toThrow(
    `translations.0.sections: must have ${frenchArticle.sections.length} sections`,
  );
});

it("refuses two translations into one language", async () => {
  const [translation] = frenchArticle.translations;
  await expect(
    importContent([{ ...frenchArticle, translations: [translation, translation] }]),
  ).rejects.toThrow("translations.1.language");
});

it("imports nothing when an id repeats", async () => {
  await Promise.allSettled([
    importContent([firstArticle, { ...secondArticle, id: firstArticle.id }]),
  ]);
  expect(await listArticles()).toEqual([]);
});
