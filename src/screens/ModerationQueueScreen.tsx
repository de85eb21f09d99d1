import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  EmptyState,
  OfflineBanner,
  PagedList,
  PillTabs,
  QueryState,
  Screen,
  ScreenHeader,
} from "@/components/shared";
import { useQueueQuery, type QueueKind } from "@/features/moderation/queries";
import { QueueCard } from "@/features/moderation/QueueCard";
import { QueueSkeleton } from "@/features/moderation/QueueSkeleton";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

const QUEUE_KINDS: QueueKind[] = ["flagged", "reports", "appeals"];

export function ModerationQueueScreen(): ReactElement {
  const { t, formatNumber } = useTranslation();
  const [kind, setKind] = useState<QueueKind>("flagged");
  const query = useQueueQuery(kind);
  const counts = query.data?.pages[0]?.counts;
  const tabs = QUEUE_KINDS.map((value) => {
    const name = t(`moderation.queues.${value}.name`);
    return { value, label: counts?.[value] ? `${name} ${formatNumber(counts[value])}` : name };
  });

  return (
    <Screen header={<ScreenHeader title={t("moderation.title")} />}>
      <View style={styles.controls}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          <PillTabs tabs={tabs} value={kind} onChange={setKind} />
        </ScrollView>
        {query.data && <OfflineBanner style={styles.banner} />}
      </View>
      <QueryState
        query={query.isPlaceholderData ? { ...query, data: undefined } : query}
        skeleton={<QueueSkeleton />}
      >
        {() => (
          <PagedList
            key={kind}
            query={query}
            keyExtractor={({ targetType, targetId }) => `${targetType}:${targetId}`}
            renderItem={({ item }) => <QueueCard entry={item} />}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="check-all"
                title={t("moderation.emptyTitle")}
                message={t(`moderation.queues.${kind}.empty`)}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.md },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  banner: { marginHorizontal: spacing.gutter },
  list: { gap: spacing.md },
});
