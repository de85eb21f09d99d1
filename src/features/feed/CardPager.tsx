import { useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from "react";
import {
  PixelRatio,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { FlatList } from "react-native-gesture-handler";

import { CardPage } from "./CardPage";
import { CARD_GAP, CARD_MARGIN, NEXT_CARD_EDGE } from "./feedLayout";
import { FeedRefreshControl } from "./FeedRefreshControl";
import type { Card } from "./queries";

interface CardPagerProps {
  cards: Card[];
  /** The page that follows the last card. */
  lastPage: ReactNode;
  /** The pager's height. It must not change while the pager is mounted. */
  height: number;
  currentIndex: number;
  onIndexChange: (index: number) => void;
  isRefreshing: boolean;
  onRefresh: () => void;
}

// Android truncates the snap interval to whole pixels, and a lost pixel would add up with each card.
const SNAP_INTERVAL_EPSILON = 0.001;

/** A native scroll view that moves one card for each swipe. */
export function CardPager({
  cards,
  lastPage,
  height,
  currentIndex,
  onIndexChange,
  isRefreshing,
  onRefresh,
}: CardPagerProps): ReactElement {
  const listRef = useRef<FlatList<Card | null>>(null);
  const [initialIndex] = useState(currentIndex);
  const [focusedIndex, setFocusedIndex] = useState<number>();
  const pageHeight = PixelRatio.roundToNearestPixel(height - NEXT_CARD_EDGE);
  useScrollToTop(listRef);

  const handlePageAction = useCallback((index: number) => {
    listRef.current?.scrollToIndex({ index, animated: false });
    setFocusedIndex(index);
  }, []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.y / pageHeight);
    onIndexChange(Math.min(cards.length, Math.max(0, index)));
  }

  return (
    <FlatList
      ref={listRef}
      testID="card-pager"
      data={[...cards, null]}
      // Keyed by index, the last page is replaced by new cards instead of moving after them.
      keyExtractor={(card, index) => card?.id ?? String(index)}
      renderItem={({ item: card, index }) => (
        <View style={[styles.page, { height: pageHeight }]}>
          {card ? (
            <CardPage
              card={card}
              index={index}
              hasAccessibilityFocus={index === focusedIndex}
              onPageAction={handlePageAction}
            />
          ) : (
            lastPage
          )}
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: pageHeight, offset: pageHeight * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={5}
      pagingEnabled
      snapToInterval={pageHeight + SNAP_INTERVAL_EPSILON}
      disableIntervalMomentum
      decelerationRate="fast"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      refreshControl={<FeedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: NEXT_CARD_EDGE },
  page: { paddingHorizontal: CARD_MARGIN, paddingBottom: CARD_GAP },
});
