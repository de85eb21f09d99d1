import type { TopicId, UiLanguage } from "../../src/constants.ts";
import type { IllustrationName } from "./illustrations.ts";
import type { MemberKey } from "./members.ts";

export interface SamplePhoto {
  illustration: IllustrationName;
  caption: string;
}

export interface SampleArticle {
  author: MemberKey;
  topicId: TopicId;
  language: UiLanguage;
  ageDays: number;
  title: string;
  teaser: string;
  sections: { text: string; photo?: SamplePhoto }[];
  takeaway: string;
}

export const ARTICLES = {
  mountains: {
    author: "maya",
    topicId: "science",
    language: "en",
    ageDays: 3,
    title: "Why distant mountains turn blue",
    teaser: "The rock is brown and the forest is green. The blue belongs to something in between.",
    sections: [
      {
        text: "Stand on a summit and count the ridges. The nearest is dark and sharp. The next is softer and a little blue. The last one is so pale that you can hardly tell it from the sky. Walk over to it, though, and you will find the same brown rock that is under your boots.",
        photo: { illustration: "mountains", caption: "Five ridges, all made of the same rock." },
      },
      {
        text: "Air scatters sunlight, and it scatters blue far more than red. That is why the sky has a color at all. The air between you and a mountain does the same thing, so it adds a thin layer of blue light to whatever stands behind it. More distance means more air, and more blue.",
      },
      {
        text: "Painters used this long before physicists explained it. Leonardo advised making a building bluer the farther away it should seem. Your eyes rely on the same cue, which is why hikers in very clear air badly underestimate how far they still have to go.",
      },
    ],
    takeaway: "The blue of a far mountain is a slice of sky standing between you and it.",
  },
  paths: {
    author: "dana",
    topicId: "society",
    language: "en",
    ageDays: 9,
    title: "The path that nobody designed",
    teaser:
      "Every park has a dirt line across the lawn. It is the most honest review a planner gets.",
    sections: [
      {
        text: "I draw paths for a living, and every spring the public corrects my work. Somebody in a hurry cuts a corner. The grass bends a little, which invites the next person, and by summer there is a neat brown line from the gate to the bus stop. Planners call it a desire path.",
        photo: { illustration: "hills", caption: "Open ground, before anyone is in a hurry." },
      },
      {
        text: "The usual answer is a fence, and the usual result is a new path around the fence. A better answer is to treat the line as data. Hundreds of people have voted with their feet, and none of them was trying to be polite. Some campuses now wait a season before paving, and then pave what they find.",
      },
    ],
    takeaway: "When people keep leaving your path, move the path before you blame the people.",
  },
  tasks: {
    author: "omer",
    topicId: "psychology",
    language: "en",
    ageDays: 1,
    title: "Give the plan a time and a place",
    teaser: "A wish becomes much easier to keep once it begins with the word “when”.",
    sections: [
      {
        text: "On the ward, I never ask patients whether they will take their tablets. Everyone says yes, and everyone means it. I ask where they will be standing. The ones who answer “by the kettle, while it boils” tend to do much better than the ones who answer “in the morning, I suppose”.",
      },
      {
        text: "Psychologists call this an implementation intention: when this happens, I will do that. It works because most good intentions are forgotten, not abandoned. Naming the moment in advance hands the job of remembering to the kettle, and the kettle is there every day, however tired you are.",
      },
      {
        text: "Choose a moment that already happens every day, and attach only one small action to it. Then say the whole sentence out loud, once.",
      },
    ],
    takeaway: "Decide when and where you will act, and the situation will remind you.",
  },
  dunes: {
    author: "noa",
    topicId: "nature",
    language: "he",
    ageDays: 2,
    title: "הדיונה הולכת, גרגר אחר גרגר",
    teaser: "היא נראית כמו הדבר הכי דומם במדבר, אבל בשנה הבאה היא כבר לא תהיה כאן.",
    sections: [
      {
        text: "בכל פעם שאני חוזרת עם קבוצה לחולות, אני מחפשת את אותו שיח רותם. לפני כמה שנים ישבנו בצל שלו. אחר כך הוא נקבר כמעט עד הצמרת, והשנה הוא מתחיל להציץ מהצד השני. השיח לא זז לשום מקום. הדיונה היא שעברה מעליו.",
        photo: { illustration: "dunes", caption: "החולות בשעת ערב, כשהרוח נרגעת." },
      },
      {
        text: "הרוח מקפיצה גרגרי חול במעלה המדרון המתון. כשהם עוברים את הפסגה הם מגיעים למקום מוגן, נופלים ונערמים. ברגע שהערימה תלולה מדי, היא גולשת מטה במפולת קטנה. כך הצד האחורי מאבד חול, הצד הקדמי מקבל אותו, והגבעה כולה מתקדמת.",
      },
      {
        text: "בכל רגע נתון כמעט כל הגרגרים נחים. רק השכבה העליונה בתנועה, וכל גרגר שנקבר מחכה שנים עד שיגיע שוב תורו. ובכל זאת הצורה נשמרת, והיא יכולה לנדוד כמה מטרים בשנה. דיונות קטנות מהירות יותר, כי יש להן פחות חול להעביר.",
      },
    ],
    takeaway: "דבר ענק יכול לזוז גם כשבכל רגע רק חלק זעיר ממנו בתנועה.",
  },
  moon: {
    author: "yonatan",
    topicId: "science",
    language: "he",
    ageDays: 6,
    title: "למה שביל הירח מגיע בדיוק אליכם",
    teaser: "כל מי שעומד על החוף רואה פס של אור שמוביל ישר אליו. וכולם צודקים.",
    sections: [
      {
        text: "בליל ירח מלא נמתח על הים שביל כסוף, מהאופק ועד כפות הרגליים. אם תלכו לאורך החוף, הוא ילך איתכם. חברה שעומדת מאה מטר משם תישבע שהשביל מגיע דווקא אליה, ושהמים שמולכם חשוכים לגמרי.",
        photo: { illustration: "moonlitSea", caption: "אלפי השתקפויות קטנות שנראות כמו שביל אחד." },
      },
      {
        text: "לו היה הים חלק כמו מראה, היינו רואים בו ירח אחד עגול. אבל הגלים שוברים את פני המים לאינספור מראות קטנות, וכל אחת נוטה לכיוון אחר. הירח מאיר את כולן באותה מידה, ואנחנו רואים רק את אלה שבמקרה מחזירות את האור אל העיניים שלנו. רובן נמצאות על הקו שבינינו לבין הירח.",
      },
      {
        text: "אותו הדבר קורה עם פנסי רחוב על כביש רטוב. גם שם כל פנס שולח פס ארוך של אור, ותמיד בדיוק לכיוון שלכם.",
      },
    ],
    takeaway: "הים כולו מואר, והשביל הוא רק החלק שאפשר לראות מהמקום שבו עומדים.",
  },
} satisfies Record<string, SampleArticle>;

export type ArticleKey = keyof typeof ARTICLES;
