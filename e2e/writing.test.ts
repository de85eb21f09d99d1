import { createDraftContent } from "../server/test/support/drafts.ts";
import { createTestUser, createWords } from "../server/test/support/factories.ts";
import { createCameraPhoto } from "../server/test/support/images.ts";
import {
  addPhoto,
  finishRecording,
  getButton,
  getComposerRoute,
  getLineInput,
  getSectionInput,
  goForward,
  recordUntil,
  saveServerDraft,
  tapSpeakIt,
  waitForSave,
} from "./support/composer.ts";
import { expect, test } from "./support/fixtures.ts";

const SPOKEN_PHRASES = [
  "Stale bread",
  "The fridge makes it worse, not better.",
  "Starch sets fastest just above freezing.",
  "Keep your bread on the counter.",
];

test("blocks publishing 90 words with the range and the count", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const draftId = await saveServerDraft(user, createDraftContent({ wordCount: 90 }));
  const app = await openApp({ user, route: getComposerRoute(draftId) });
  await goForward(app, 3);

  await getButton(app, "Publish").tap();

  await expect(app.page.getByRole("alert")).toHaveText(/100–800 words\. Yours has 90/);
  expect((await user.get(`/articles/${draftId}`)).status).toBe(404);
});

test("explains a denied microphone and keeps the fields usable", async ({ server, openApp }) => {
  server.services.speechService = { languages: ["en"], transcribe: async () => [] };
  const user = await createTestUser(server);
  const draftId = await saveServerDraft(user, createDraftContent());
  const app = await openApp({ user, route: getComposerRoute(draftId) });

  await tapSpeakIt(app);

  await expect(app.page.getByRole("alert")).toHaveText(app.t("speech.denied"));
  await getLineInput(app, "title").fill("Typed instead");
  await expect(getLineInput(app, "title")).toHaveValue("Typed instead");
});

test("publishes a Hebrew article with a photo for another user", async ({ server, openApp }) => {
  const title = "למה לחם מתייבש במקרר";
  const caption = "כיכר בת יומיים";
  const writer = await createTestUser(server, { uiLanguage: "he" });
  const app = await openApp({ user: writer, language: "he", route: { name: "Composer" } });
  const { page, t } = app;
  await page.getByRole("radio", { name: t("topics.food") }).tap();
  await goForward(app);
  await getLineInput(app, "title").fill(title);
  await getLineInput(app, "teaser").fill("הקור לא מייבש את הלחם, הוא מקשיח את העמילן.");
  await goForward(app);
  await getSectionInput(app, 1).fill("העמילן שבקמח מתרכך באפייה ומתקשה שוב בקור.\r\n".repeat(15));
  await addPhoto(app, await createCameraPhoto());
  await page.getByRole("textbox", { name: t("composer.photo.caption") }).fill(caption);
  await goForward(app);
  await getLineInput(app, "takeaway").fill("לחם שומרים על השיש או במקפיא.");
  await goForward(app);

  await getButton(app, t("composer.publish.article")).tap();
  await page.getByText(t("composer.published.article.title")).waitFor();

  const [{ id: articleId }] = (await writer.get("/me/articles")).body.items;
  const { page: readerPage } = await openApp({
    user: await createTestUser(server),
    route: { name: "Article", params: { articleId } },
  });
  const content = readerPage.getByTestId("article-content");
  await expect(content.getByRole("heading", { name: title })).toHaveCSS("direction", "rtl");
  await expect(content.getByText(caption)).toBeVisible();
  // The image loads only once it is in view.
  await content.locator("img").scrollIntoViewIfNeeded();
  await expect(content.locator("img")).toHaveJSProperty("naturalWidth", 1200);
  await expect(content.locator("img")).toHaveJSProperty("naturalHeight", 1600);
});

test("keeps offline writing through a restart and sends it later", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const draftId = await saveServerDraft(user, createDraftContent());
  const app = await openApp({ user, route: getComposerRoute(draftId) });
  await waitForSave(app);
  await app.goOffline();
  await getLineInput(app, "title").fill("Written on a train");

  await app.restart();
  await expect(getLineInput(app, "title")).toHaveValue("Written on a train");
  await app.goOnline();

  await waitForSave(app);
  expect((await user.get(`/drafts/${draftId}`)).body.title).toBe("Written on a train");
});

test("keeps a second device's paragraph when the first types on", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const route = getComposerRoute(await saveServerDraft(user, createDraftContent()));
  const first = await openApp({ user, route });
  await goForward(first);
  const second = await openApp({ user, route });
  await goForward(second);
  await getButton(second, second.t("composer.section.add")).tap();
  await getSectionInput(second, 2).fill("A paragraph from the second device.");
  await waitForSave(second);

  await getSectionInput(first, 1).fill(createWords(30));

  await expect(getSectionInput(first, 2)).toHaveValue("A paragraph from the second device.");
  await expect(getSectionInput(first, 1)).toHaveValue(createWords(30));
});

test("keeps a recording through a failure and a restart", async ({ server, openApp }) => {
  server.services.speechService = { languages: ["en"], transcribe: async () => SPOKEN_PHRASES };
  const user = await createTestUser(server);
  const content = createDraftContent({ title: "My typed title", teaser: "" });
  const route = getComposerRoute(await saveServerDraft(user, content));
  const app = await openApp({ user, route, permissions: ["microphone"], failingRoute: "/speak" });
  await tapSpeakIt(app);
  await recordUntil(app, 1);
  await finishRecording(app);
  await app.page.getByText(app.t("speech.transcribe.failed")).waitFor();

  app.releaseRoutes();
  await app.restart();
  await getButton(app, app.t("speech.review.apply")).tap();

  await expect(getLineInput(app, "title")).toHaveValue("My typed title");
  await expect(getLineInput(app, "teaser")).toHaveValue(SPOKEN_PHRASES[1]);
});
