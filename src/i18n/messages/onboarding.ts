import { defineMessages } from "../defineMessages";

export const onboarding = defineMessages({
  en: {
    tagline: "Read one idea.\nSay it in one sentence.\nHear what others took from it.",
    ageTitle: "Are you 16 or older?",
    ageMessage: "Asimon is for people aged 16 and over. We don't ask for your date of birth.",
    ageConfirm: "I'm 16 or older",
    ageDecline: "I'm under 16",
    promises: {
      label: "Good to know",
      noAccount: "Read without an account",
      noTracking: "No ads and no tracking",
      noStreaks: "No streaks, goals or badges",
    },
    rulesLink: "Community rules",
    underageTitle: "See you when you're 16",
    underageMessage:
      "Thanks for being honest. Asimon isn't open to you just yet, but the ideas will keep.",
    topicsTitle: "What are you curious about?",
    topicsMessage: "Pick at least one. You can change this later.",
    start: "Start reading",
  },
  he: {
    tagline: "קוראים רעיון אחד.\nמנסחים אותו במשפט אחד.\nמגלים מה אחרים לקחו ממנו.",
    ageTitle: "כבר מלאו לך 16?",
    ageMessage: "אסימון מיועד לגיל 16 ומעלה. לא נבקש ממך תאריך לידה.",
    ageConfirm: "מלאו לי 16",
    ageDecline: "עוד לא מלאו לי 16",
    promises: {
      label: "כדאי לדעת",
      noAccount: "אפשר לקרוא בלי חשבון",
      noTracking: "בלי פרסומות ובלי מעקב",
      noStreaks: "בלי רצפים, יעדים או תגים",
    },
    rulesLink: "כללי הקהילה",
    underageTitle: "נתראה בגיל 16",
    underageMessage: "תודה על הכנות. עוד קצת מוקדם להצטרף לאסימון, אבל הרעיונות יחכו לך.",
    topicsTitle: "מה מסקרן אותך?",
    topicsMessage: "יש לבחור לפחות נושא אחד. תמיד אפשר לשנות.",
    start: "מתחילים לקרוא",
  },
});
