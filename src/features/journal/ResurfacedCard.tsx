import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton, AppText } from "@/components/primitives";
import { Ring } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { radii, spacing, useAppTheme, useTopicTheme } from "@/theme";

import { ArticlePressable } from "./ArticlePressable";
import type { JournalEntry } from "./journalRows";

interface ResurfacedCardProps {
  entry: JournalEntry;
  onDismiss: () => void;
}

const RING_SIZE = 176;

export function ResurfacedCard({ entry, onDismiss }: ResurfacedCardProps): ReactElement {
  const { text, topicId, localDate, article } = entry;
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const { colors } = useAppTheme();
  const { fill } = useTopicTheme(topicId);

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Ring size={RING_SIZE} thickness={44} color={colors.topicRing} style={styles.ring} />
      <ArticlePressable entry={entry} style={styles.content}>
        <View style={styles.label}>
          <AppText variant="label" color="onTopic">
            {t("journal.resurfaced", { month: formatMonth(localDate) })}
          </AppText>
        </View>
        <AppText variant="lead" color="onTopic">
          {text}
        </AppText>
        <AppText variant="secondary" color="onTopicVariant" language={article?.language}>
          {article?.title ?? t("journal.articleUnavailable")}
        </AppText>
      </ArticlePressable>
      <AppIconButton
        icon="close"
        iconSize={20}
        color="onTopic"
        label={t("journal.dismissResurfaced")}
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  // The ring is centered on the dismiss button, whose center is 28 points from the corner.
  ring: { position: "absolute", top: 28 - RING_SIZE / 2, end: 28 - RING_SIZE / 2 },
  dismissButton: { position: "absolute", top: 6, end: 6 },
  content: { gap: spacing.sm, padding: spacing.gutter },
  label: { paddingEnd: spacing.xxl, paddingBottom: spacing.xs },
});
