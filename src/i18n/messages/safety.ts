import { defineMessages } from "../defineMessages";

export const safety = defineMessages({
  en: {
    unnamedMember: "Inactive account",
    report: {
      action: "Report",
      title: "Which rule does this break?",
      note: "Add a note (optional)",
      send: "Send report",
      sentTitle: "Thanks for telling us",
      sentMessage: "A person on our team reads every report. The author is never told who sent it.",
      blockOffer: "Rather not see {{name}} again? A block hides you from each other.",
    },
    block: {
      action: "Block {{name}}",
      title: "Block {{name}}?",
      message:
        "You won't see each other's articles, insights or replies, and you'll stop following each other. They won't be told.",
      confirm: "Block",
      inProgress: "Blocking {{name}}…",
      done: "You blocked {{name}}",
    },
    blocked: {
      title: "Blocked people",
      introduction:
        "You and these people don't see each other's articles, insights or replies. They aren't told.",
      since: "Since {{date}}",
      unblock: "Unblock",
      unblockUser: "Unblock {{name}}",
      unblocked: "You unblocked {{name}}",
      emptyTitle: "You haven't blocked anyone",
      emptyMessage: "You can block someone from the menu of their article, post or profile.",
    },
    notice: {
      removed: "Removed under the rule **{{rule}}**",
      suspended: "Your writing is suspended under the rule **{{rule}}**",
      details: "Details",
    },
    removal: {
      removed: {
        article: "Your article was removed",
        insight: "Your insight was removed",
        reply: "Your reply was removed",
        user: "Your profile was removed",
      },
      restored: {
        article: "Your article is back",
        insight: "Your insight is back",
        reply: "Your reply is back",
        user: "Your profile is back",
      },
      suspension:
        "Your writing is hidden and you can't post. You can still read, export your data or delete your account.",
      yourText: "What you wrote",
      rule: "The rule",
      goneTitle: "This is no longer here",
      goneMessage: "It was deleted, so there is nothing to appeal.",
    },
    appeal: {
      action: "Appeal",
      label: "Your appeal",
      placeholder: "Did we get it wrong? Tell us why.",
      hint: "You can appeal once. A moderator will look again, and you'll get a notification.",
      send: "Send appeal",
      sent: "Appeal sent",
      states: {
        open: {
          label: "Appeal under review",
          message: "A moderator will look again. You'll get a notification with the answer.",
        },
        upheld: {
          label: "Appeal declined",
          message: "A moderator looked again, and the removal stands.",
        },
        reversed: {
          label: "Appeal accepted",
          message: "A moderator looked again and undid the removal. Sorry for the trouble.",
        },
        used: {
          label: "Already appealed",
          message:
            "This was restored after your appeal and later removed again. It can't be appealed twice.",
        },
      },
    },
    rules: {
      title: "Community rules",
      subtitle:
        "Hard subjects are welcome: war, disease, drugs, sex in biology. Harming people is not.",
      notAllowed: "Not allowed",
      howItWorks: "How we enforce them",
      steps: {
        check: {
          title: "An automatic check",
          text: "Insights and replies are checked before they post, articles just after. Anything flagged waits for a person.",
        },
        report: {
          title: "Reports and blocks",
          text: "You can report or block anyone. Our team reads every report and never reveals who sent it.",
        },
        appeal: {
          title: "One appeal",
          text: "A removal always names its rule. If you think we got it wrong, you can appeal once.",
        },
      },
    },
  },
  he: {
    unnamedMember: "חשבון לא פעיל",
    report: {
      action: "דיווח",
      title: "איזה כלל הופר כאן?",
      note: "הוספת הערה (לא חובה)",
      send: "שליחת הדיווח",
      sentTitle: "תודה על הדיווח",
      sentMessage: "הצוות שלנו קורא כל דיווח, ולעולם לא חושף מי שלח אותו.",
      blockOffer: "עדיף לא לפגוש שוב את {{name}}? חסימה מסתירה את התוכן בשני הכיוונים.",
    },
    block: {
      action: "חסימת {{name}}",
      title: "לחסום את {{name}}?",
      message:
        "המאמרים, התובנות והתגובות יוסתרו בשני הכיוונים, וכל מעקב יבוטל. לא תישלח על כך הודעה.",
      confirm: "חסימה",
      inProgress: "חוסמים את {{name}}…",
      done: "חסמת את {{name}}",
    },
    blocked: {
      title: "אנשים חסומים",
      introduction:
        "המאמרים, התובנות והתגובות מוסתרים בינך ובין האנשים האלה. לא נשלחת להם הודעה על כך.",
      since: "מאז {{date}}",
      unblock: "ביטול חסימה",
      unblockUser: "ביטול חסימה של {{name}}",
      unblocked: "ביטלת את החסימה של {{name}}",
      emptyTitle: "אין אנשים חסומים",
      emptyMessage: "אפשר לחסום דרך התפריט של מאמר, של הודעה בדיון או של פרופיל.",
    },
    notice: {
      removed: "התוכן הוסר לפי הכלל **{{rule}}**",
      suspended: "הכתיבה שלך הושעתה לפי הכלל **{{rule}}**",
      details: "פרטים",
    },
    removal: {
      removed: {
        article: "המאמר שלך הוסר",
        insight: "התובנה שלך הוסרה",
        reply: "התגובה שלך הוסרה",
        user: "הפרופיל שלך הוסר",
      },
      restored: {
        article: "המאמר שלך חזר",
        insight: "התובנה שלך חזרה",
        reply: "התגובה שלך חזרה",
        user: "הפרופיל שלך חזר",
      },
      suspension:
        "מה שכתבת מוסתר, ואי אפשר לפרסם. עדיין אפשר לקרוא, לייצא את הנתונים או למחוק את החשבון.",
      yourText: "מה שכתבת",
      rule: "הכלל",
      goneTitle: "התוכן כבר לא כאן",
      goneMessage: "הוא נמחק, ולכן אין על מה לערער.",
    },
    appeal: {
      action: "ערעור",
      label: "הערעור שלך",
      placeholder: "טעינו? נשמח לשמוע למה.",
      hint: "אפשר לערער פעם אחת. הצוות יבדוק שוב, והתשובה תגיע בהתראה.",
      send: "שליחת הערעור",
      sent: "הערעור נשלח",
      states: {
        open: { label: "הערעור בבדיקה", message: "הצוות יבדוק שוב, והתשובה תגיע בהתראה." },
        upheld: { label: "הערעור נדחה", message: "הצוות בדק שוב, וההסרה נשארת בתוקף." },
        reversed: {
          label: "הערעור התקבל",
          message: "הצוות בדק שוב וביטל את ההסרה. סליחה על הטרחה.",
        },
        used: {
          label: "כבר הוגש ערעור",
          message: "התוכן הוחזר בעקבות הערעור, ולאחר מכן הוסר שוב. אי אפשר לערער פעמיים.",
        },
      },
    },
    rules: {
      title: "כללי הקהילה",
      subtitle: "יש כאן מקום לנושאים קשים: מלחמה, מחלות, סמים, מין בביולוגיה. לפגיעה באנשים אין.",
      notAllowed: "מה אסור",
      howItWorks: "איך שומרים על הכללים",
      steps: {
        check: {
          title: "בדיקה אוטומטית",
          text: "תובנות ותגובות נבדקות לפני הפרסום, ומאמרים מיד אחריו. מה שמסומן ממתין לבדיקה אנושית.",
        },
        report: {
          title: "דיווח וחסימה",
          text: "אפשר לדווח על כל תוכן ולחסום כל אדם. הצוות קורא כל דיווח ולא חושף מי שלח אותו.",
        },
        appeal: {
          title: "ערעור אחד",
          text: "כל הסרה מציינת את הכלל שהופר. אם נראה לך שטעינו, אפשר לערער פעם אחת.",
        },
      },
    },
  },
});
