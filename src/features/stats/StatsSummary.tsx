import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { Card, Notice, TopicChip } from "@/components/shared";
import { ArticleStatusNotice } from "@/features/article/ArticleStatusNotice";
import type { Article } from "@/features/article/queries";
import { useTranslation } from "@/i18n";
import { spacing, useTopicTheme } from "@/theme";

import type { ArticleStats } from "./queries";
import { describeReach, toPercent } from "./reach";
import { StatBar } from "./StatBar";

interface StatsSummaryProps {
  article: Article;
  stats: ArticleStats;
}

const FUNNEL_STEPS = ["seenCount", "openedCount", "finishedCount", "insightCount"] as const;

export function StatsSummary({ article, stats }: StatsSummaryProps): ReactElement {
  const { t, formatNumber } = useTranslation();
  const { accent } = useTopicTheme(article.topicId);
  const largestCount = Math.max(1, ...FUNNEL_STEPS.map((step) => stats[step]));
  const figures = [
    stats.openedCount > 0
      ? { value: `${toPercent(stats.finishRate)}%`, label: t("stats.finishRate") }
      : { value: "–", label: t("stats.noFinishRate") },
    stats.audienceLimit === null
      ? { value: t("stats.everyone"), label: t("stats.unlimitedAudience") }
      : { value: formatNumber(stats.audienceLimit), label: t("stats.audience") },
  ];

  return (
    <View style={styles.summary}>
      <TopicChip topicId={article.topicId} />
      <AppText variant="heading" role="heading" language={article.language}>
        {article.title}
      </AppText>
      <ArticleStatusNotice article={article} isOwnArticle />
      <Card style={styles.funnel}>
        {FUNNEL_STEPS.map((step) => (
          <StatBar
            key={step}
            label={t(`stats.funnel.${step}`)}
            value={formatNumber(stats[step])}
            fraction={stats[step] / largestCount}
            color={accent}
          />
        ))}
      </Card>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <Card key={label} style={styles.figure}>
            <AppText variant="heading" align="start">
              {value}
            </AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {label}
            </AppText>
          </Card>
        ))}
      </View>
      {article.status === "published" && (
        <Notice tone="neutral" icon="access-point" message={describeReach(stats, t)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  funnel: { gap: spacing.md },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  figure: { flexGrow: 1, flexBasis: 130, gap: spacing.xxs },
});
