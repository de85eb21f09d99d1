import { defineMessages } from "../defineMessages";

export const privacy = defineMessages({
  en: {
    title: "Privacy",
    subtitle: "What Asimon keeps, who sees it, and how to take it back.",
    tracking: {
      title: "No ads, no tracking",
      message:
        "The app talks only to Asimon's server, and to Google if you sign in with Google. There are no third-party analytics, and our logs don't say who you are or what you read. To limit abuse, we count requests under a scrambled form of your IP or email address.",
    },
    account: {
      title: "Your account",
      message:
        "Asimon is for ages 16 and up. We keep your name, bio, settings, follows and blocks, and your Google account's ID if you use it. Others see your name, bio and follower count.",
    },
    email: {
      title: "Your email address",
      message:
        "We keep it to sign you in, and send you only sign-in codes, through a mail provider. Other members never see it.",
    },
    reading: {
      title: "What you read",
      message:
        "We record which articles you saw, opened and finished, to arrange your feed and help good articles reach more readers. This is tied to your account, or to a random ID that joins your account when you create one. Writers see only totals.",
    },
    writing: {
      title: "What you write",
      message:
        "Published articles are public, and may be machine-translated. Your insights and replies appear with your name to the article's writer and to the people in its discussion. Your journal and drafts are shown only to you.",
    },
    checks: {
      title: "Checks and reports",
      message:
        "Our server checks your posts, articles, name and bio against the community rules, and our team reads what is flagged, reported or appealed. Reports and decisions keep a copy of the text, even if you edit or delete it. Nobody is told who reported or blocked them.",
    },
    media: {
      title: "Recordings and photos",
      message:
        "The microphone is on only while you speak an article, and the server deletes the recording as soon as it has been processed. Location and camera details are removed from photos.",
    },
    device: {
      title: "On this phone",
      message:
        "Recent articles, photos, discussions and notifications, your journal and unsent writing are stored here so that they work offline. Signing out clears them.",
    },
    control: {
      title: "It stays yours",
      message:
        "In Settings you can export everything you wrote, or delete your account. Your profile, insights and replies are erased at once, and the rest after seven days.",
    },
  },
  he: {
    title: "פרטיות",
    subtitle: "מה אסימון שומר, למי זה מוצג ואיך לוקחים את זה בחזרה.",
    tracking: {
      title: "בלי פרסומות, בלי מעקב",
      message:
        "האפליקציה פונה רק לשרת של אסימון, ול־Google אם בחרת להיכנס דרכה. אין בה כלי ניתוח של צד שלישי, ויומני השרת לא מתעדים את זהותך או את מה שקראת. כדי למנוע שימוש לרעה, אנחנו סופרים בקשות לפי גרסה מעורבלת של כתובת ה־IP או האימייל.",
    },
    account: {
      title: "החשבון שלך",
      message:
        "אסימון מיועד לגיל 16 ומעלה. אנחנו שומרים את השם, התיאור, ההגדרות, המעקבים והחסימות שלך, ואת מזהה חשבון Google אם השתמשת בו. אחרים רואים את השם, התיאור ומספר העוקבים.",
    },
    email: {
      title: "כתובת האימייל שלך",
      message:
        "אנחנו שומרים אותה לצורך הכניסה, ושולחים אליה רק קודי כניסה, דרך ספק דואר. היא לא מוצגת לאחרים.",
    },
    reading: {
      title: "מה שקראת",
      message:
        "אנחנו רושמים אילו מאמרים ראית, פתחת וסיימת, כדי לסדר את הפיד שלך ולעזור למאמרים טובים להגיע לקהל רחב יותר. המידע משויך לחשבון שלך, או למזהה אקראי שמצטרף לחשבון עם פתיחתו. מי שכתבו את המאמר רואים רק מספרים כוללים.",
    },
    writing: {
      title: "מה שכתבת",
      message:
        "מאמרים שפורסמו גלויים לכולם, ועשויים להיות מתורגמים אוטומטית. התובנות והתגובות שלך מוצגות עם שמך למי שכתבו את המאמר ולמי שמשתתפים בדיון עליו. היומן והטיוטות מוצגים רק לך.",
    },
    checks: {
      title: "בדיקות ודיווחים",
      message:
        "השרת בודק כל פרסום, וגם את השם והתיאור, לפי כללי הקהילה. הצוות קורא את מה שסומן, דווח או הגיע לערעור. דיווחים והחלטות שומרים עותק של הטקסט, גם אחרי עריכה או מחיקה שלו. איננו מגלים מי דיווחו או חסמו.",
    },
    media: {
      title: "הקלטות ותמונות",
      message:
        "המיקרופון פועל רק בזמן הקלטת מאמר, והשרת מוחק את ההקלטה מיד בסיום העיבוד. פרטי המיקום והמצלמה מוסרים מהתמונות.",
    },
    device: {
      title: "בטלפון הזה",
      message:
        "מאמרים, תמונות, דיונים והתראות מהזמן האחרון, היומן וטקסט שעוד לא נשלח נשמרים כאן, כדי שיהיו זמינים גם בלי חיבור. יציאה מהחשבון מוחקת אותם.",
    },
    control: {
      title: "הכול נשאר שלך",
      message:
        "בהגדרות אפשר לייצא את כל מה שכתבת או למחוק את החשבון. הפרופיל, התובנות והתגובות נמחקים מיד, והשאר אחרי שבעה ימים.",
    },
  },
});
