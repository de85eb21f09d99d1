import { defineMessages } from "../defineMessages";

export const notifications = defineMessages({
  en: {
    title: "Notifications",
    titleWithUnread: "Notifications, some unread",
    unread: "Unread",
    emptyTitle: "No notifications yet",
    emptyMessage:
      "Replies to your insights and new ideas from writers you follow will show up here.",
    reply: "**{{name}}** replied to your insight",
    article: "**{{name}}** published a new idea",
    posts: {
      one: "**1 new post** in a discussion you follow",
      other: "**{{count}} new posts** in a discussion you follow",
    },
    manyPosts: "**More than {{count}} new posts** in a discussion you follow",
    deleted: "It has since been deleted.",
    approved: {
      article: "Your article was reviewed and **is now published**",
      insight: "Your insight was reviewed and **is now posted**",
      reply: "Your reply was reviewed and **is now posted**",
      user: "Your profile was reviewed and **approved**",
    },
    removed: {
      article: "Your article was removed under the rule **{{rule}}**",
      insight: "Your insight was removed under the rule **{{rule}}**",
      reply: "Your reply was removed under the rule **{{rule}}**",
      user: "Your profile was removed and your writing suspended under the rule **{{rule}}**",
    },
    upheld: {
      article: "**Your appeal was declined.** The article stays removed.",
      insight: "**Your appeal was declined.** The insight stays removed.",
      reply: "**Your appeal was declined.** The reply stays removed.",
      user: "**Your appeal was declined.** Your writing stays suspended.",
    },
    reversed: {
      article: "**Your appeal was accepted.** Your article is back.",
      insight: "**Your appeal was accepted.** Your insight is back.",
      reply: "**Your appeal was accepted.** Your reply is back.",
      user: "**Your appeal was accepted.** Your profile is back.",
    },
  },
  he: {
    title: "התראות",
    titleWithUnread: "התראות, חלקן לא נקראו",
    unread: "לא נקראה",
    emptyTitle: "עוד אין התראות",
    emptyMessage: "כאן יופיעו תגובות לתובנות שלך ורעיונות חדשים של מי שבמעקב שלך.",
    reply: "תגובה לתובנה שלך מאת **{{name}}**",
    article: "רעיון חדש מאת **{{name}}**",
    posts: {
      one: "**הודעה חדשה** בדיון שבמעקב שלך",
      two: "**שתי הודעות חדשות** בדיון שבמעקב שלך",
      other: "**{{count}} הודעות חדשות** בדיון שבמעקב שלך",
    },
    manyPosts: "**יותר מ־{{count}} הודעות חדשות** בדיון שבמעקב שלך",
    deleted: "התוכן נמחק מאז.",
    approved: {
      article: "המאמר שלך **נבדק ופורסם**",
      insight: "התובנה שלך **נבדקה ופורסמה**",
      reply: "התגובה שלך **נבדקה ופורסמה**",
      user: "הפרופיל שלך **נבדק ואושר**",
    },
    removed: {
      article: "המאמר שלך הוסר לפי הכלל **{{rule}}**",
      insight: "התובנה שלך הוסרה לפי הכלל **{{rule}}**",
      reply: "התגובה שלך הוסרה לפי הכלל **{{rule}}**",
      user: "הפרופיל שלך הוסר והכתיבה הושעתה לפי הכלל **{{rule}}**",
    },
    upheld: {
      article: "**הערעור שלך נדחה.** המאמר לא יוחזר.",
      insight: "**הערעור שלך נדחה.** התובנה לא תוחזר.",
      reply: "**הערעור שלך נדחה.** התגובה לא תוחזר.",
      user: "**הערעור שלך נדחה.** ההשעיה נשארת בתוקף.",
    },
    reversed: {
      article: "**הערעור שלך התקבל.** המאמר חזר.",
      insight: "**הערעור שלך התקבל.** התובנה חזרה.",
      reply: "**הערעור שלך התקבל.** התגובה חזרה.",
      user: "**הערעור שלך התקבל.** הפרופיל חזר.",
    },
  },
});
