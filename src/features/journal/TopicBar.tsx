import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { TopicDot } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { getTopicTheme, radii, spacing, useAppTheme } from "@/theme";

import type { JournalMonth } from "./journalRows";

interface TopicBarProps {
  topics: JournalMonth["topics"];
}

const BAR_HEIGHT = 12;

export function TopicBar({ topics }: TopicBarProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const { colorScheme } = useAppTheme();
  const description = topics
    .map(({ topicId, count }) => `${t(`topics.${topicId}`)}: ${formatNumber(count)}`)
    .join(", ");

  return (
    <View accessible role="img" aria-label={description} style={styles.container}>
      <View style={styles.bar}>
        {topics.map(({ topicId, count }) => (
          <View
            key={topicId}
            style={[
              styles.segment,
              { flex: count, backgroundColor: getTopicTheme(topicId, colorScheme).accent },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {topics.map(({ topicId, count }) => (
          <View key={topicId} style={styles.legendItem}>
            <TopicDot topicId={topicId} />
            <AppText variant="secondary">{t(`topics.${topicId}`)}</AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {formatNumber(count)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  bar: { flexDirection: "row", gap: 3 },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
});
