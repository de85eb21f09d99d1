import { defineMessages } from "../defineMessages";

export const account = defineMessages({
  en: {
    export: {
      action: "Export my data",
      shareTitle: "Your Asimon data",
      offerTitle: "Keep a copy first",
      offerMessage: "Your journal, replies, articles and drafts, all in one file.",
    },
    signOut: {
      thisDevice: {
        action: "Sign out",
        title: "Sign out?",
        message: "Your journal and articles stay in your account, and are cleared from this phone.",
        done: "You're signed out.",
      },
      allDevices: {
        action: "Sign out on all devices",
        title: "Sign out everywhere?",
        message: "You'll be signed out here and on every other device. Your account won't change.",
        done: "You're signed out on all devices.",
      },
      unsentWriting:
        "Some of your writing hasn't been sent yet. Signing out erases it from this phone for good.",
      confirm: "Sign out",
      confirmErase: "Erase and sign out",
    },
    deletion: {
      title: "Delete account",
      offline: "Offline. Exporting and deleting need a connection.",
      immediate: {
        title: "Right away",
        message:
          "You're signed out everywhere. Your profile, follows, blocked list, insights and replies are erased for good, and your articles are hidden.",
      },
      restorable: {
        title: "For seven days",
        message: "Sign in again to restore the account and its articles.",
      },
      purged: {
        title: "After seven days",
        message: "Your articles, drafts, photos, reading history and email address are erased too.",
      },
      action: "Delete my account",
      confirmTitle: "Delete your account?",
      confirmMessage:
        "Your journal and replies are erased now, and restoring the account won't bring them back.",
      confirm: "Delete account",
      done: "Your account is deleted. You have seven days to restore it by signing in.",
    },
  },
  he: {
    export: {
      action: "ייצוא הנתונים שלי",
      shareTitle: "הנתונים שלך מאסימון",
      offerTitle: "כדאי לשמור עותק קודם",
      offerMessage: "קובץ אחד עם היומן, התגובות, המאמרים והטיוטות שלך.",
    },
    signOut: {
      thisDevice: {
        action: "יציאה מהחשבון",
        title: "לצאת מהחשבון?",
        message: "היומן והמאמרים יישארו בחשבון שלך, ויוסרו מהטלפון הזה.",
        done: "יצאת מהחשבון.",
      },
      allDevices: {
        action: "יציאה בכל המכשירים",
        title: "לצאת בכל המכשירים?",
        message: "החשבון יתנתק כאן ובכל מכשיר אחר. שום דבר בו לא ישתנה.",
        done: "יצאת מהחשבון בכל המכשירים.",
      },
      unsentWriting: "חלק ממה שכתבת עוד לא נשלח. היציאה תמחק אותו מהטלפון הזה לתמיד.",
      confirm: "יציאה",
      confirmErase: "מחיקה ויציאה",
    },
    deletion: {
      title: "מחיקת החשבון",
      offline: "אין חיבור. ייצוא ומחיקה אפשריים רק כשיש חיבור.",
      immediate: {
        title: "מיד",
        message:
          "החשבון מתנתק בכל המכשירים. הפרופיל, המעקבים, החסימות, התובנות והתגובות שלך נמחקים לתמיד, והמאמרים מוסתרים.",
      },
      restorable: {
        title: "במשך שבעה ימים",
        message: "אפשר להיכנס שוב ולשחזר את החשבון ואת המאמרים.",
      },
      purged: {
        title: "אחרי שבעה ימים",
        message: "נמחקים גם המאמרים, הטיוטות, התמונות, היסטוריית הקריאה וכתובת האימייל.",
      },
      action: "מחיקת החשבון שלי",
      confirmTitle: "למחוק את החשבון?",
      confirmMessage: "היומן והתגובות שלך יימחקו עכשיו, וגם שחזור החשבון לא יחזיר אותם.",
      confirm: "מחיקת החשבון",
      done: "החשבון נמחק. אפשר להיכנס ולשחזר אותו בתוך שבעה ימים.",
    },
  },
});
