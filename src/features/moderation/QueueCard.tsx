import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api";
import { AppButton, AppPressable } from "@/components/primitives";
import { Card } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { spacing } from "@/theme";

import { AppealText } from "./AppealText";
import { listQueueActions } from "./decisionActions";
import { DecisionButtons } from "./DecisionButtons";
import { ItemSummary } from "./ItemSummary";

interface QueueCardProps {
  entry: Schemas["QueueEntry"];
}

export function QueueCard({ entry }: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { targetType, targetId, kind, appeal } = entry;
  const openItem = (): void => navigation.navigate("ModerationItem", { targetType, targetId });
  // The card shows neither an article's whole text nor the reporters' notes and snapshots.
  const needsFullView = targetType === "article" || entry.reportCount > 0;

  return (
    <Card style={styles.card}>
      <AppPressable
        feedback="fade"
        accessibilityHint={t("moderation.openHint")}
        onPress={openItem}
        style={styles.content}
      >
        <ItemSummary item={entry} queuedAt={entry.queuedAt} />
        {kind === "appeals" && appeal && <AppealText text={appeal.text} />}
      </AppPressable>
      {needsFullView ? (
        <AppButton variant="tonal" compact label={t("moderation.review")} onPress={openItem} />
      ) : (
        <DecisionButtons compact item={entry} actions={listQueueActions(entry)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  content: { gap: spacing.md },
});
