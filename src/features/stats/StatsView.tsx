import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import {
  Card,
  OfflineBanner,
  PagingFooter,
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
}

export function StatsView({ article, stats }: StatsViewProps): ReactElement {
  const { t } = useTranslation();
  const insightsQuery = useReaderInsightsQuery(article.id);
  const skeleton = (
    <Skeleton style={styles.placeholder}>
      <SkeletonBlock height={120} />
    </Skeleton>
  );

  return (
    <FlatList
      data={insightsQuery.data}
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
      ListFooterComponent={<PagingFooter query={insightsQuery} />}
      onEndReached={() => {
        if (insightsQuery.hasNextPage) void insightsQuery.fetchNextPage({ cancelRefetch: false });
      }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  header: { gap: spacing.xl },
  placeholder: { gap: spacing.xs, marginTop: spacing.md },
});
