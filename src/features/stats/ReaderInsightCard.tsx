import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppPressable, AppText } from "@/components/primitives";
import { Avatar, Card, OverflowMenu } from "@/components/shared";
import { useSafetyMenuItems } from "@/features/safety";
import { useDateFormatter, useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { sizes, spacing } from "@/theme";

interface ReaderInsightCardProps {
  insight: Schemas["ReaderInsight"];
}

export function ReaderInsightCard({ insight }: ReaderInsightCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const navigation = useAppNavigation();
  const { id, author } = insight;
  const menuItems = useSafetyMenuItems({ targetType: "insight", targetId: id, author });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppPressable
          feedback="fade"
          onPress={() => navigation.navigate("Profile", { userId: author.id })}
          style={styles.author}
        >
          <Avatar name={author.displayName} size={28} />
          <AppText variant="secondaryStrong" style={styles.name}>
            {author.displayName}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {formatRelativeTime(insight.createdAt)}
          </AppText>
        </AppPressable>
        {menuItems.length > 0 && (
          <OverflowMenu
            compact
            items={menuItems}
            label={t("stats.insightOptions", { name: author.displayName })}
          />
        )}
      </View>
      <AppText variant="insight">{insight.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, marginTop: spacing.md },
  header: { flexDirection: "row", alignItems: "center", marginEnd: -spacing.md },
  author: {
    minHeight: sizes.touchTarget,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
