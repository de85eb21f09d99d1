import { useRef } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

interface ReadingProgress {
  /** From 0 at the top to 1 when the article's end is on screen. */
  progress: SharedValue<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onContentLayout: (event: LayoutChangeEvent) => void;
}

// The takeaway ends the content. Its text is on screen once at most this height remains below.
const TAKEAWAY_VISIBILITY_MARGIN = 48;

/** Calls `onTakeawayVisible` after each scroll or layout that leaves the takeaway on screen. */
export function useReadingProgress(onTakeawayVisible: () => void): ReadingProgress {
  const progress = useSharedValue(0);
  const metrics = useRef({ scrollOffset: 0, viewportHeight: 0, contentBottom: 0 });

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    const { scrollOffset, viewportHeight, contentBottom } = Object.assign(metrics.current, changes);
    if (viewportHeight === 0 || contentBottom === 0) return;

    const scrollRange = contentBottom - viewportHeight;
    progress.set(scrollRange > 0 ? Math.min(1, Math.max(0, scrollOffset / scrollRange)) : 1);
    if (scrollRange - scrollOffset <= TAKEAWAY_VISIBILITY_MARGIN) onTakeawayVisible();
  }

  return {
    progress,
    onScroll: ({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.y }),
    onViewportLayout: ({ nativeEvent }) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentLayout: ({ nativeEvent: { layout } }) =>
      updateMetrics({ contentBottom: layout.y + layout.height }),
  };
}
