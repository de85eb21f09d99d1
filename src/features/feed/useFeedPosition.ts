import { useMemo, useState } from "react";

import { useReadEventStore, type ReadHistory } from "@/features/article/readEvents";

import { mergeCards, orderByHistory } from "./cardOrder";
import type { Card, FeedKind } from "./queries";

interface FeedPosition {
  cards: Card[];
  /** Equals `cards.length` on the page that follows the last card. */
  currentIndex: number;
  setCurrentIndex: (index: number) => void;
}

/**
 * Orders a feed's cards and tracks the current one. Every card up to the one after the furthest
 * position is pinned, so a refetch changes only cards that have not been on screen.
 */
export function useFeedPosition(kind: FeedKind, fetchedCards: Card[]): FeedPosition {
  const [currentIndex, setCurrentIndex] = useState(0);
  const [pinnedCards, setPinnedCards] = useState<Card[]>([]);
  // A snapshot, because reading an article must not reorder the feed behind it.
  const [history] = useState<ReadHistory>(() => useReadEventStore.getState().history);

  const cards = useMemo(
    () =>
      mergeCards(
        pinnedCards,
        kind === "forYou" ? orderByHistory(fetchedCards, history) : fetchedCards,
      ),
    [kind, pinnedCards, fetchedCards, history],
  );
  const pinnedCount = Math.min(currentIndex + 2, cards.length);
  if (pinnedCount > pinnedCards.length) setPinnedCards(cards.slice(0, pinnedCount));

  return { cards, currentIndex, setCurrentIndex };
}
