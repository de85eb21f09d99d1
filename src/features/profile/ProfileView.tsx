import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  Divider,
  EmptyState,
  OfflineBanner,
  PagedList,
  QueryState,
  SectionLabel,
} from "@/components/shared";
import { useOpenComposer } from "@/features/feed/useOpenComposer";
import { useTranslation } from "@/i18n";
import { useCurrentUser } from "@/stores/sessionStore";
import { spacing } from "@/theme";

import { ArticleRow } from "./ArticleRow";
import { ArticleRowsSkeleton } from "./ProfileSkeleton";
import { ProfileSummary } from "./ProfileSummary";
import type { Profile, ProfileArticlesQuery } from "./queries";

interface ProfileViewProps {
  profile: Profile;
  articlesQuery: ProfileArticlesQuery;
  onRefresh: () => void;
}

export function ProfileView({ profile, articlesQuery, onRefresh }: ProfileViewProps): ReactElement {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  const isOwnProfile = useCurrentUser()?.id === profile.id;

  return (
    <PagedList
      testID="profile-list"
      query={articlesQuery}
      onRefresh={onRefresh}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => <ArticleRow card={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <ProfileSummary profile={profile} isOwnProfile={isOwnProfile} />
          {profile.articleCount > 0 && <SectionLabel>{t("profile.articles")}</SectionLabel>}
        </View>
      }
      ListEmptyComponent={
        <QueryState query={articlesQuery} skeleton={<ArticleRowsSkeleton />}>
          {() => (
            <EmptyState
              icon="feather"
              title={t("profile.emptyTitle")}
              message={t(isOwnProfile ? "profile.ownEmptyMessage" : "profile.emptyMessage")}
              action={isOwnProfile ? { label: t("feed.write"), onPress: openComposer } : undefined}
            />
          )}
        </QueryState>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  header: { gap: spacing.xl },
});
