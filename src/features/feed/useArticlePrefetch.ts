import { Image } from "expo-image";
import { useEffect } from "react";

import { queryClient } from "@/api";
import type { UiLanguage } from "@/constants";
import { getArticleQueryOptions } from "@/features/article/queries";
import { useTranslation } from "@/i18n";
import { getServices } from "@/platform";

import { OFFLINE_CARD_COUNT, type Card } from "./queries";

// Photos are large, so they are fetched only for the nearest cards.
const PHOTO_PREFETCH_CARD_COUNT = 3;

/** Requests one article at a time, so that the first of `cards` never waits for the others. */
async function prefetchArticles(
  cards: Card[],
  language: UiLanguage,
  signal: AbortSignal,
): Promise<void> {
  for (const [index, { id }] of cards.entries()) {
    if (signal.aborted) return;
    // A failure is reported by the article screen, which repeats the request when it opens.
    const article = await queryClient
      .ensureQueryData(getArticleQueryOptions(id, language))
      .catch(() => undefined);
    if (!article || index >= PHOTO_PREFETCH_CARD_COUNT) continue;
    for (const { photo } of article.sections) {
      if (photo) void Image.prefetch(getServices().getPhotoUrl(photo.id), "disk");
    }
  }
}

/** Caches the articles from the current card on, so that they open at once and offline. */
export function useArticlePrefetch(cards: Card[], currentIndex: number): void {
  const { language } = useTranslation();

  useEffect(() => {
    const controller = new AbortController();
    const upcomingCards = cards.slice(currentIndex, currentIndex + OFFLINE_CARD_COUNT);
    void prefetchArticles(upcomingCards, language, controller.signal);
    return () => controller.abort();
  }, [cards, currentIndex, language]);
}
