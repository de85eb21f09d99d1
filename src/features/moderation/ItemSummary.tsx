import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { useDateFormatter, useTranslation } from "@/i18n";
import { spacing } from "@/theme";
import { normalizeLine } from "@/utils/text";

import { HighlightedText } from "./HighlightedText";
import { ItemBadges } from "./ItemBadges";
import type { ModerationItem } from "./queries";
import { Quote } from "./Quote";

interface ItemSummaryProps {
  item: ModerationItem;
  queuedAt?: string;
}

const ARTICLE_PREVIEW_LINE_COUNT = 3;

export function ItemSummary({ item, queuedAt }: ItemSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const { targetType, status, title, text, matchedText, parentText, articleTitle } = item;
  // A deleted article has no full view, so its snapshot is never shortened.
  const isPreview = targetType === "article" && status !== "deleted";
  const isMatchHidden = matchedText !== null && (isPreview || !text.includes(matchedText));

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText variant="secondaryStrong">{t(`moderation.types.${targetType}`)}</AppText>
          <ItemBadges item={item} />
        </View>
        {queuedAt && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {formatRelativeTime(queuedAt)}
          </AppText>
        )}
      </View>
      {title ? <AppText variant="subheading">{title}</AppText> : null}
      {text ? (
        <HighlightedText
          text={isPreview ? normalizeLine(text) : text}
          matchedText={matchedText}
          numberOfLines={isPreview ? ARTICLE_PREVIEW_LINE_COUNT : undefined}
        />
      ) : null}
      {isMatchHidden && <Quote>{t("moderation.matched", { text: matchedText })}</Quote>}
      {parentText && <Quote>{t("moderation.under", { text: parentText })}</Quote>}
      {!parentText && articleTitle && <Quote>{t("moderation.on", { title: articleTitle })}</Quote>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
});
