import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../server/test/support/factories.ts";
import { getReplyInput, getVisibleText, sendInsight, sendReply } from "./support/discussion.ts";
import { expect, test } from "./support/fixtures.ts";
import { expireSessions, signIn } from "./support/signIn.ts";

const REPLY_ROUTE = "POST /insights/*/replies";
// A 375 × 667 screen without its status bar and a 260-point keyboard.
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 387 };

function toRoute(article) {
  return { name: "Discussion", params: { articleId: article.id } };
}

/** Opens the discussion as a member who has a posted insight. */
async function joinDiscussion({ server, openApp }, article, options = {}) {
  const { displayName, text, ...appOptions } = options;
  const user = await createTestUser(server, { displayName });
  const insight = await createTestInsight(server, { article, user, text });
  const app = await openApp({ user, route: toRoute(article), ...appOptions });
  await app.page.getByRole("button", { name: app.t("discussion.following") }).waitFor();
  const listReplyTexts = async () =>
    (await user.get(`/insights/${insight.id}/replies`)).body.items.map((reply) => reply.text);
  return { user, insight, app, listReplyTexts };
}

test.describe("before the check has run", () => {
  test.use({ runsWorker: false });

  test("opens a locked discussion once the member writes an insight", async ({
    server,
    openApp,
  }) => {
    const article = await createTestArticle(server);
    const otherInsight = await createTestInsight(server, { article });
    const app = await openApp({ user: await createTestUser(server), route: toRoute(article) });
    await expect(getVisibleText(app, "Write your insight to join.")).toBeVisible();
    await expect(getVisibleText(app, otherInsight.text)).toBeHidden();

    await app.page.getByRole("button", { name: "Write my insight" }).tap();
    await sendInsight(app, "A walk is medicine that I can schedule.");

    await expect(getVisibleText(app, otherInsight.text)).toBeVisible();
    await expect(getVisibleText(app, "A walk is medicine that I can schedule.")).toBeVisible();
    await expect(getVisibleText(app, "Checking…")).toBeVisible();
    await server.runJobs();
    await expect(getVisibleText(app, "Checking…")).toBeHidden();
  });
});

test("shows a reply live to another member", async ({ server, openApp }) => {
  const article = await createTestArticle(server);
  const author = await joinDiscussion({ server, openApp }, article, { displayName: "Lia Baron" });
  const replier = await joinDiscussion({ server, openApp }, article);

  await replier.app.page.getByRole("button", { name: "Reply to Lia Baron" }).tap();
  await sendReply(replier.app, "I moved my walk by an hour.");

  await expect(getVisibleText(author.app, "I moved my walk by an hour.")).toBeVisible();
});

test("offers a live insight without moving the list", async ({ server, openApp }) => {
  const article = await createTestArticle(server);
  const { text } = await createTestInsight(server, { article, text: "Muscles open a door." });
  const { app } = await joinDiscussion({ server, openApp }, article);
  const boxBefore = await getVisibleText(app, text).boundingBox();

  const newText = "The evening stroll was medicine.";
  await createTestInsight(server, { article, text: newText, status: "pending" });
  await server.runJobs();

  const newInsightsButton = app.page.getByRole("button", { name: "1 new insight" });
  await expect(newInsightsButton).toBeVisible();
  expect(await getVisibleText(app, text).boundingBox()).toEqual(boxBefore);
  await newInsightsButton.tap();
  await expect(getVisibleText(app, newText)).toBeInViewport();
});

test("queues a reply offline and sends it on reconnect", async ({ server, openApp }) => {
  const article = await createTestArticle(server);
  const { app, listReplyTexts } = await joinDiscussion({ server, openApp }, article);
  await app.goOffline();

  await sendReply(app, "Written in a tunnel.");

  await expect(getVisibleText(app, "Offline")).toBeVisible();
  await expect(getVisibleText(app, "Waiting to send")).toBeVisible();
  expect(await listReplyTexts()).toEqual([]);
  await app.goOnline();
  await expect(getVisibleText(app, "Waiting to send")).toBeHidden();
  await expect.poll(listReplyTexts).toEqual(["Written in a tunnel."]);
});

