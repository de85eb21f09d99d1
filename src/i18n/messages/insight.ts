import { defineMessages } from "../defineMessages";

export const insight = defineMessages({
  en: {
    title: "What did you take from it?",
    subtitle: "One sentence, in your own words. It goes to your journal and opens the discussion.",
    writtenTitle: "What you took from it",
    yourInsight: "Your insight",
    placeholder: "What stays with me is…",
    send: "Save and join the discussion",
    savedToJournal: "Saved to your journal",
    openDiscussion: "Open the discussion",
    flaggedMessage:
      "Someone on our team will read your insight. For now only you can see it, and the discussion opens once it's approved.",
    menu: "Options for your insight",
    share: "Share",
    edit: {
      discardTitle: "Discard your changes?",
      discardMessage: "Your insight stays as it was.",
      keepEditing: "Keep editing",
    },
    delete: {
      title: "Delete your insight?",
      message:
        "It leaves your journal and you leave the discussion. Your replies stay, marked “insight withdrawn”.",
      done: "Insight deleted",
    },
  },
  he: {
    title: "מה לקחת מזה?",
    subtitle: "משפט אחד, במילים שלך. הוא יישמר ביומן ויפתח את הדיון.",
    writtenTitle: "מה שלקחת מזה",
    yourInsight: "התובנה שלך",
    placeholder: "מה שנשאר איתי זה…",
    send: "שמירה והצטרפות לדיון",
    savedToJournal: "נשמרה ביומן שלך",
    openDiscussion: "מעבר לדיון",
    flaggedMessage: "צוות הבקרה יקרא את התובנה. בינתיים היא מוצגת רק לך, והדיון ייפתח אחרי שתאושר.",
    menu: "אפשרויות לתובנה שלך",
    share: "שיתוף",
    edit: {
      discardTitle: "למחוק את השינויים?",
      discardMessage: "התובנה תישאר כמו שהייתה.",
      keepEditing: "המשך עריכה",
    },
    delete: {
      title: "למחוק את התובנה?",
      message:
        "היא תימחק מהיומן, והדיון ייסגר בפניך. התגובות שכתבת יישארו, עם הסימון ״התובנה נמחקה״.",
      done: "התובנה נמחקה",
    },
  },
});
