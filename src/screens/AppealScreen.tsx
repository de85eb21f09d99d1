import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { hasErrorCode } from "@/api";
import { QueryState, Screen, ScreenHeader, ScrollableEmptyState } from "@/components/shared";
import { AppealForm } from "@/features/safety/AppealForm";
import { AppealStatusCard } from "@/features/safety/AppealStatusCard";
import { DetailsSkeleton } from "@/features/safety/DetailsSkeleton";
import { useRemovalQuery } from "@/features/safety/removals";
import { RemovalSummary } from "@/features/safety/RemovalSummary";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/theme";

export function AppealScreen({ route: { params: target } }: ScreenProps<"Appeal">): ReactElement {
  const { t } = useTranslation();
  const query = useRemovalQuery(target);

  if (hasErrorCode(query.error, "not_found")) {
    return (
      <Screen header={<ScreenHeader />}>
        <ScrollableEmptyState
          icon="delete-outline"
          tone="neutral"
          title={t("safety.removal.goneTitle")}
          message={t("safety.removal.goneMessage")}
        />
      </Screen>
    );
  }
  if (query.data?.appeal === null) return <AppealForm target={target} removal={query.data} />;

  return (
    <Screen header={<ScreenHeader />}>
      <QueryState query={query} skeleton={<DetailsSkeleton />}>
        {(removal) => (
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <RemovalSummary targetType={target.targetType} removal={removal} />
            {removal.appeal && (
              <AppealStatusCard appeal={removal.appeal} isRemoved={removal.isRemoved} />
            )}
          </ScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.sm },
});
