import { defineMessages } from "../defineMessages";

export const topics = defineMessages({
  en: {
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
  he: {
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
});
