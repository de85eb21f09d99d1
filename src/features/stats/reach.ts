import type { Translate } from "@/i18n";

import type { ArticleStats } from "./queries";

export function toPercent(rate: number): number {
  return Math.round(rate * 100);
}

/** Says in plain words what the article needs to reach its next tier. */
export function describeReach({ nextTier }: ArticleStats, t: Translate): string {
  if (!nextTier) return t("stats.reach.widest");

  const { audienceLimit, openedCount, finishedCount, requiredOpenedCount } = nextTier;
  const requiredPercent = toPercent(nextTier.requiredFinishRate);
  if (openedCount < requiredOpenedCount) {
    const count = requiredOpenedCount - openedCount;
    return t("stats.reach.needsOpens", { count, requiredPercent, audienceLimit });
  }
  // Rounded down, so that a rate just under the required one is not shown as equal to it.
  const percent = Math.floor((finishedCount * 100) / openedCount);
  return t("stats.reach.needsFinishes", { percent, requiredPercent, audienceLimit });
}
