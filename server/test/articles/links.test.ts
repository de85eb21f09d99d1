import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createClient } from "../support/client.ts";
import {
  createTestArticle,
  createTestBlock,
  createTestInsight,
  createTestUser,
} from "../support/factories.ts";
import { useTestServer } from "../support/useTestServer.ts";

const server = await useTestServer();
const guest = createClient(server);

async function getPage(article) {
  return (await guest.get(`/a/${article.shortCode}`).expect(200).expect("Content-Type", /html/))
    .text;
}

function createSection(caption) {
  return { text: "A walk.", photo: { id: randomUUID(), width: 4, height: 3, caption } };
}

describe("GET /links/{shortCode}", () => {
  it("returns the article's id to a guest", async () => {
    const article = await createTestArticle(server);
    const response = await guest.get(`/links/${article.shortCode}`);
    expect(response.body).toEqual({ articleId: article.id });
  });

  it("returns 404 to a reader whom the writer blocked", async () => {
    const [author, reader] = [await createTestUser(server), await createTestUser(server)];
    const article = await createTestArticle(server, { author });
    await createTestBlock(server, author, reader);
    expect((await reader.get(`/links/${article.shortCode}`)).body.code).toBe("article_unavailable");
  });

  it.each([
    ["its author", 200],
    ["a guest", 404],
  ])("answers %s with %d for a flagged article", async (viewerName, expectedStatus) => {
    const author = await createTestUser(server);
    const article = await createTestArticle(server, { author, status: "flagged" });
    const viewer = viewerName === "its author" ? author : guest;
    expect((await viewer.get(`/links/${article.shortCode}`)).status).toBe(expectedStatus);
  });
});

describe("GET /a/{shortCode}", () => {
  it.each([
    ["en", "ltr"],
    ["he", "rtl"],
    ["ar", "rtl"],
    ["fr", "ltr"],
  ])("declares an article in %s as %s", async (language, direction) => {
    const page = await getPage(await createTestArticle(server, { language }));
    expect(page).toContain(`<html lang="${language}" dir="${direction}">`);
  });

  it("links to the article in the app", async () => {
    const article = await createTestArticle(server);
    expect(await getPage(article)).toContain(`href="asimon://a/${article.shortCode}"`);
  });

  it("has link-preview tags with the first photo", async () => {
    const section = createSection("Dusk");
    const article = await createTestArticle(server, { sections: [section] });
    const tags = (await getPage(article)).matchAll(/property="og:(\w+)" content="(.*?)"/g);
    expect(Object.fromEntries([...tags].map(([, name, content]) => [name, content]))).toMatchObject(
      {
        title: article.title,
        description: article.teaser,
        url: `https://asimon.example/a/${article.shortCode}`,
        image: `https://asimon.example/photos/${section.photo.id}`,
      },
    );
  });

  it("shows markup in every field as text", async () => {
    const markup = '"><script>x</script>';
    const article = await createTestArticle(server, {
      author: await createTestUser(server, { displayName: markup }),
      title: markup,
      teaser: markup,
      takeaway: markup,
      sections: [{ ...createSection(markup), text: markup }],
    });
    const page = await getPage(article);
    expect(page).not.toContain("<script");
    expect(page).toContain("<h1>&quot;&gt;&lt;script&gt;x&lt;/script&gt;</h1>");
  });

  it("shows no insight", async () => {
    const article = await createTestArticle(server);
    await createTestInsight(server, { article, text: "Timing beats effort." });
    expect(await getPage(article)).not.toContain("Timing beats effort.");
  });

  it.each(["flagged", "removed"])("hides a %s article", async (status) => {
    const article = await createTestArticle(server, { status });
    const response = await guest.get(`/a/${article.shortCode}`).expect(404);
    expect(response.text).not.toContain(article.title);
  });

  it.each(["unknown1", "%00", "%D7%90"])("answers the code %s with a page", async (shortCode) => {
    const response = await guest.get(`/a/${shortCode}`).expect(404);
    expect(response.text).toContain("<h1>This article isn&#39;t available</h1>");
  });

  it("writes the not-available page in the browser's language", async () => {
    const response = await guest.get("/a/unknown1").set("Accept-Language", "he-IL,en;q=0.8");
    expect(response.text).toContain("המאמר הזה לא זמין");
  });

  it("serves every font that the page names", async () => {
    const page = await getPage(await createTestArticle(server));
    const paths = page.match(/\/fonts\/[\w-]+/g);
    const responses = await Promise.all(paths.map((path) => guest.get(path)));
    expect(responses.map((response) => response.type)).toEqual(Array(4).fill("font/woff2"));
  });
});
