import { defineMessages } from "../defineMessages";

export const stats = defineMessages({
  en: {
    title: "Article stats",
    funnel: {
      seenCount: "Seen",
      openedCount: "Opened",
      finishedCount: "Finished",
      insightCount: "Wrote an insight",
    },
    finishRate: "of those who opened it finished",
    noFinishRate: "finish rate, once someone opens it",
    audience: "readers it can reach right now",
    everyone: "Everyone",
    unlimitedAudience: "can get it in their feed",
    reach: {
      needsOpens: {
        one: "After 1 more reader opens it, and if {{requiredPercent}}% finish, it can reach {{audienceLimit}} people.",
        other:
          "After {{count}} more readers open it, and if {{requiredPercent}}% finish, it can reach {{audienceLimit}} people.",
      },
      needsFinishes:
        "{{percent}}% of its latest readers finished it. At {{requiredPercent}}%, it can reach {{audienceLimit}} people.",
      widest: "It has the widest reach an article can have.",
    },
    insights: "What readers took from it",
    insightOptions: "Options for the insight by {{name}}",
    noInsightsTitle: "No insights yet",
    noInsightsMessage: "When a reader writes what they took from it, you'll read it here.",
  },
  he: {
    title: "נתוני המאמר",
    funnel: {
      seenCount: "ראו",
      openedCount: "פתחו",
      finishedCount: "קראו עד הסוף",
      insightCount: "כתבו תובנה",
    },
    finishRate: "ממי שפתחו קראו עד הסוף",
    noFinishRate: "שיעור הסיום יופיע אחרי הפתיחה הראשונה",
    audience: "אנשים יכולים לקבל אותו כרגע בפיד",
    everyone: "כולם",
    unlimitedAudience: "יכולים לקבל אותו בפיד",
    reach: {
      needsOpens: {
        one: "אחרי עוד פתיחה אחת, ואם {{requiredPercent}}% יקראו עד הסוף, הוא יוכל להגיע ל־{{audienceLimit}} אנשים.",
        two: "אחרי עוד שתי פתיחות, ואם {{requiredPercent}}% יקראו עד הסוף, הוא יוכל להגיע ל־{{audienceLimit}} אנשים.",
        other:
          "אחרי עוד {{count}} פתיחות, ואם {{requiredPercent}}% יקראו עד הסוף, הוא יוכל להגיע ל־{{audienceLimit}} אנשים.",
      },
      needsFinishes:
        "לאחרונה {{percent}}% קראו אותו עד הסוף. ב־{{requiredPercent}}% הוא יוכל להגיע ל־{{audienceLimit}} אנשים.",
      widest: "המאמר הגיע לתפוצה הרחבה ביותר.",
    },
    insights: "מה לקחו ממנו",
    insightOptions: "אפשרויות לתובנה של {{name}}",
    noInsightsTitle: "עדיין אין תובנות",
    noInsightsMessage: "כשיכתבו מה לקחו מהמאמר, זה יופיע כאן.",
  },
});
