import type { UiLanguage } from "../../constants.ts";
import type { Mail } from "../../integrations/mail/mailer.ts";

const MESSAGES = {
  en: {
    direction: "ltr",
    subject: "Your Asimon code:",
    instruction: "Enter this code in Asimon to sign in. It works for 10 minutes.",
    footer: "If you didn't ask for it, you can ignore this email.",
  },
  he: {
    direction: "rtl",
    subject: "קוד הכניסה שלך לאסימון:",
    instruction: "זה הקוד לכניסה לאסימון. הוא תקף ל־10 דקות.",
    footer: "אם לא ביקשת קוד, אפשר להתעלם מההודעה הזאת.",
  },
};

export function createCodeMail(to: string, code: string, language: UiLanguage): Mail {
  const { direction, subject, instruction, footer } = MESSAGES[language];
  return {
    to,
    subject: `${subject} ${code}`,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<div lang="${language}" dir="${direction}" style="max-width:420px;margin:auto;padding:32px 20px;font:16px/24px system-ui,sans-serif;color:#1C1F21">
  <div style="width:16px;height:16px;border:12px solid #02756F;border-radius:50%"></div>
  <p>${instruction}</p>
  <p dir="ltr" style="padding:20px;border-radius:16px;background:#DFF0EE;font-size:32px;font-weight:600;letter-spacing:6px;text-align:center">${code}</p>
  <p style="font-size:14px;color:#5F666B">${footer}</p>
</div>`,
  };
}
