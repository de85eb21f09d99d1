import { defineMessages } from "../defineMessages";

export const rules = defineMessages({
  en: {
    hate: {
      name: "Hate",
      description:
        "No attacks on people for who they are, where they come from or what they believe.",
    },
    harassment: {
      name: "Harassment",
      description: "No insulting, shaming or hounding a private person.",
    },
    privateDetails: {
      name: "Private details",
      description: "No phone numbers, addresses or other details that identify or locate someone.",
    },
    threats: { name: "Threats", description: "No threats to harm anyone, even as a joke." },
    incitement: { name: "Incitement", description: "No calls for violence, and no praise for it." },
    sexual: {
      name: "Sexual content",
      description: "No explicit text or photos, and no sexual advances.",
    },
    dangerous: {
      name: "Dangerous instructions",
      description: "No instructions that could get someone seriously hurt.",
    },
    advertising: { name: "Advertising", description: "No promotions, sales links or spam." },
    impersonation: {
      name: "Impersonation",
      description: "No posing as another person, an organization or the Asimon team.",
    },
    offTopic: {
      name: "Politics, news or sport",
      description: "These have plenty of room elsewhere. Asimon is for ideas that last.",
    },
  },
  he: {
    hate: { name: "שנאה", description: "לא תוקפים אנשים בגלל הזהות, המוצא או האמונה שלהם." },
    harassment: { name: "הטרדה", description: "לא מעליבים, מביישים או רודפים אנשים פרטיים." },
    privateDetails: {
      name: "פרטים אישיים",
      description: "בלי מספרי טלפון, כתובות או פרטים אחרים שמאפשרים לזהות או לאתר אדם.",
    },
    threats: { name: "איומים", description: "לא מאיימים לפגוע באיש, גם לא בצחוק." },
    incitement: { name: "הסתה", description: "לא קוראים לאלימות ולא משבחים אותה." },
    sexual: { name: "תוכן מיני", description: "בלי טקסטים או תמונות בוטים ובלי פניות מיניות." },
    dangerous: { name: "הוראות מסוכנות", description: "בלי הוראות שעלולות לגרום לפגיעה חמורה." },
    advertising: { name: "פרסומת", description: "בלי קידום מכירות, קישורים שיווקיים או ספאם." },
    impersonation: { name: "התחזות", description: "לא מתחזים לאדם אחר, לארגון או לצוות אסימון." },
    offTopic: {
      name: "פוליטיקה, חדשות או ספורט",
      description: "לאלה יש די מקום בחוץ. אסימון נועד לרעיונות שנשארים.",
    },
  },
});
