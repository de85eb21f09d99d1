import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import {
  Card,
  OfflineBanner,
  PagedList,
  QueryState,
  SectionLabel,
  Skeleton,
  SkeletonBlock,
} from "@/components/shared";
import type { Article } from "@/features/article/queries";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { useReaderInsightsQuery, type ArticleStats } from "./queries";
import { ReaderInsightCard } from "./ReaderInsightCard";
import { StatsSummary } from "./StatsSummary";

interface StatsViewProps {
  article: Article;
  stats: ArticleStats;
  onRefresh: () => void;
}

export function StatsView({ article, stats, onRefresh }: StatsViewProps): ReactElement {
  const { t } = useTranslation();
  const insightsQuery = useReaderInsightsQuery(article.id);
  const skeleton = (
    <Skeleton style={styles.placeholder}>
      <SkeletonBlock height={120} />
    </Skeleton>
  );

  return (
    <PagedList
      testID="stats-list"
      query={insightsQuery}
      onRefresh={onRefresh}
      keyExtractor={(insight) => insight.id}
      renderItem={({ item }) => <ReaderInsightCard insight={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <StatsSummary article={article} stats={stats} />
          <SectionLabel>{t("stats.insights")}</SectionLabel>
        </View>
      }
      ListEmptyComponent={
        <QueryState query={insightsQuery} skeleton={skeleton}>
          {() => (
            <Card style={styles.placeholder}>
              <AppText variant="subheading">{t("stats.noInsightsTitle")}</AppText>
              <AppText variant="secondary" color="onSurfaceVariant">
                {t("stats.noInsightsMessage")}
              </AppText>
            </Card>
          )}
        </QueryState>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  header: { gap: spacing.xl },
  placeholder: { gap: spacing.xs, marginTop: spacing.md },
});
