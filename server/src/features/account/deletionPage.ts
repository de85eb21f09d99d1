import type { UiLanguage } from "../../constants.ts";
import { html, type PageContent } from "../../http/page.ts";

const TEXTS = {
  en: {
    otherLanguage: { code: "he", name: "עברית" },
    title: "Delete your account",
    introduction: "You can delete your Asimon account yourself, at any time, in the app.",
    steps: [
      "Open Asimon and sign in with the account's email address.",
      "Go to Settings and choose Delete account.",
      "To keep a copy of what you wrote, choose Export my data.",
      "Choose Delete my account, and confirm.",
    ],
    stages: [
      {
        title: "Right away",
        text: "You are signed out everywhere. Your profile, follows, blocked list, insights and replies are erased for good, and your articles are hidden.",
      },
      {
        title: "For seven days",
        text: "You can sign in again to restore the account and its articles.",
      },
      {
        title: "After seven days",
        text: "Your articles, drafts, photos, reading history and email address are erased too, along with the copies of your text in reports.",
      },
    ],
    contactTitle: "No longer have the app?",
    contactText: "Write to us from the account's email address, and we will delete it for you.",
  },
  he: {
    otherLanguage: { code: "en", name: "English" },
    title: "מחיקת החשבון",
    introduction: "אפשר למחוק את החשבון באסימון בכל עת, ישירות מהאפליקציה.",
    steps: [
      "פותחים את אסימון ונכנסים עם כתובת האימייל של החשבון.",
      "עוברים להגדרות ובוחרים ״מחיקת החשבון״.",
      "כדי לשמור עותק של מה שכתבת, בוחרים ״ייצוא הנתונים שלי״.",
      "בוחרים ״מחיקת החשבון שלי״ ומאשרים.",
    ],
    stages: [
      {
        title: "מיד",
        text: "החשבון מתנתק בכל המכשירים. הפרופיל, המעקבים, החסימות, התובנות והתגובות שלך נמחקים לתמיד, והמאמרים מוסתרים.",
      },
      { title: "במשך שבעה ימים", text: "אפשר להיכנס שוב ולשחזר את החשבון ואת המאמרים." },
      {
        title: "אחרי שבעה ימים",
        text: "נמחקים גם המאמרים, הטיוטות, התמונות, היסטוריית הקריאה, כתובת האימייל ועותקי הטקסט שלך שנשמרו בדיווחים.",
      },
    ],
    contactTitle: "האפליקציה כבר לא מותקנת?",
    contactText: "אפשר לכתוב לנו מכתובת האימייל של החשבון, ונמחק אותו בשבילך.",
  },
};

const STYLE = `
ol.card { gap: 12px; padding-inline-start: 44px }
li::marker { color: var(--primary); font-weight: 600 }
section { display: grid; gap: 4px; margin-top: 8px }
.card a { justify-self: start }
`;

export function createDeletionPage(language: UiLanguage, contactEmail?: string): PageContent {
  const texts = TEXTS[language];
  const { code, name } = texts.otherLanguage;
  const stages = texts.stages.map(
    ({ title, text }) =>
      html`<section>
        <h2>${title}</h2>
        <p class="muted">${text}</p>
      </section>`,
  );
  const contact = contactEmail
    ? html`<section class="card">
        <h2>${texts.contactTitle}</h2>
        <p>${texts.contactText}</p>
        <a href="mailto:${contactEmail}" dir="ltr">${contactEmail}</a>
      </section>`
    : null;

  return {
    language,
    title: texts.title,
    style: STYLE,
    headerAction: html`<a class="button compact" href="?language=${code}" lang="${code}"
      >${name}</a
    >`,
    body: html`<h1>${texts.title}</h1>
      <p class="muted">${texts.introduction}</p>
      <ol class="card">
        ${texts.steps.map((step) => html`<li>${step}</li>`)}
      </ol>
      ${stages} ${contact}`,
  };
}
