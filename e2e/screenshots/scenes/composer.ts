import { randomUUID } from "node:crypto";

import { drawIllustration } from "../../../server/dev/sampleData/illustrations.ts";
import { createTestArticle, createTestUser } from "../../../server/test/support/factories.ts";
import {
  addPhoto,
  getButton,
  getComposerRoute,
  getLineInput,
  getSectionInput,
  goForward,
  saveServerDraft,
  waitForSave,
} from "../../support/composer.ts";
import { SAMPLE_DRAFTS } from "../sampleDrafts.ts";
import type { Scenes } from "../scene.ts";

export const scenes: Scenes = {
  async newDraft({ server, language, openApp, capture, t }) {
    server.services.speechService = { languages: [language], transcribe: async () => [] };
    const app = await openApp({ user: await createTestUser(server), route: { name: "Composer" } });
    await app.page.getByRole("radio", { name: t("topics.food") }).tap();
    await capture("composer-topic");
    await app.page.getByRole("button", { name: t("composer.language.label") }).tap();
    await capture("composer-language");
    await app.page.getByRole("textbox").fill("qqq");
    await capture("composer-language-empty");
    await getButton(app, t("common.back")).tap();
    await goForward(app);
    await capture("composer-title-empty");
    await goForward(app);
    await capture("composer-body-empty");
    await goForward(app, 2);
    await getButton(app, t("composer.publish.article")).tap();
    await capture("composer-preview-incomplete");
  },

  async publication({ server, language, openApp, capture, t }) {
    server.services.speechService = { languages: [language], transcribe: async () => [] };
    const user = await createTestUser(server);
    const route = getComposerRoute(await saveServerDraft(user, SAMPLE_DRAFTS[language]));
    const app = await openApp({ user, route });
    await getLineInput(app, "teaser").focus();
    await capture("composer-title");
    await goForward(app);
    await capture("composer-body");
    await goForward(app);
    await capture("composer-takeaway");
    await goForward(app);
    await getButton(app, t("composer.publish.article")).tap({ trial: true });
    await capture("composer-preview-card");
    await app.page.getByRole("tab", { name: t("composer.preview.article") }).tap();
    await capture("composer-preview-article");
    await getButton(app, t("composer.publish.article")).tap();
    await app.page.getByText(t("composer.published.article.title")).waitFor();
    await capture("composer-published");
  },

  async photo({ server, language, openApp, capture, t }) {
    const user = await createTestUser(server);
    const route = getComposerRoute(await saveServerDraft(user, SAMPLE_DRAFTS[language]));
    const app = await openApp({ user, route, failingRoute: "POST /photos" });
    await goForward(app);
    await addPhoto(app, await drawIllustration("dunes"));
    await getButton(app, t("common.retry")).scrollIntoViewIfNeeded();
    await capture("composer-photo-failed");
    app.releaseRoutes();
    const upload = app.holdRoute("POST /photos");
    await getButton(app, t("common.retry")).tap();
    await capture("composer-photo-uploading");
    upload.release();
    await waitForSave(app);
    await capture("composer-photo");
  },

  async photoDenied({ server, language, openApp, capture, t }) {
    const user = await createTestUser(server);
    const route = getComposerRoute(await saveServerDraft(user, SAMPLE_DRAFTS[language]));
    const app = await openApp({ user, route });
    await app.page.evaluate(() => localStorage.setItem("asimon.dev.photoAccess", "denied"));
    await goForward(app);
    await getButton(app, t("composer.photo.add")).first().tap();
    await app.page.getByText(t("composer.photo.denied")).waitFor();
    await capture("composer-photo-denied");
  },

  async problems({ server, language, openApp, capture, t }) {
    const user = await createTestUser(server);
    const content = SAMPLE_DRAFTS[language];
    const draftId = await saveServerDraft(user, content);
    const app = await openApp({ user, route: getComposerRoute(draftId) });
    await waitForSave(app);
    await app.goOffline();
    await getLineInput(app, "title").fill(`${content.title}. ${content.teaser} ${content.title}`);
    await capture("composer-offline-over-limit");
    await getLineInput(app, "title").fill(content.title);
    await goForward(app);
    await getSectionInput(app, 2).fill(content.teaser);
    await user.put(`/drafts/${draftId}`, { ...content, takeaway: content.title, revision: 1 });
    await app.goOnline();
    await app.page.getByText(t("composer.sync.merged")).waitFor();
    await waitForSave(app);
    await capture("composer-merged");
    await getButton(app, t("composer.sync.acknowledge")).tap();
    await goForward(app, 2);
    await getButton(app, t("composer.publish.article")).tap();
    await capture("composer-too-short");
  },

  async edit({ server, language, openApp, capture, t }) {
    const user = await createTestUser(server);
    const { title } = SAMPLE_DRAFTS[language];
    const article = await createTestArticle(server, { author: user, language, title });
    const app = await openApp({ user, route: getComposerRoute(article.id) });
    await goForward(app, 3);
    await getButton(app, t("composer.publish.changes")).tap();
    await app.page.getByText(t("composer.published.edit.title")).waitFor();
    await capture("composer-changes-published");
  },

  async requestStates({ server, openApp, capture, captureRequestStates, t }) {
    const options = { user: await createTestUser(server), route: getComposerRoute(randomUUID()) };
    await captureRequestStates("composer", "/drafts/*", options);
    await (await openApp(options)).page.getByText(t("composer.missing.title")).waitFor();
    await capture("composer-missing");
  },
};
