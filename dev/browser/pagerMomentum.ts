import { NEXT_CARD_EDGE } from "@/features/feed/feedLayout";

/**
 * Stand-in for `disableIntervalMomentum`: one touch moves the feed by at most one card. Chromium
 * lets the first frames of a fast fling pass a `scroll-snap-stop`.
 */
export function limitPagerMomentum({ target }: TouchEvent): void {
  const pager = target instanceof Element && target.closest('[data-testid="card-pager"]');
  if (!pager) return;

  const pageHeight = pager.clientHeight - NEXT_CARD_EDGE;
  const startOffset = Math.round(pager.scrollTop / pageHeight) * pageHeight;
  const gesture = new AbortController();
  const { signal } = gesture;

  pager.addEventListener(
    "scroll",
    () => {
      const distance = pager.scrollTop - startOffset;
      if (Math.abs(distance) <= pageHeight) return;
      pager.scrollTop = startOffset + Math.sign(distance) * pageHeight;
    },
    { signal },
  );
  for (const type of ["pointerdown", "wheel", "keydown"]) {
    addEventListener(type, () => gesture.abort(), { signal, capture: true });
  }
}
