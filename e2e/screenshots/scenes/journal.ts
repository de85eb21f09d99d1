import { randomUUID } from "node:crypto";

import { createTestUser } from "../../../server/test/support/factories.ts";
import { createJournalEntry } from "../../../server/test/support/journal.ts";
import type { Scenes } from "../scene.ts";

const route = { name: "Journal" } as const;

const TEXTS = {
  en: {
    title: "Why a short walk after dinner does so much",
    queued: "I don't need a workout, I need better timing.",
    flagged: "Irregular verbs survive because we use them daily.",
    removed: "I sell the same walking plan, write to me for a discount.",
    orphaned: "A good group decision needs scouts who are willing to stop arguing.",
    otherLanguage: "DNA הוא לא גורל, נכון?",
  },
  he: {
    title: "למה הליכה קצרה אחרי הארוחה עושה כל כך הרבה",
    queued: "לא חסר לי אימון, חסר לי תזמון.",
    flagged: "שלוש אותיות של שורש מחזיקות משפחה שלמה של מילים.",
    removed: "יש לי תוכנית הליכה למכירה, כתבו לי ותקבלו הנחה.",
    orphaned: "החלטה טובה צריכה מישהי שמוכנה להפסיק להתווכח.",
    otherLanguage: "Is sleep really free?",
  },
};

function createQueueStores(text: string, articleTitle: string, refusal: object | null = null) {
  const createdAt = new Date().toISOString();
  const write = {
    type: "insight",
    id: randomUUID(),
    articleId: randomUUID(),
    topicId: "health",
    localDate: createdAt.slice(0, 10),
    isAttempted: refusal !== null,
    text,
    articleTitle,
    createdAt,
    refusal,
  };
  return { writeQueue: { writes: [write] } };
}

export const scenes: Scenes = {
  async full({ loadSample, openApp, capture, t }) {
    const { reader } = await loadSample();
    const app = await openApp({ user: reader, route });
    const dismissButton = app.page.getByRole("button", { name: t("journal.dismissResurfaced") });
    await dismissButton.waitFor();
    await capture("journal-full");

    await dismissButton.tap();
    await app.goOffline();
    await app.page.getByText(t("journal.offline")).waitFor();
    await capture("journal-saved");

    await app.page
      .getByRole("heading")
      .nth(3)
      .evaluate((heading) => heading.scrollIntoView());
    await capture("journal-earlier-months");
  },

  async labels({ server, language, openApp, capture, t }) {
    const { title, flagged, removed, orphaned, otherLanguage } = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language });
    const article = { title, articleLanguage: language };
    await createJournalEntry(server, user, { ...article, text: otherLanguage, topicId: "science" });
    await createJournalEntry(server, user, {
      text: orphaned,
      topicId: "nature",
      articleStatus: "removed",
    });
    await createJournalEntry(server, user, { ...article, text: removed, status: "removed" });
    await createJournalEntry(server, user, { ...article, text: flagged, status: "flagged" });
    const { page } = await openApp({ user, route });
    await page.getByText(t("writeQueue.status.flagged")).waitFor();
    await capture("journal-labels");
  },

  async unsent({ server, language, openApp, capture, t }) {
    const { title, queued } = TEXTS[language];
    const user = await createTestUser(server, { uiLanguage: language });
    const stores = createQueueStores(queued, title);
    const { page } = await openApp({ user, route, stores, isOffline: true });
    await page.getByText(t("writeQueue.status.queued")).waitFor();
    await capture("journal-queued");

    const refusal = { code: "account_suspended", message: "" };
    await openApp({ user, route, stores: createQueueStores(queued, title, refusal) });
    await capture("journal-refused");
  },

  async empty({ server, language, openApp, capture }) {
    await openApp({ route });
    await capture("journal-guest");

    await openApp({ user: await createTestUser(server, { uiLanguage: language }), route });
    await capture("journal-empty");
  },

  async expiredSession({ openApp, capture, t }) {
    const stores = { session: { accountId: randomUUID() } };
    const { page } = await openApp({ route, stores });
    await page.getByRole("heading", { name: t("signIn.email.expiredTitle") }).waitFor();
    await capture("journal-expired-session");
  },

  async requestStates({ server, language, captureRequestStates }) {
    const user = await createTestUser(server, { uiLanguage: language });
    await captureRequestStates("journal", "/journal", { user, route });
  },
};
