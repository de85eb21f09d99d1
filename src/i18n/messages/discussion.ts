import { defineMessages } from "../defineMessages";

export const discussion = defineMessages({
  en: {
    title: "Discussion",
    openArticle: "Open the article: {{title}}",
    follow: "Follow",
    following: "Following",
    followed: "You'll be notified of new posts here.",
    unfollowed: "You won't be notified of new posts here.",
    insightCount: { one: "1 insight", other: "{{count}} insights" },
    newInsightCount: { one: "1 new insight", other: "{{count}} new insights" },
    writer: "Writer",
    insightMenu: "Options for the insight by {{name}}",
    authorWithdrew: "insight withdrawn",
    placeholders: {
      withdrawn: "This insight was withdrawn.",
      removed: "This insight was removed.",
      hidden: "This insight isn't available right now.",
    },
    offline: "Offline. We'll send what you write later.",
    reconnecting: "Offline. Reconnecting…",
    locked: {
      title: "Write your insight to join.",
      message: {
        zero: "Nobody has written one yet. Yours can open the conversation.",
        one: "1 reader has written theirs. Yours comes first, so it stays your own.",
        other: "{{count}} readers have written theirs. Yours comes first, so it stays your own.",
      },
      messageWithoutCount: "Yours comes first, so it stays your own.",
      action: "Write my insight",
    },
    states: {
      empty: {
        title: "You're the first one here",
        message: "Other readers' insights will appear as they write them.",
      },
      emptyForWriter: {
        title: "No insights yet",
        message: "What readers take from your article will appear here.",
      },
      unsent: {
        title: "The discussion is next",
        message: "Other readers' insights load as soon as yours is sent.",
      },
      flagged: { title: "The discussion opens after review" },
      removed: {
        title: "The discussion is closed for now",
        message:
          "It opens again if the removal is reversed, or a new insight of yours is approved.",
      },
      unavailable: {
        title: "This article is no longer available",
        message: "Its discussion has closed. Your journal keeps what you wrote.",
      },
      signedOut: {
        title: "Sign in again",
        message: "Your session has ended. Everything you wrote is still here.",
      },
    },
    readOnly: {
      needsInsight: "You can read this as the writer. To reply, add an insight of your own.",
      closed: "This discussion isn't taking replies right now.",
    },
    reply: {
      action: "Reply",
      actionLabel: "Reply to {{name}}",
      placeholder: "Write a reply",
      ownPlaceholder: "Reply under your insight",
      send: "Send reply",
      replyingTo: "Replying to {{name}}",
      replyingToEarlier: "Replying to an earlier insight",
      clearTarget: "Reply under your own insight instead",
      showMore: "Show more replies",
      menu: "Options for the reply by {{name}}",
      ownMenu: "Options for your reply",
      deleteTitle: "Delete your reply?",
      deleteMessage: "It disappears for everyone in the discussion.",
      deleted: "Reply deleted",
    },
  },
  he: {
    title: "דיון",
    openArticle: "מעבר למאמר: {{title}}",
    follow: "מעקב",
    following: "במעקב",
    followed: "נעדכן אותך כשייכתב כאן משהו חדש.",
    unfollowed: "לא נעדכן אותך יותר על הדיון הזה.",
    insightCount: { one: "תובנה אחת", two: "שתי תובנות", other: "{{count}} תובנות" },
    newInsightCount: {
      one: "תובנה חדשה",
      two: "שתי תובנות חדשות",
      other: "{{count}} תובנות חדשות",
    },
    writer: "מחבר/ת",
    insightMenu: "אפשרויות לתובנה של {{name}}",
    authorWithdrew: "התובנה נמחקה",
    placeholders: {
      withdrawn: "התובנה הזו נמחקה.",
      removed: "התובנה הזו הוסרה.",
      hidden: "התובנה הזו לא זמינה כרגע.",
    },
    offline: "אין חיבור. מה שכותבים עכשיו יישלח בהמשך.",
    reconnecting: "אין חיבור. מנסים להתחבר מחדש…",
    locked: {
      title: "כדי להצטרף צריך לכתוב תובנה.",
      message: {
        zero: "עוד לא נכתבו כאן תובנות. שלך יכולה לפתוח את השיחה.",
        one: "כבר נכתבה כאן תובנה אחת. שלך באה קודם, וכך היא נשארת רק שלך.",
        two: "כבר נכתבו כאן שתי תובנות. שלך באה קודם, וכך היא נשארת רק שלך.",
        other: "כבר נכתבו כאן {{count}} תובנות. שלך באה קודם, וכך היא נשארת רק שלך.",
      },
      messageWithoutCount: "שלך באה קודם, וכך היא נשארת רק שלך.",
      action: "לכתיבת התובנה שלי",
    },
    states: {
      empty: {
        title: "התובנה הראשונה כאן היא שלך",
        message: "תובנות נוספות יופיעו כאן ברגע שייכתבו.",
      },
      emptyForWriter: {
        title: "עוד אין תובנות",
        message: "כאן יופיע מה שלקחו מהמאמר שלך.",
      },
      unsent: {
        title: "הדיון כבר מחכה",
        message: "שאר התובנות ייטענו ברגע ששלך תישלח.",
      },
      flagged: { title: "הדיון ייפתח אחרי הבקרה" },
      removed: {
        title: "הדיון סגור בינתיים",
        message: "הוא ייפתח שוב אם ההסרה תבוטל, או אם תובנה חדשה שלך תאושר.",
      },
      unavailable: {
        title: "המאמר הזה כבר לא זמין",
        message: "הדיון עליו נסגר. מה שכתבת נשאר ביומן שלך.",
      },
      signedOut: {
        title: "צריך להיכנס שוב",
        message: "החיבור לחשבון הסתיים. כל מה שכתבת עדיין כאן.",
      },
    },
    readOnly: {
      needsInsight: "המאמר שלך, ולכן הדיון פתוח לקריאה. כדי להגיב צריך להוסיף תובנה משלך.",
      closed: "אי אפשר להגיב בדיון הזה כרגע.",
    },
    reply: {
      action: "תגובה",
      actionLabel: "תגובה לתובנה של {{name}}",
      placeholder: "כתיבת תגובה",
      ownPlaceholder: "תגובה מתחת לתובנה שלך",
      send: "שליחת התגובה",
      replyingTo: "בתגובה לתובנה של {{name}}",
      replyingToEarlier: "בתגובה לתובנה קודמת",
      clearTarget: "להגיב מתחת לתובנה שלך במקום",
      showMore: "תגובות נוספות",
      menu: "אפשרויות לתגובה של {{name}}",
      ownMenu: "אפשרויות לתגובה שלך",
      deleteTitle: "למחוק את התגובה?",
      deleteMessage: "היא תיעלם מהדיון אצל כולם.",
      deleted: "התגובה נמחקה",
    },
  },
});
