import { memo, useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, type View } from "react-native";

import { useReadEventStore } from "@/features/article/readEvents";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { FeedCard } from "./FeedCard";
import type { Card } from "./queries";

interface CardPageProps {
  card: Card;
  index: number;
  /** True once a paging action of a screen reader has selected this card. */
  hasAccessibilityFocus: boolean;
  onPageAction: (index: number) => void;
}

/** A card in the pager: it opens its article, and offers paging actions to a screen reader. */
export const CardPage = memo(function CardPage({
  card,
  index,
  hasAccessibilityFocus,
  onPageAction,
}: CardPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFinished = useReadEventStore((state) => state.history.finished.includes(card.id));
  const cardRef = useRef<View>(null);

  useEffect(() => {
    if (hasAccessibilityFocus && cardRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(cardRef.current, "focus");
    }
  }, [hasAccessibilityFocus]);

  return (
    <FeedCard
      ref={cardRef}
      card={card}
      isFinished={isFinished}
      onPress={() => navigation.navigate("Article", { articleId: card.id })}
      accessibilityActions={[
        { name: "next", label: t("feed.nextCard") },
        ...(index > 0 ? [{ name: "previous", label: t("feed.previousCard") }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onPageAction(nativeEvent.actionName === "next" ? index + 1 : index - 1)
      }
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});
