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
