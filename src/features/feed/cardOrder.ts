import type { ReadHistory } from "@/features/article/readEvents";

import type { Card } from "./queries";

/** Applies For You's order to cards that may be cached: no finished articles, unseen ones first. */
export function orderByHistory(cards: Card[], history: ReadHistory): Card[] {
  const unfinishedCards = cards.filter(({ id }) => !history.finished.includes(id));
  return [
    ...unfinishedCards.filter(({ id }) => !history.seen.includes(id)),
    ...unfinishedCards.filter(({ id }) => history.seen.includes(id)),
  ];
}

/** Keeps `pinnedCards` first and in order, with their newest text, and appends the other cards. */
export function mergeCards(pinnedCards: Card[], fetchedCards: Card[]): Card[] {
  // A Map keeps the position of a key's first insertion and the value of its last.
  return [...new Map([...pinnedCards, ...fetchedCards].map((card) => [card.id, card])).values()];
}
