import { defineMessages } from "../defineMessages";

export const journal = defineMessages({
  en: {
    ideaCount: { one: "1 idea", other: "{{count}} ideas" },
    topicCount: { one: "1 topic", other: "{{count}} topics" },
    emptyMonth: "A fresh page",
    resurfaced: "You wrote this in {{month}}",
    dismissResurfaced: "Hide for today",
    articleUnavailable: "Article no longer available",
    openArticleHint: "Opens the article",
    entryMenu: "Options for “{{text}}”",
    offline: "You're offline. This is your saved journal.",
    emptyTitle: "Your insights will collect\u00A0here.",
    emptyMessage: "Read an article, then write one sentence about what you took from it.",
    guestMessage: "Sign in, and every sentence you write after reading is kept, month by month.",
    findIdea: "Find an idea",
  },
  he: {
    ideaCount: { one: "רעיון אחד", two: "שני רעיונות", other: "{{count}} רעיונות" },
    topicCount: { one: "נושא אחד", two: "שני נושאים", other: "{{count}} נושאים" },
    emptyMonth: "דף חדש",
    resurfaced: "כתבת את זה ב{{month}}",
    dismissResurfaced: "הסתרה להיום",
    articleUnavailable: "המאמר כבר לא זמין",
    openArticleHint: "פתיחת המאמר",
    entryMenu: "אפשרויות לתובנה ״{{text}}״",
    offline: "אין חיבור. זהו היומן השמור שלך.",
    emptyTitle: "התובנות שלך ייאספו כאן.",
    emptyMessage: "קוראים מאמר, וכותבים במשפט אחד מה לוקחים ממנו.",
    guestMessage: "אחרי הכניסה, כל משפט שכותבים בסוף מאמר נשמר כאן, חודש אחר חודש.",
    findIdea: "למצוא רעיון",
  },
});
