import type { ReactElement } from "react";
import { View } from "react-native";

import { AppIcon, AppPressable, AppText } from "@/components/primitives";
import { TopicTile } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { createStyles, spacing } from "@/theme";

import type { OwnArticle } from "./ownArticles";

interface OwnArticleSummaryProps {
  item: OwnArticle;
  onPress: () => void;
}

const TILE_SIZE = 56;

export function OwnArticleSummary({ item, onPress }: OwnArticleSummaryProps): ReactElement {
  const { t, language: uiLanguage } = useTranslation();
  const { formatDay } = useDateFormatter();
  const styles = useStyles();
  const details = [
    item.topicId && t(`topics.${item.topicId}`),
    item.status === "draft"
      ? t("composer.words.count", { count: item.wordCount })
      : t("myArticles.insightCount", { count: item.insightCount }),
    formatDay(item.date),
  ];

  return (
    <AppPressable feedback="fade" onPress={onPress} style={styles.summary}>
      <View style={styles.text}>
        <AppText
          variant="subheading"
          color={item.title ? "onSurface" : "onSurfaceVariant"}
          language={item.title ? item.language : uiLanguage}
          numberOfLines={4}
        >
          {item.title || t("composer.untitled")}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      {item.topicId ? (
        <TopicTile topicId={item.topicId} size={TILE_SIZE} />
      ) : (
        <View style={styles.blankTile}>
          <AppIcon name="text-box-outline" size={24} color="onSurfaceVariant" />
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexDirection: "row", gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  blankTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TILE_SIZE / 4,
    backgroundColor: colors.surfaceVariant,
  },
}));
