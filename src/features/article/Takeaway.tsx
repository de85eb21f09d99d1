import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { Ring } from "@/components/shared";
import type { TopicId } from "@/constants";
import { useTranslation } from "@/i18n";
import { radii, spacing, useTopicTheme } from "@/theme";

interface TakeawayProps {
  topicId: TopicId;
  language: string;
  text: string;
}

export function Takeaway({ topicId, language, text }: TakeawayProps): ReactElement {
  const { t } = useTranslation();
  const { accent, tint } = useTopicTheme(topicId);

  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <View style={styles.labelRow}>
        <Ring size={14} color={accent} />
        <AppText variant="label" role="heading" style={{ color: accent }}>
          {t("article.takeaway")}
        </AppText>
      </View>
      <AppText variant="heading" language={language}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.card },
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
