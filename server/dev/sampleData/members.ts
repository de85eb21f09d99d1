import type { TopicId, UiLanguage } from "../../src/constants.ts";

export interface SampleMember {
  displayName: string;
  bio: string;
  uiLanguage: UiLanguage;
  topics: TopicId[];
  role?: "moderator";
}

/** Each key is also the local part of the member's email address. */
export const MEMBERS = {
  dana: {
    displayName: "Dana Amir",
    bio: "Landscape architect. I read on the train and write things down so that they stay.",
    uiLanguage: "en",
    topics: ["science", "psychology", "health", "nature", "history", "food"],
  },
  maya: {
    displayName: "Maya Levin",
    bio: "Physics teacher and slow hiker. I write about things you can check by looking up.",
    uiLanguage: "en",
    topics: ["science", "nature", "arts"],
  },
  omer: {
    displayName: "Omer Katz",
    bio: "Night-shift nurse, weekend baker, full-time skeptic.",
    uiLanguage: "en",
    topics: ["health", "psychology", "food"],
  },
  sara: {
    displayName: "Sara Cohen",
    bio: "Translator. Collector of words that have no twin in another language.",
    uiLanguage: "en",
    topics: ["language", "history", "philosophy"],
  },
  theo: {
    displayName: "Theo Okafor",
    bio: "I draw bus routes for a living and birds for fun.",
    uiLanguage: "en",
    topics: ["society", "economics", "technology", "arts"],
  },
  rex: {
    displayName: "Rex Palmer",
    bio: "Entrepreneur. Always closing.",
    uiLanguage: "en",
    topics: ["economics", "health"],
  },
  noa: {
    displayName: "נועה ברק",
    bio: "מדריכת טיולים בנגב. כותבת על מה שרואים כשהולכים לאט.",
    uiLanguage: "he",
    topics: ["nature", "science", "history", "psychology", "health", "language"],
  },
  yonatan: {
    displayName: "יונתן שגב",
    bio: "מהנדס ביום, צופה בכוכבים בלילה.",
    uiLanguage: "he",
    topics: ["science", "technology", "philosophy"],
  },
  tamar: {
    displayName: "תמר אלון",
    bio: "ספרנית. תמיד באמצע של שלושה ספרים.",
    uiLanguage: "he",
    topics: ["language", "arts", "history"],
  },
  moderator: {
    displayName: "Ruth Adler",
    bio: "Keeping the discussions worth reading.",
    uiLanguage: "en",
    topics: ["society", "philosophy"],
    role: "moderator",
  },
} satisfies Record<string, SampleMember>;

export type MemberKey = keyof typeof MEMBERS;

export const WRITER_FOLLOWS: { writer: MemberKey; followers: MemberKey[] }[] = [
  { writer: "maya", followers: ["dana", "omer", "sara", "theo", "noa", "yonatan"] },
  { writer: "noa", followers: ["dana", "maya", "yonatan", "tamar"] },
  { writer: "dana", followers: ["maya", "omer", "noa"] },
  { writer: "omer", followers: ["dana", "sara"] },
  { writer: "yonatan", followers: ["noa", "tamar"] },
];

export function getMemberEmail(key: MemberKey): string {
  return `${key}@example.com`;
}
