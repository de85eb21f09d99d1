import { defineMessages } from "../defineMessages";

export const writeQueue = defineMessages({
  en: {
    status: {
      sending: "Sending…",
      queued: "Waiting to send",
      refused: "Not sent",
      pending: "Checking…",
      posted: "Posted",
      flagged: "Waiting for review",
      removed: "Removed",
    },
    unsent: { insight: "You wrote", reply: "Your reply" },
    refused: {
      insight: "Your insight wasn't sent. Your text is kept.",
      reply: "Your reply wasn't sent. Your text is kept.",
    },
    refusedReplyCount: { one: "A reply wasn't sent.", other: "{{count}} replies weren't sent." },
    view: "View",
    backingOff: "Not sent yet. Your text is safe and we'll keep trying.",
    signedOut: "Sign in again to send what you wrote.",
    deleting: "Deleting…",
    discard: {
      title: "Discard this text?",
      message: "It was never sent, so this is the only copy.",
    },
  },
  he: {
    status: {
      sending: "בשליחה…",
      queued: "בהמתנה לשליחה",
      refused: "לא נשלחה",
      pending: "בבדיקה…",
      posted: "פורסמה",
      flagged: "בהמתנה לבקרה",
      removed: "הוסרה",
    },
    unsent: { insight: "מה שכתבת", reply: "התגובה שלך" },
    refused: {
      insight: "התובנה לא נשלחה. הטקסט שלך נשמר.",
      reply: "התגובה לא נשלחה. הטקסט שלך נשמר.",
    },
    refusedReplyCount: {
      one: "תגובה אחת לא נשלחה.",
      two: "שתי תגובות לא נשלחו.",
      other: "{{count}} תגובות לא נשלחו.",
    },
    view: "הצגה",
    backingOff: "השליחה עוד לא הצליחה. הטקסט שמור, ונמשיך לנסות.",
    signedOut: "כדי לשלוח את מה שכתבת צריך להיכנס שוב.",
    deleting: "במחיקה…",
    discard: {
      title: "למחוק את הטקסט?",
      message: "הוא לא נשלח, ולכן זה העותק היחיד שלו.",
    },
  },
});
