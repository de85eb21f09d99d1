/** Model-written drafts, each long enough to publish. */
export const SAMPLE_DRAFTS = {
  en: {
    topicId: "food",
    language: "en",
    title: "Bread goes stale faster in the fridge",
    teaser: "The cold doesn't dry a loaf out. It makes the starch set.",
    sections: [
      {
        text: "Flour is mostly starch. In the oven it soaks up water and loosens, and that is why fresh bread is soft.",
      },
      {
        text: "As the loaf cools, the starch begins to line up again and pushes the water out. The bread feels dry although it weighs almost the same. This happens fastest just above freezing, which is exactly where your fridge sits.\n\nA freezer is different, because there the molecules can hardly move at all. Heat undoes the change for a while, so a stale slice comes back to life in the toaster. Eat it quickly: the second time it sets even harder.",
      },
    ],
    takeaway: "Keep bread on the counter or in the freezer, never in between.",
  },
  he: {
    topicId: "food",
    language: "he",
    title: "לחם מתיישן מהר יותר במקרר",
    teaser: "הקור לא מייבש את הכיכר. הוא גורם לעמילן להתקשות.",
    sections: [
      {
        text: "קמח הוא בעיקר עמילן. בתנור העמילן סופג מים ומתרופף, וזאת הסיבה שלחם טרי הוא רך כל כך.",
      },
      {
        text: "כשהכיכר מתקררת, העמילן מתחיל להסתדר מחדש ודוחף את המים החוצה. הלחם מרגיש יבש, אף על פי שהמשקל שלו כמעט לא השתנה. זה קורה הכי מהר קצת מעל נקודת הקיפאון, בדיוק בטמפרטורה של המקרר שלכם.\n\nבמקפיא המצב אחר לגמרי, כי שם המולקולות כמעט לא יכולות לזוז. חום מבטל את השינוי לזמן קצר, ולכן פרוסה ישנה חוזרת לחיים בטוסטר. כדאי לאכול אותה מיד, כי בפעם השנייה היא מתקשה עוד יותר, ואז כבר עדיף להכין ממנה פירורי לחם או קרוטונים למרק.",
      },
    ],
    takeaway: "לחם שומרים על השיש או במקפיא, ולא באמצע.",
  },
};
