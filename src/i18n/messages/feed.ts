import { defineMessages } from "../defineMessages";

export const feed = defineMessages({
  en: {
    forYou: "For You",
    following: "Following",
    write: "Write an article",
    writeOwn: "Write an idea of your own",
    offline: "You're offline. Showing saved ideas.",
    nextCard: "Next idea",
    previousCard: "Previous idea",
    refresh: "Refresh",
    newArticles: "New articles",
    addTopics: "Add topics",
    turnOnTranslations: "Turn on translations",
    browseForYou: "Browse For You",
    empty: {
      title: "No new ideas in your topics; add topics.",
      allTopicsTitle: "No new ideas right now.",
      message: "You've read everything here for now.",
    },
    end: {
      title: "That's every idea for now.",
      message: "New ones arrive as people write them.",
      followingTitle: "You're all caught up.",
      followingMessage: "That's everything from the writers you follow.",
      offlineTitle: "That's every saved idea.",
      offlineMessage: "More will load as soon as you're back online.",
    },
    followingEmpty: {
      title: "Writers you follow will appear here.",
      message: "Tap Follow on an article you liked, and you'll see what its writer publishes next.",
    },
    followingGuest: {
      title: "Keep up with writers you like.",
      message: "Sign in to follow writers and see their new ideas here.",
    },
  },
  he: {
    forYou: "בשבילך",
    following: "במעקב",
    write: "כתיבת מאמר",
    writeOwn: "כתיבת רעיון משלך",
    offline: "אין חיבור. מוצגים רעיונות שמורים.",
    nextCard: "הרעיון הבא",
    previousCard: "הרעיון הקודם",
    refresh: "רענון",
    newArticles: "מאמרים חדשים",
    addTopics: "הוספת נושאים",
    turnOnTranslations: "הפעלת תרגומים",
    browseForYou: "לרעיונות בשבילך",
    empty: {
      title: "אין רעיונות חדשים בנושאים שלך; אפשר להוסיף נושאים.",
      allTopicsTitle: "אין כרגע רעיונות חדשים.",
      message: "בינתיים קראת את כל מה שיש כאן.",
    },
    end: {
      title: "אלה כל הרעיונות בינתיים.",
      message: "רעיונות חדשים יופיעו ברגע שייכתבו.",
      followingTitle: "ראית הכול.",
      followingMessage: "אלה כל המאמרים של מי שבמעקב שלך.",
      offlineTitle: "אלה כל הרעיונות השמורים.",
      offlineMessage: "עוד רעיונות ייטענו ברגע שהחיבור יחזור.",
    },
    followingEmpty: {
      title: "כאן יופיעו מאמרים של מי שבמעקב שלך.",
      message: "אהבת מאמר? נגיעה ב״מעקב״ תביא לכאן את המאמרים הבאים מאותו עט.",
    },
    followingGuest: {
      title: "לא לפספס את הרעיון הבא.",
      message: "אחרי הכניסה לחשבון אפשר לעקוב אחרי כותבים וכותבות, ולראות כאן מה פרסמו.",
    },
  },
});
