import type { Schemas } from "@/api/types";

import { defineCollection } from "./state";
import { SAMPLE_USERS, toAuthor } from "./users";

type Article = Schemas["Article"];

function toSections(...texts: string[]): Article["sections"] {
  return texts.map((text) => ({ text, photo: null }));
}

/** Creates a published article by the sample writer. `index` makes its id and link unique. */
export function createArticle(index: number, fields: Partial<Article> = {}): Article {
  return {
    id: `00000000-0000-4000-9000-${String(index).padStart(12, "0")}`,
    url: `https://asimon.example/a/sample${index}`,
    topicId: "science",
    language: "en",
    title: `Sample article ${index}`,
    teaser: "One idea, told in a few minutes.",
    sections: toSections("The body of a sample article."),
    takeaway: "The takeaway of a sample article.",
    translation: null,
    wordCount: 180,
    author: toAuthor(SAMPLE_USERS.writer),
    status: "published",
    removalRuleId: null,
    revision: 1,
    publishedAt: "2026-12-01T09:00:00.000Z",
    isFollowingAuthor: false,
    insightCount: 0,
    viewerInsight: null,
    ...fields,
  };
}

export const SAMPLE_ARTICLES = {
  health: createArticle(1, {
    topicId: "health",
    title: "Coffee doesn't give you energy",
    teaser: "It only hides the signal that says you are tired, and the signal keeps growing.",
    sections: toSections(
      "While you are awake, a molecule called adenosine builds up in your brain. The more of it reaches its receptors, the sleepier you feel.",
      "Caffeine has a similar shape. It sits in those receptors without switching them on, so the message never arrives. When the caffeine clears, the adenosine is still there.",
    ),
    takeaway: "Caffeine postpones tiredness; only sleep removes it.",
  }),
  psychology: createArticle(2, {
    topicId: "psychology",
    title: "Forgetting a little helps you remember",
    teaser: "Three short reviews, days apart, beat one long evening with the same page.",
    sections: toSections(
      "Rereading something you have just learned feels productive because it is easy. Recalling it after a few days feels harder, and that effort is what makes the memory last.",
    ),
    takeaway: "Review when you have almost forgotten.",
  }),
  hebrew: createArticle(3, {
    topicId: "nature",
    language: "he",
    title: "עץ בנוי בעיקר מאוויר",
    teaser: "גזע של טון צומח מתוך האדמה, והאדמה כמעט לא מאבדת ממשקלה.",
    sections: toSections(
      "העלים קולטים פחמן דו־חמצני מהאוויר, ובעזרת אור השמש ומים בונים ממנו סוכר. מהסוכר הזה נבנים הגזע, הענפים והשורשים.",
    ),
    takeaway: "רוב החומר היבש של עץ היה פעם אוויר.",
  }),
  translated: createArticle(4, {
    topicId: "science",
    language: "fr",
    title: "Pourquoi la glace flotte",
    teaser: "L'eau prend plus de place en gelant, et les lacs restent vivants.",
    sections: toSections("En gelant, les molécules d'eau forment un réseau plein de vides."),
    takeaway: "La glace flotte parce qu'elle est moins dense que l'eau.",
    translation: {
      language: "en",
      title: "Why ice floats",
      teaser: "Water takes up more room as it freezes, and lakes stay alive.",
      sections: toSections("As they freeze, water molecules form a lattice full of gaps."),
      takeaway: "Ice floats because it is less dense than water.",
    },
  }),
};

export const getArticles = defineCollection<Article>("articles", Object.values(SAMPLE_ARTICLES));
