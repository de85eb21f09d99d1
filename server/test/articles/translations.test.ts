import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { describe, expect, it, vi } from "vitest";
import { publishArticle } from "../../src/features/articles/service.ts";
import { catchUpTranslations } from "../../src/features/translations/jobs.ts";
import { createClient } from "../support/client.ts";
import { startLibreTranslateServer } from "../support/libreTranslateServer.ts";
import { createTestUser, createWords } from "../support/factories.ts";
import { VIOLATING_TEXT } from "../support/posts.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();

const addPrefix = async (texts, _source, target) =>
  texts.map((text) => text && `[${target}] ${text}`);

function installTranslator(translateTexts = addPrefix) {
  const pairs = ["he", "es"].map((target) => ({ source: "en", target }));
  server.services.translator = { getLanguagePairs: async () => pairs, translateTexts };
}

async function createPublishedArticle(fields = {}) {
  const author = await createTestUser(server);
  const article = {
    id: randomUUID(),
    authorId: author.id,
    topicId: "health",
    language: "en",
    title: "A short walk",
    teaser: "Working muscles take up sugar.",
    sections: [
      {
        text: createWords(110),
        photo: { id: randomUUID(), width: 4, height: 3, caption: "A path" },
      },
    ],
    takeaway: "Walk after dinner.",
    ...fields,
  };
  const publish = (changes) =>
    publishArticle(server.database, { ...article, ...changes }, server.clock.getNow());
  await publish();
  const getArticle = async () => (await author.get(`/articles/${article.id}?language=he`)).body;
  return { id: article.id, publish, getArticle };
}

describe("translation", () => {
  it("translates a published article with its captions", async () => {
    installTranslator();
    const article = await createPublishedArticle();
    await server.runJobs();
    expect((await article.getArticle()).translation).toMatchObject({
      title: "[he] A short walk",
      sections: [{ photo: { caption: "[he] A path" } }],
    });
  });

  it("stops serving the old translation as soon as the article is edited", async () => {
    installTranslator();
    const article = await createPublishedArticle();
    await server.runJobs();
    await article.publish({ takeaway: "Walk after lunch." });
    expect((await article.getArticle()).translation).toBeNull();
  });

  it("discards a translation whose article was edited while it ran", async () => {
    const article = await createPublishedArticle();
    installTranslator(async (...args) => {
      await article.publish({ takeaway: "Walk after lunch." });
      return addPrefix(...args);
    });
    await server.runJobs();
    expect((await article.getArticle()).translation.takeaway).toBe("[he] Walk after lunch.");
  });

  it("stores nothing when the engine fails", async () => {
    installTranslator(() => Promise.reject(new Error("engine failed")));
    const article = await createPublishedArticle();
    await server.runJobs();
    expect((await article.getArticle()).translation).toBeNull();
  });

  it("does not hold up a shutdown while the engine is silent", async () => {
    const engine = await startLibreTranslateServer({ respond: () => {} });
    await createPublishedArticle();
    const environment = { ...server.environment, TRANSLATION_URL: engine.url };
    const serverProcess = await startServerProcess(environment);
    await vi.waitUntil(() => engine.requests.length > 0, 10_000);
    // The engine's own timeout is longer than the test's.
    expect((await serverProcess.stop("SIGTERM")).exitCode).toBe(0);
  });

  it("catches up when an engine becomes available", async () => {
    const article = await createPublishedArticle();
    await server.runJobs();
    installTranslator();
    await catchUpTranslations.run(server.services);
    expect((await article.getArticle()).translation.language).toBe("he");
  });
});

describe("the check of an article", () => {
  it("hides an article with violating text after publishing", async () => {
    const article = await createPublishedArticle({ takeaway: VIOLATING_TEXT });
    await server.runJobs();
    expect((await createClient(server).get(`/articles/${article.id}`)).status).toBe(404);
  });

  it("flags an article whose translation violates a rule", async () => {
    installTranslator(async (texts) => [VIOLATING_TEXT, ...texts.slice(1)]);
    const article = await createPublishedArticle();
    await server.runJobs();
    expect((await article.getArticle()).status).toBe("flagged");
  });

  it("flags an article whose translation makes the check fail", async () => {
    const article = await createPublishedArticle();
    await server.runJobs();
    installTranslator();
    server.services.contentCheck = {
      checkArticle() {
        throw new Error("check failed");
      },
    };
    await catchUpTranslations.run(server.services);
    expect((await article.getArticle()).status).toBe("flagged");
  });

  it("runs before the translations that were waiting", async () => {
    await createPublishedArticle();
    await createPublishedArticle({ takeaway: VIOLATING_TEXT });
    const flaggedCounts = [];
    installTranslator(async (...args) => {
      flaggedCounts.push(
        await server.database.execute(sql`SELECT FROM articles WHERE status = 'flagged'`),
      );
      return addPrefix(...args);
    });
    await server.runJobs();
    expect(flaggedCounts[0]).toBe(1);
  });

  it("keeps the flag through an edit", async () => {
    const article = await createPublishedArticle({ takeaway: VIOLATING_TEXT });
    await server.runJobs();
    await article.publish({ takeaway: "Walk after dinner." });
    await server.runJobs();
    expect((await article.getArticle()).status).toBe("flagged");
  });
});
