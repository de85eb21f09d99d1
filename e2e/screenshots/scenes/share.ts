import { createTestUser } from "../../../server/test/support/factories.ts";
import { createJournalEntry } from "../../../server/test/support/journal.ts";
import type { TestServer } from "../../../server/test/support/testServer.ts";
import type { AppOptions } from "../../support/app.ts";
import type { Scenes } from "../scene.ts";

const SHORT_ENTRIES = {
  en: { text: "I don't need a workout, I need better timing.", topicId: "health" },
  he: {
    text: "החלטה טובה צריכה מישהי שמוכנה להפסיק להתווכח.",
    title: "הדבורים בוחרות בית חדש בריקוד",
    articleLanguage: "he",
    topicId: "nature",
  },
} as const;

// Each is shown in the UI of the other language.
const LONG_ENTRIES = {
  en: {
    text: "DNA הוא לא גורל: אותו מתכון נקרא אחרת בכל תא ובכל שנה, ומה שאוכלים, כמה שישנים ומי שגר איתנו משנים את העמודים שהגוף בוחר לפתוח, כך שגם תאומים זהים מסיימים את החיים עם שני סיפורים שונים לגמרי, נכון?",
    title: "למה תאומים זהים נעשים שונים יותר ויותר זה מזה עם השנים, אף שהגנים שלהם לא משתנים בכלל",
    articleLanguage: "he",
    topicId: "science",
  },
  he: {
    text: "If every plank of the ship can be replaced while it keeps its name and its route, then maybe being the same person is more a story that I keep telling than a list of parts that I happen to own, right?",
    title:
      "The ship that was replaced plank by plank, and what it says about staying the same person",
    topicId: "philosophy",
  },
} as const;

async function createShareOptions(
  server: TestServer,
  uiLanguage: "en" | "he",
  entry: Parameters<typeof createJournalEntry>[2],
): Promise<AppOptions> {
  const user = await createTestUser(server, { uiLanguage });
  const { id, articleId } = await createJournalEntry(server, user, entry);
  return { user, route: { name: "ShareInsight", params: { insightId: id, articleId } } };
}

export const scenes: Scenes = {
  async full({ server, language, openApp, capture }) {
    await openApp(await createShareOptions(server, language, SHORT_ENTRIES[language]));
    await capture("share-full");

    await openApp(await createShareOptions(server, language, LONG_ENTRIES[language]));
    await capture("share-long");
  },

  async unavailable({ server, language, openApp, capture }) {
    await openApp(await createShareOptions(server, language, { status: "flagged" }));
    await capture("share-unavailable");
  },

  async requestStates({ server, language, captureRequestStates }) {
    const options = await createShareOptions(server, language, {});
    await captureRequestStates("share", "/articles/*", options);
  },
};