test("stores queued replies once and in order across restarts", async ({ server, openApp }) => {
  const article = await createTestArticle(server);
  const { app, listReplyTexts } = await joinDiscussion({ server, openApp }, article);
  const texts = ["First thought.", "Second thought.", "Third thought."];
  await app.goOffline();
  for (const text of texts) await sendReply(app, text);
  await app.restart();

  const lostResponses = app.dropResponses(REPLY_ROUTE);
  await app.goOnline();
  await expect.poll(listReplyTexts).toEqual(["First thought."]);
  await app.restart();
  lostResponses.release();

  await expect.poll(listReplyTexts).toEqual(texts);
});

test("keeps a queued reply and a draft through an expired session", async ({ server, openApp }) => {
  const { app, user } = await joinDiscussion({ server, openApp }, await createTestArticle(server));
  await app.goOffline();
  await sendReply(app, "Written on the train.");
  await getReplyInput(app).fill("Half a thought");
  expireSessions(server);

  await app.goOnline();
  await app.page.getByRole("heading", { name: "Sign in again" }).waitFor();
  await app.page.getByRole("button", { name: "Sign in" }).tap();
  const response = app.page.waitForResponse(
    (response) => response.url().endsWith("/replies") && response.ok(),
  );
  await signIn(app, server, { email: user.email });

  expect(await (await response).json()).toMatchObject({ text: "Written on the train." });
  await expect(getVisibleText(app, "Written on the train.")).toHaveCount(1);
  await expect(getReplyInput(app)).toHaveValue("Half a thought");
});

test("keeps a reply under a placeholder when the insight is deleted", async ({
  server,
  openApp,
}) => {
  const article = await createTestArticle(server);
  const author = await createTestUser(server, { displayName: "Lia Baron" });
  const insight = await createTestInsight(server, { article, user: author, text: "Walk more." });
  const user = await createTestUser(server);
  const reply = await createTestReply(server, { insight, user });
  const app = await openApp({ user, route: toRoute(article) });
  await getVisibleText(app, reply.text).waitFor();

  await author.delete(`/insights/${insight.id}`);

  await expect(getVisibleText(app, "This insight was withdrawn.")).toBeVisible();
  await expect(getVisibleText(app, reply.text)).toBeVisible();
  await expect(getVisibleText(app, "Lia Baron")).toBeHidden();
});

test("keeps the counter and Send above the keyboard for the longest reply", async ({
  server,
  openApp,
}) => {
  const article = await createTestArticle(server);
  await createTestInsight(server, { article });
  const { app } = await joinDiscussion({ server, openApp }, article);
  await app.page.getByRole("button", { name: "Reply to Omer Katz" }).tap();
  await app.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await getReplyInput(app).fill(`${"word ".repeat(199)}ends.`);

  const sendButton = app.page.getByRole("button", { name: "Send reply" });
  await expect(getReplyInput(app)).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(app, "1,000 / 1,000")).toBeInViewport({ ratio: 1 });
  await expect(sendButton).toBeInViewport({ ratio: 1 });
  await expect(sendButton).toBeEnabled();
});

const DIRECTION_CASES = [
  { language: "en", text: "DNA הוא לא גורל, נכון?", direction: "rtl" },
  { language: "he", text: "Is sleep really free?", direction: "ltr" },
];

for (const { language, text, direction } of DIRECTION_CASES) {
  test(`lays out an insight ${direction} in the ${language} interface`, async ({
    server,
    openApp,
  }) => {
    const article = await createTestArticle(server);
    await createTestInsight(server, { article, text });

    const { app } = await joinDiscussion({ server, openApp }, article, { language });

    await expect(getVisibleText(app, text)).toHaveCSS("direction", direction);
  });
}
