import { useEffect, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { recordReadEvent } from "@/features/article/readEvents";
import { useTranslation } from "@/i18n";
import { createStyles, radii, sizes, spacing } from "@/theme";

import { CardPager } from "./CardPager";
import { FeedEnd } from "./FeedEnd";
import { CARD_MARGIN } from "./feedLayout";
import { FeedRefreshControl } from "./FeedRefreshControl";
import type { Card, FeedKind, FeedQuery } from "./queries";
import { useArticlePrefetch } from "./useArticlePrefetch";
import { useFeedPosition } from "./useFeedPosition";

interface FeedCardsProps {
  kind: FeedKind;
  query: FeedQuery;
  fetchedCards: Card[];
  height: number;
  /** False while the other feed is on display. The position is kept, and nothing is rendered. */
  isSelected: boolean;
  /** True when this feed is selected and no other screen covers it. */
  isOnScreen: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
  onBrowseForYou: () => void;
}

// The next page is requested when this many cards remain.
const NEXT_PAGE_THRESHOLD = 5;

export function FeedCards({
  fetchedCards,
  height,
  isSelected,
  isOnScreen,
  ...props
}: FeedCardsProps): ReactElement | null {
  const { kind, query, isRefreshing, onRefresh } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { cards, currentIndex, setCurrentIndex } = useFeedPosition(kind, fetchedCards);
  useArticlePrefetch(cards, currentIndex);

  const seenCardId = isOnScreen ? cards[currentIndex]?.id : undefined;
  useEffect(() => {
    if (seenCardId) recordReadEvent(seenCardId, "seen");
  }, [seenCardId]);

  const { hasNextPage, fetchNextPage, fetchStatus, isError, dataUpdatedAt } = query;
  const isNearEnd = cards.length - currentIndex <= NEXT_PAGE_THRESHOLD;
  const needsNextPage =
    isOnScreen && isNearEnd && hasNextPage && fetchStatus === "idle" && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
    // dataUpdatedAt repeats the request when a page has added too few cards.
  }, [needsNextPage, fetchNextPage, dataUpdatedAt]);

  if (!isSelected) return null;
  if (cards.length === 0) {
    return (
      <ScrollView
        refreshControl={<FeedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        contentContainerStyle={[styles.scrollContent, styles.emptyContent]}
      >
        <FeedEnd {...props} isEmpty />
      </ScrollView>
    );
  }

  // Following is newest first, and a refetch does not move a newer article before pinned cards.
  const newestCard = kind === "following" ? fetchedCards[0] : undefined;
  const hasNewerArticle = newestCard && cards[0] && newestCard.publishedAt > cards[0].publishedAt;
  return (
    <>
      <CardPager
        key={height}
        cards={cards}
        height={height}
        currentIndex={currentIndex}
        onIndexChange={setCurrentIndex}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        lastPage={
          <ScrollView
            scrollsToTop={false}
            nestedScrollEnabled
            bounces={false}
            style={styles.lastPage}
            contentContainerStyle={styles.scrollContent}
          >
            <FeedEnd {...props} isEmpty={false} />
          </ScrollView>
        }
      />
      {hasNewerArticle && (
        <View style={styles.newArticles}>
          <AppButton
            variant="tonal"
            compact
            icon="arrow-up"
            label={t("feed.newArticles")}
            loading={isRefreshing}
            onPress={onRefresh}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  emptyContent: { paddingHorizontal: CARD_MARGIN },
  lastPage: {
    borderRadius: radii.large,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  newArticles: { position: "absolute", top: spacing.lg, end: spacing.xxl },
}));
