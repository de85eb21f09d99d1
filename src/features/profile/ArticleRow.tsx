import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppPressable, AppText } from "@/components/primitives";
import { TopicTile } from "@/components/shared";
import { getReadingMinutes } from "@/features/article/readingTime";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { spacing } from "@/theme";

interface ArticleRowProps {
  card: Schemas["Card"];
}

export function ArticleRow({ card }: ArticleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const details = [
    t(`topics.${card.topicId}`),
    t("common.readingTime", { count: getReadingMinutes(card.wordCount) }),
    ...(card.isTranslated ? [t("article.translated")] : []),
  ];

  return (
    <AppPressable
      feedback="fade"
      onPress={() => navigation.navigate("Article", { articleId: card.id })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="subheading" language={card.language} align="start">
          {card.title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {details.join(" · ")}
        </AppText>
      </View>
      <TopicTile topicId={card.topicId} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
