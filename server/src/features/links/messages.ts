import type { TopicId, UiLanguage } from "../../constants.ts";

interface PageMessages {
  topics: Record<TopicId, string>;
  formatReadingTime: (minuteCount: number) => string;
  takeaway: string;
  openInApp: string;
  invitationTitle: string;
  invitation: string;
  unavailableTitle: string;
  unavailable: string;
  openApp: string;
}

export const MESSAGES: Record<UiLanguage, PageMessages> = {
  en: {
    topics: {
      science: "Science",
      technology: "Technology",
      history: "History",
      psychology: "Psychology",
      health: "Health",
      food: "Food",
      economics: "Economics",
      society: "Society",
      nature: "Nature",
      language: "Language",
      philosophy: "Philosophy",
      arts: "Arts",
    },
    formatReadingTime: (minuteCount) => `${minuteCount} min read`,
    takeaway: "The takeaway",
    openInApp: "Open in Asimon",
    invitationTitle: "What did you take from it?",
    invitation:
      "In Asimon you answer in one sentence. It goes to your journal and opens the discussion.",
    unavailableTitle: "This article isn't available",
    unavailable: "It may have been deleted or hidden, or the link may have a typo.",
    openApp: "Find another idea in Asimon",
  },
  he: {
    topics: {
      science: "מדע",
      technology: "טכנולוגיה",
      history: "היסטוריה",
      psychology: "פסיכולוגיה",
      health: "בריאות",
      food: "אוכל",
      economics: "כלכלה",
      society: "חברה",
      nature: "טבע",
      language: "שפה",
      philosophy: "פילוסופיה",
      arts: "אמנות",
    },
    formatReadingTime: (minuteCount) =>
      minuteCount === 1 ? "דקת קריאה" : `${minuteCount} דקות קריאה`,
    takeaway: "השורה התחתונה",
    openInApp: "פתיחה באסימון",
    invitationTitle: "מה לקחת מזה?",
    invitation: "באסימון עונים במשפט אחד. הוא נשמר ביומן ופותח את הדיון.",
    unavailableTitle: "המאמר הזה לא זמין",
    unavailable: "ייתכן שהוא נמחק או הוסתר, או שנפלה טעות בקישור.",
    openApp: "לרעיונות נוספים באסימון",
  },
};
