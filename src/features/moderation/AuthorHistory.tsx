import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api";
import { AppText } from "@/components/primitives";
import { Avatar, ListGroup, ListRow } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { spacing } from "@/theme";

import type { ModerationItem } from "./queries";

interface AuthorHistoryProps {
  item: ModerationItem;
  decisions: Schemas["Decision"][];
}

export function AuthorHistory({
  item: { author, targetType },
  decisions,
}: AuthorHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const navigation = useAppNavigation();
  const name = author.displayName || t("safety.unnamedMember");
  const canOpenAuthor = targetType !== "user";
  const openAuthor = (): void =>
    navigation.push("ModerationItem", { targetType: "user", targetId: author.id });

  function describeDecision({ targetType: type, outcome, ruleId }: Schemas["Decision"]): string {
    const parts = [
      t(`moderation.types.${type}`),
      t(`moderation.outcomes.${outcome}`),
      ruleId && t(`rules.${ruleId}.name`),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (
    <ListGroup label={t("moderation.history")}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t("moderation.decisionCount", { count: decisions.length })}
        hasChevron={canOpenAuthor}
        onPress={canOpenAuthor ? openAuthor : undefined}
      />
      {decisions.map((decision) => (
        <View key={decision.id} style={styles.decision}>
          <View style={styles.header}>
            <AppText variant="secondaryStrong" style={styles.description}>
              {describeDecision(decision)}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {formatDay(decision.createdAt)}
            </AppText>
          </View>
          <AppText variant="secondary" color="onSurfaceVariant" align="content" numberOfLines={2}>
            {decision.excerpt}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  decision: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  description: { flex: 1 },
});
