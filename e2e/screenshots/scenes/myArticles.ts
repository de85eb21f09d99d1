import { createSession } from "../../../server/src/features/auth/sessions.ts";
import { createClient } from "../../../server/test/support/client.ts";
import { createTestArticle, createTestUser } from "../../../server/test/support/factories.ts";
import { saveServerDraft } from "../../support/composer.ts";
import { SAMPLE_DRAFTS } from "../sampleDrafts.ts";
import type { Scenes } from "../scene.ts";

const route = { name: "MyArticles" } as const;

export const scenes: Scenes = {
  async full({ server, loadSample, language, openApp, capture, t }) {
    const { writer, article } = await loadSample();
    const token = await createSession(server.database, writer.id, server.clock.getNow());
    const client = createClient(server, token);
    await saveServerDraft(client, SAMPLE_DRAFTS[language]);
    const edit = (await client.get(`/drafts/${article.id}`)).body;
    await client.put(`/drafts/${article.id}`, { ...edit, takeaway: edit.title }).expect(200);
    const { page } = await openApp({ user: writer, route });
    await page.getByText(t("myArticles.unpublishedChanges")).waitFor();
    await capture("my-articles-full");
    const title = edit.title;
    await page.getByRole("button", { name: t("myArticles.optionsOf", { title }) }).tap();
    await page.getByRole("menuitem", { name: t("myArticles.deleteArticle.label") }).tap();
    await capture("my-articles-delete");
  },

  async moderated({ server, language, openApp, capture, t }) {
    const author = await createTestUser(server);
    const { title, takeaway } = SAMPLE_DRAFTS[language];
    await saveServerDraft(author, { ...SAMPLE_DRAFTS[language], topicId: null, title: "" });
    await createTestArticle(server, { author, language, title: takeaway, status: "flagged" });
    await createTestArticle(server, { author, language, title, status: "removed" });
    const { page } = await openApp({ user: author, route });
    await page.getByText(t("myArticles.status.flagged")).waitFor();
    await capture("my-articles-moderated");
  },

  async signedOut({ openApp, capture, t }) {
    const { page } = await openApp({ route });
    await page.getByText(t("myArticles.signedOutTitle")).waitFor();
    await capture("my-articles-signed-out");
  },

  async requestStates({ server, openApp, capture, captureRequestStates, t }) {
    const options = { user: await createTestUser(server), route };
    await captureRequestStates("my-articles", "/me/articles", options);
    await (await openApp(options)).page.getByText(t("myArticles.emptyTitle")).waitFor();
    await capture("my-articles-empty");
  },
};
