import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { useDateFormatter, useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import type { JournalMonth } from "./journalRows";
import { TopicBar } from "./TopicBar";

interface MonthSummaryProps {
  month: JournalMonth;
}

export function MonthSummary({
  month: { month, ideaCount, topics },
}: MonthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const counts = [
    t("journal.ideaCount", { count: ideaCount }),
    t("journal.topicCount", { count: topics.length }),
  ];

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {formatMonth(month)}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {ideaCount > 0 ? counts.join(" · ") : t("journal.emptyMonth")}
        </AppText>
      </View>
      {ideaCount > 0 && <TopicBar topics={topics} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
