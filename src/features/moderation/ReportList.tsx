import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppText } from "@/components/primitives";
import { ListGroup } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import type { ModerationItem } from "./queries";
import { Quote } from "./Quote";

interface ReportListProps {
  item: ModerationItem;
  reports: Schemas["Report"][];
}

export function ReportList({ item, reports }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();

  return (
    <ListGroup label={t("moderation.reportCount", { count: item.reportCount })}>
      {reports.map(({ id, ruleId, note, snapshot, createdAt }) => (
        <View key={id} style={styles.report}>
          <View style={styles.header}>
            <AppText variant="bodyStrong" style={styles.rule}>
              {t(`rules.${ruleId}.name`)}
            </AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {formatRelativeTime(createdAt)}
            </AppText>
          </View>
          {note ? <AppText align="content">{note}</AppText> : null}
          {(snapshot.title !== item.title || snapshot.text !== item.text) && (
            <Quote>
              {t("moderation.snapshot", {
                text: [snapshot.title, snapshot.text].filter(Boolean).join(" · "),
              })}
            </Quote>
          )}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.xs, padding: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rule: { flex: 1 },
});
