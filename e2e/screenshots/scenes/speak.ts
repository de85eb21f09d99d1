import { createTestUser } from "../../../server/test/support/factories.ts";
import {
  finishRecording,
  getButton,
  getComposerRoute,
  recordUntil,
  saveServerDraft,
  tapSpeakIt,
} from "../../support/composer.ts";
import { SAMPLE_DRAFTS } from "../sampleDrafts.ts";
import type { Scenes } from "../scene.ts";

export const scenes: Scenes = {
  async recording({ server, language, openApp, capture, t }) {
    const { title, teaser, sections, takeaway } = SAMPLE_DRAFTS[language];
    const phrases = [title, teaser, sections[0].text, takeaway];
    server.services.speechService = { languages: [language], transcribe: async () => phrases };
    const user = await createTestUser(server);
    const typed = { title: t("topics.food"), teaser: "", sections: [], takeaway: "" };
    const draftId = await saveServerDraft(user, { ...SAMPLE_DRAFTS[language], ...typed });
    const route = getComposerRoute(draftId);
    const app = await openApp({ user, route, permissions: ["microphone"], failingRoute: "/speak" });
    await tapSpeakIt(app);
    await app.page.getByRole("timer").waitFor();
    await capture("speak-ready");
    await recordUntil(app, 3);
    await capture("speak-recording");
    await finishRecording(app);
    await getButton(app, t("common.retry")).waitFor();
    await capture("speak-failed");
    app.releaseRoutes();
    const request = app.holdRoute("/speak");
    await getButton(app, t("common.retry")).tap();
    await capture("speak-sending");
    request.release();
    await app.page.getByText(t("speech.review.title")).waitFor();
    await capture("speak-review");
  },

  async interrupted({ server, language, openApp, capture, t }) {
    server.services.speechService = { languages: [language], transcribe: async () => [] };
    const user = await createTestUser(server);
    const route = getComposerRoute(await saveServerDraft(user, SAMPLE_DRAFTS[language]));
    const app = await openApp({ user, route, permissions: ["microphone"] });
    await tapSpeakIt(app);
    await recordUntil(app, 1);
    await app.page.evaluate(() => {
      Object.defineProperty(document, "visibilityState", { value: "hidden" });
      document.dispatchEvent(new Event("visibilitychange"));
    });
    await app.page.getByText(t("speech.interrupted.title")).waitFor();
    await capture("speak-interrupted");
  },

  async denied({ server, language, openApp, capture, t }) {
    server.services.speechService = { languages: [language], transcribe: async () => [] };
    const user = await createTestUser(server);
    const route = getComposerRoute(await saveServerDraft(user, SAMPLE_DRAFTS[language]));
    const app = await openApp({ user, route });
    await tapSpeakIt(app);
    await app.page.getByText(t("speech.denied")).waitFor();
    await capture("speak-denied");
  },

  async unavailable({ server, openApp, capture, t }) {
    server.services.speechService = { languages: ["en"], transcribe: async () => [] };
    const user = await createTestUser(server);
    const route = getComposerRoute(await saveServerDraft(user, SAMPLE_DRAFTS.he));
    const app = await openApp({ user, route });
    await app.page.getByText(t("speech.card.unavailable")).tap();
    await app.page.getByText(t("speech.unavailable.title")).waitFor();
    await capture("speak-unavailable");
  },
};
