import {
  createTestArticle,
  createTestInsight,
  createTestUser,
} from "../server/test/support/factories.ts";
import { getInsightInput, getVisibleText, sendInsight } from "./support/discussion.ts";
import { expect, test } from "./support/fixtures.ts";
import { requestSignInCode, signIn } from "./support/signIn.ts";

const TEXT = "I don't need a workout, I need better timing.";
const LONGEST_TEXT = `${"a".repeat(199)}👨‍👩‍👧‍👦`;

async function openArticle(server, openApp, user) {
  const article = await createTestArticle(server);
  const route = { name: "Article", params: { articleId: article.id } };
  const app = await openApp({ user, route });
  const sendButton = app.page.getByRole("button", { name: app.t("insight.send") });
  return { article, app, sendButton };
}

async function typeAsGuest(app) {
  await getInsightInput(app).tap();
  await app.page.getByRole("button", { name: app.t("common.close") }).tap();
  await getInsightInput(app).fill(TEXT);
}

test("opens sign-in on a guest's first tap, and returns to the article", async ({
  server,
  openApp,
}) => {
  const { article, app } = await openArticle(server, openApp);

  await getInsightInput(app).tap();
  await signIn(app, server, { email: "lia@example.com", newDisplayName: "Lia" });

  await expect(app.page.getByRole("heading", { name: article.title })).toBeVisible();
  await expect(getInsightInput(app)).toBeEditable();
});

test("keeps a guest's draft unsent through sign-in", async ({ server, openApp }) => {
  const { app, sendButton } = await openArticle(server, openApp);
  await typeAsGuest(app);

  await sendButton.tap();
  await signIn(app, server, { email: "lia@example.com", newDisplayName: "Lia" });

  await expect(getInsightInput(app)).toHaveValue(TEXT);
  await expect(sendButton).toBeEnabled();
});

test("keeps a guest's draft when the app is killed during sign-in", async ({ server, openApp }) => {
  const { email } = await createTestUser(server);
  const { app, sendButton } = await openArticle(server, openApp);
  await typeAsGuest(app);
  await sendButton.tap();
  const code = await requestSignInCode(app, server, email);

  await app.restart();
  await app.page.getByRole("textbox", { name: app.t("signIn.code.label") }).fill(code);

  await expect(getInsightInput(app)).toHaveValue(TEXT);
});

test("disables sending for a 5-character insight", async ({ server, openApp }) => {
  const { app, sendButton } = await openArticle(server, openApp, await createTestUser(server));

  await getInsightInput(app).fill("Walks");

  await expect(getVisibleText(app, "Add 5 more characters")).toBeVisible();
  await expect(sendButton).toBeDisabled();
});

test("stores 200 graphemes that end in a joined emoji", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const { article, app } = await openArticle(server, openApp, user);

  await sendInsight(app, LONGEST_TEXT);

  await expect
    .poll(async () => (await user.get(`/articles/${article.id}`)).body.viewerInsight?.text)
    .toBe(LONGEST_TEXT);
});

test("shows a second insight beside the one from another device", async ({ server, openApp }) => {
  const user = await createTestUser(server);
  const { article, app } = await openArticle(server, openApp, user);
  await getInsightInput(app).waitFor();
  await createTestInsight(server, { article, user, text: "Written on my other phone." });

  await sendInsight(app, TEXT);

  await expect(getVisibleText(app, "You already wrote an insight on this article.")).toBeVisible();
  await expect(getVisibleText(app, "Written on my other phone.")).toBeVisible();
  await expect(getVisibleText(app, TEXT)).toBeVisible();
});

test("ends access when the check flags the insight", async ({ server, openApp }) => {
  const { article, app } = await openArticle(server, openApp, await createTestUser(server));
  await createTestInsight(server, { article, text: TEXT });

  await sendInsight(app, "Buy now at www.example.com or call me on 052-555-1234");

  await expect(getVisibleText(app, "Waiting for review")).toBeVisible();
  await expect(getVisibleText(app, "The discussion opens after review")).toBeVisible();
  await expect(getVisibleText(app, TEXT)).toBeHidden();
});
