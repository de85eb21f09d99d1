import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/primitives";
import {
  Divider,
  EmptyState,
  OfflineBanner,
  PagedList,
  QueryState,
  Screen,
  ScreenHeader,
} from "@/components/shared";
import { AvatarRowsSkeleton } from "@/features/safety/AvatarRowsSkeleton";
import { BlockedUserRow } from "@/features/safety/BlockedUserRow";
import { useBlocksQuery } from "@/features/safety/blocks";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocksQuery();

  return (
    <Screen header={<ScreenHeader title={t("safety.blocked.title")} />}>
      <QueryState query={query} skeleton={<AvatarRowsSkeleton />}>
        {({ pages }) => (
          <PagedList
            query={query}
            keyExtractor={({ user }) => user.id}
            renderItem={({ item }) => <BlockedUserRow block={item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <>
                <OfflineBanner />
                {pages[0]?.items.length ? (
                  <AppText variant="secondary" color="onSurfaceVariant" style={styles.introduction}>
                    {t("safety.blocked.introduction")}
                  </AppText>
                ) : null}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon="account-cancel-outline"
                title={t("safety.blocked.emptyTitle")}
                message={t("safety.blocked.emptyMessage")}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.sm },
});
