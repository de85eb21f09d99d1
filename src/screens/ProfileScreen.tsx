import type { ReactElement } from "react";

import { hasErrorCode } from "@/api";
import {
  OverflowMenu,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollableEmptyState,
} from "@/components/shared";
import { ProfileSkeleton } from "@/features/profile/ProfileSkeleton";
import { ProfileView } from "@/features/profile/ProfileView";
import { useProfileArticlesQuery, useProfileQuery } from "@/features/profile/queries";
import { useSafetyMenuItems } from "@/features/safety";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function ProfileScreen({ route, navigation }: ScreenProps<"Profile">): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useProfileQuery(userId);
  const articlesQuery = useProfileArticlesQuery(userId);
  const menuItems = useSafetyMenuItems({
    targetType: "user",
    targetId: userId,
    author: query.data,
  });

  if (hasErrorCode(query.error, "not_found")) {
    return (
      <Screen header={<ScreenHeader />}>
        <ScrollableEmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t("profile.unavailableTitle")}
          message={t("profile.unavailableMessage")}
          action={{
            label: t("article.backToFeed"),
            onPress: () => navigation.popTo("Tabs", { screen: "Feed" }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader actions={menuItems.length > 0 && <OverflowMenu items={menuItems} />} />}
    >
      <QueryState query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <ProfileView profile={profile} articlesQuery={articlesQuery} onRefresh={query.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}
