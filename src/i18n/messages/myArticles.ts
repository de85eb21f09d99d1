import { defineMessages } from "../defineMessages";

export const myArticles = defineMessages({
  en: {
    title: "Your articles",
    write: "Write an article",
    drafts: "Drafts",
    articles: "Articles",
    emptyTitle: "Your ideas will collect here",
    emptyMessage: "Know one thing worth knowing? Five short steps turn it into an article.",
    offline: "You're offline. You can keep writing.",
    status: {
      draft: "Draft",
      published: "Published",
      flagged: "Waiting for review",
      removed: "Removed",
    },
    unpublishedChanges: "Unpublished changes",
    insightCount: { zero: "No insights yet", one: "1 insight", other: "{{count}} insights" },
    edit: "Edit {{title}}",
    statsOf: "Stats for {{title}}",
    optionsOf: "More options for {{title}}",
    deleteDraft: {
      label: "Delete draft",
      title: "Delete this draft?",
      message: "It will be deleted from all your devices. This can't be undone.",
      done: "Draft deleted",
    },
    discardChanges: {
      label: "Discard changes",
      title: "Discard your changes?",
      message: "The published article stays as it is.",
      done: "Changes discarded",
    },
    deleteArticle: {
      label: "Delete article",
      title: "Delete this article?",
      message:
        "Its text, photos and discussion will be gone for everyone. Readers keep their own insights in their journals. This can't be undone.",
      done: "Article deleted",
    },
  },
  he: {
    title: "המאמרים שלך",
    write: "כתיבת מאמר",
    drafts: "טיוטות",
    articles: "מאמרים",
    emptyTitle: "הרעיונות שלך ייאספו כאן",
    emptyMessage: "יש לך משהו ששווה לדעת? חמישה שלבים קצרים יהפכו אותו למאמר.",
    offline: "אין חיבור. אפשר להמשיך לכתוב.",
    status: { draft: "טיוטה", published: "פורסם", flagged: "ממתין לבדיקה", removed: "הוסר" },
    unpublishedChanges: "שינויים שלא פורסמו",
    insightCount: {
      zero: "עוד אין תובנות",
      one: "תובנה אחת",
      two: "שתי תובנות",
      other: "{{count}} תובנות",
    },
    edit: "עריכת {{title}}",
    statsOf: "הנתונים של {{title}}",
    optionsOf: "אפשרויות נוספות עבור {{title}}",
    deleteDraft: {
      label: "מחיקת הטיוטה",
      title: "למחוק את הטיוטה?",
      message: "היא תימחק מכל המכשירים שלך, ואי אפשר יהיה לשחזר אותה.",
      done: "הטיוטה נמחקה",
    },
    discardChanges: {
      label: "ביטול השינויים",
      title: "לוותר על השינויים?",
      message: "המאמר שפורסם יישאר כמו שהוא.",
      done: "השינויים בוטלו",
    },
    deleteArticle: {
      label: "מחיקת המאמר",
      title: "למחוק את המאמר?",
      message:
        "הטקסט, התמונות והדיון יימחקו אצל כולם. תובנות שנכתבו על המאמר יישארו ביומן של מי שכתבו אותן. אי אפשר לבטל את המחיקה.",
      done: "המאמר נמחק",
    },
  },
});
