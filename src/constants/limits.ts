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
