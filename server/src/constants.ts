export const TOPIC_IDS = [
  "science",
  "technology",
  "history",
  "psychology",
  "health",
  "food",
  "economics",
  "society",
  "nature",
  "language",
  "philosophy",
  "arts",
] as const;
export type TopicId = (typeof TOPIC_IDS)[number];

export const RULE_IDS = [
  "hate",
  "harassment",
  "privateDetails",
  "threats",
  "incitement",
  "sexual",
  "dangerous",
  "advertising",
  "impersonation",
  "offTopic",
] as const;
export type RuleId = (typeof RULE_IDS)[number];

export const UI_LANGUAGES = ["en", "he"] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export interface Range {
  min: number;
  max: number;
}

/** Allowed length of each text field, in graphemes after normalization. */
export const TEXT_LIMITS = {
  insight: { min: 10, max: 200 },
  reply: { min: 1, max: 1000 },
  title: { min: 5, max: 90 },
  teaser: { min: 20, max: 160 },
  takeaway: { min: 1, max: 200 },
  caption: { min: 0, max: 140 },
  displayName: { min: 1, max: 40 },
  bio: { min: 0, max: 200 },
  reportNote: { min: 0, max: 500 },
  appeal: { min: 1, max: 500 },
} as const satisfies Record<string, Range>;

export const ARTICLE_WORD_LIMITS: Range = { min: 100, max: 800 };
