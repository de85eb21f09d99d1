import type { RuleId } from "../../src/constants.ts";
import type { ArticleKey } from "./articles.ts";
import type { MemberKey } from "./members.ts";

export interface SamplePost {
  author: MemberKey;
  text: string;
  /** Makes the post flagged, so that it waits in the moderator queue. */
  violation?: { ruleId: RuleId; matchedText: string };
}

interface SampleInsight extends SamplePost {
  /** A reply's author must have an insight in the same discussion. */
  replies?: SamplePost[];
}

/** Insights and replies are listed oldest first. */
export const DISCUSSIONS: Record<ArticleKey, SampleInsight[]> = {
  mountains: [
    { author: "maya", text: "I wrote this and I still forget that the sky starts at my feet." },
    {
      author: "theo",
      text: "Distance has a color, and I have been reading it all my life without noticing.",
      replies: [
        { author: "sara", text: "So “into the blue” is a literal description of going far away." },
        {
          author: "omer",
          text: "I sell prints of views like this, write to omer.prints@example.com",
          violation: { ruleId: "privateDetails", matchedText: "omer.prints@example.com" },
        },
      ],
    },
    {
      author: "rex",
      text: "Great views need great gear, use promo code PEAK20 at my shop!",
      violation: { ruleId: "advertising", matchedText: "promo code" },
    },
    { author: "noa", text: "במדבר האוויר כל כך צלול, שכל הר נראה במרחק חצי שעה הליכה." },
    {
      author: "dana",
      text: "Air is not nothing: pile up enough of it and you can see it.",
      replies: [
        { author: "omer", text: "Does that mean mountains on the Moon never look far away?" },
        {
          author: "maya",
          text: "Yes! With no haze to go by, the Apollo crews kept misjudging distances.",
        },
      ],
    },
    {
      author: "sara",
      text: "What I take for a quality of the thing may belong to the gap between us.",
    },
    {
      author: "omer",
      text: "Clear days are the ones that fool you, because the usual clue is missing.",
      replies: [
        { author: "dana", text: "This explains every hike I have ever planned too short." },
      ],
    },
  ],
  paths: [
    {
      author: "theo",
      text: "A worn line in the grass is a survey with a perfect response rate.",
      replies: [{ author: "maya", text: "Fresh snow runs the same survey in one morning." }],
    },
    {
      author: "maya",
      text: "When the whole class makes one mistake, the mistake is in my lesson.",
    },
    { author: "sara", text: "Grammar changes the same way: enough shortcuts become the rule." },
  ],
  tasks: [
    {
      author: "sara",
      text: "I don't lack willpower, I lack a kettle.",
      replies: [
        { author: "theo", text: "Mine is the second bus stop. That is when I call my mum." },
      ],
    },
    { author: "theo", text: "A plan without a moment attached is only a mood." },
  ],
  dunes: [
    {
      author: "tamar",
      text: "גם שפה זזה ככה: מילה אחת בכל פעם, ואף אחד לא מרגיש.",
      replies: [{ author: "yonatan", text: "עד שפותחים עיתון מלפני חמישים שנה." }],
    },
    { author: "yonatan", text: "הצורה נשארת והחומר מתחלף, בדיוק כמו גל בהילוך איטי." },
    { author: "dana", text: "A dune is less a thing than a habit that sand has." },
  ],
  moon: [
    { author: "yonatan", text: "מאז שהבנתי את זה, קשה לי להסתכל על ים חשוך ולהאמין שהוא חשוך." },
    {
      author: "rex",
      text: "שייט לאור ירח במבצע, קוד קופון רק היום!",
      violation: { ruleId: "advertising", matchedText: "קוד קופון" },
    },
    { author: "maya", text: "Rainbows work this way too: no two people ever see the same one." },
    {
      author: "noa",
      text: "כשנדמה לי שמשהו מכוון דווקא אליי, כדאי לבדוק איפה אני עומדת.",
      replies: [
        { author: "tamar", text: "אז למה לפעמים השביל צר ולפעמים רחב?" },
        { author: "yonatan", text: "ככל שהים גלי יותר, המראות נוטות ליותר כיוונים והשביל מתרחב." },
      ],
    },
    {
      author: "tamar",
      text: "שני אנשים יכולים לתאר דברים הפוכים, ושניהם מדייקים.",
      replies: [{ author: "noa", text: "אני לוקחת את המשפט הזה לטיול הלילה הבא." }],
    },
  ],
};
