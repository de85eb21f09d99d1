import { defineMessages } from "../defineMessages";

export const signIn = defineMessages({
  en: {
    sessionExpired: "Your session has ended. Everything you wrote is still here.",
    unavailable: "Sign-in is unavailable without a connection. You can keep reading.",
    keptText: {
      insight: "Your insight is kept while you sign in.",
      draft: "Your draft is kept while you sign in.",
    },
    email: {
      title: "Sign in to Asimon",
      subtitle: "New here or coming back, we'll email you a code. There's no password.",
      expiredTitle: "Sign in again",
      label: "Email",
      placeholder: "name@example.com",
      invalid: "Enter an email address like name@example.com.",
      submit: "Send code",
      google: "Continue with Google",
      privacy: "Nobody else sees your email. No ads, no tracking.",
    },
    code: {
      title: "Check your email",
      subtitle: "We sent a 6-digit code to **{{email}}**. It works for 10 minutes.",
      label: "6-digit code",
      verifying: "Signing you in…",
      resendCountdown: "Send a new code in {{time}}",
      resend: "Send a new code",
      resent: "We sent a new code.",
    },
    name: {
      title: "What should we call you?",
      subtitle: "This name appears beside what you write. You can change it later.",
      label: "Name",
    },
    restore: {
      title: "Restore your account?",
      subtitle: "You deleted this account. Until {{date}} you can bring it back with its articles.",
      erased: "Your profile, follows, insights and replies were erased and won't return.",
      confirm: "Restore my account",
      decline: "Leave it deleted",
    },
  },
  he: {
    sessionExpired: "תוקף הכניסה הסתיים. כל מה שכתבת עדיין כאן.",
    unavailable: "אי אפשר להיכנס בלי חיבור. בינתיים אפשר להמשיך לקרוא.",
    keptText: {
      insight: "התובנה שלך נשמרת בזמן הכניסה.",
      draft: "הטיוטה שלך נשמרת בזמן הכניסה.",
    },
    email: {
      title: "כניסה לאסימון",
      subtitle: "נשלח לך קוד באימייל, גם אם זו הפעם הראשונה שלך כאן. אין צורך בסיסמה.",
      expiredTitle: "צריך להיכנס שוב",
      label: "אימייל",
      placeholder: "name@example.com",
      invalid: "צריך להזין כתובת אימייל מלאה ותקינה.",
      submit: "שליחת קוד",
      google: "המשך עם Google",
      privacy: "האימייל שלך גלוי רק לך. בלי פרסומות ובלי מעקב.",
    },
    code: {
      title: "הקוד מחכה באימייל",
      subtitle: "שלחנו קוד בן 6 ספרות אל **{{email}}**. הוא תקף ל־10 דקות.",
      label: "קוד בן 6 ספרות",
      verifying: "נכנסים…",
      resendCountdown: "אפשר לבקש קוד חדש בעוד {{time}}",
      resend: "שליחת קוד חדש",
      resent: "שלחנו קוד חדש.",
    },
    name: {
      title: "איך לקרוא לך?",
      subtitle: "השם יופיע לצד המאמרים, התובנות והתגובות שלך. אפשר לשנות אותו אחר כך.",
      label: "שם",
    },
    restore: {
      title: "לשחזר את החשבון?",
      subtitle: "מחקת את החשבון הזה. עד {{date}} אפשר להחזיר אותו יחד עם המאמרים שלו.",
      erased: "הפרופיל, המעקבים, התובנות והתגובות נמחקו ולא יחזרו.",
      confirm: "שחזור החשבון",
      decline: "להשאיר אותו מחוק",
    },
  },
});
