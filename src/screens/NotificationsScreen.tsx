import type { ReactElement } from "react";

import {
  Divider,
  EmptyState,
  OfflineBanner,
  PagedList,
  QueryState,
  Screen,
  ScreenHeader,
} from "@/components/shared";
import { NotificationRow } from "@/features/notifications/NotificationRow";
import {
  useMarkAsRead,
  useNotificationsQuery,
  useRefetchAfterDecision,
} from "@/features/notifications/queries";
import { AvatarRowsSkeleton } from "@/features/safety/AvatarRowsSkeleton";
import { useTranslation } from "@/i18n";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const newestItems = query.data?.pages[0]?.items ?? [];
  useMarkAsRead(newestItems[0]);
  useRefetchAfterDecision(newestItems);

  return (
    <Screen header={<ScreenHeader title={t("notifications.title")} />}>
      <QueryState query={query} skeleton={<AvatarRowsSkeleton />}>
        {() => (
          <PagedList
            query={query}
            keyExtractor={({ kind, id }) => `${kind}:${id}`}
            renderItem={({ item }) => <NotificationRow notification={item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={<OfflineBanner />}
            ListEmptyComponent={
              <EmptyState
                icon="bell-outline"
                title={t("notifications.emptyTitle")}
                message={t("notifications.emptyMessage")}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
