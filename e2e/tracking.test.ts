import { createDraftWithPhoto, publishTestDraft } from "../server/test/support/drafts.ts";
import { createTestUser } from "../server/test/support/factories.ts";
import { expect, test } from "./support/fixtures.ts";
import { signIn } from "./support/signIn.ts";

test("the app requests no host but the server and the preview", async ({ server, openApp }) => {
  const writer = await createTestUser(server);
  const { draft: article } = await createDraftWithPhoto(writer);
  await publishTestDraft(writer, article).expect(200);
  const reader = await createTestUser(server);
  const app = await openApp({ route: { name: "SignIn" } });
  const { page, t } = app;
  const urls: string[] = [];
  page.context().on("request", (request) => urls.push(request.url()));
  page.on("websocket", (socket) => urls.push(socket.url()));

  // The restart puts the app's start under observation.
  await app.restart();
  await signIn(app, server, { email: reader.email });
  await page.getByText(article.title).tap();
  await page.getByRole("textbox").fill("Timing matters more than effort.");
  await page.getByRole("button", { name: t("insight.send") }).tap();
  await expect.poll(() => urls.join()).toContain("/discussion");
  await page
    .getByRole("button", { name: t("common.back") })
    .last()
    .tap();
  await page
    .getByRole("button", { name: t("common.back") })
    .first()
    .tap();
  await page.getByRole("tab", { name: t("common.tabs.journal") }).tap();
  await page.getByRole("tab", { name: t("common.tabs.settings") }).tap();
  await page.getByRole("button", { name: t("settings.licences.title") }).tap();
  await expect(page.getByText(t("settings.licences.subtitle"))).toBeVisible();

  // A data: or blob: URL has no host.
  const hosts = new Set(urls.map((url) => new URL(url).host).filter(Boolean));
  expect(hosts).toEqual(new Set([new URL(server.url).host, new URL(page.url()).host]));
});
