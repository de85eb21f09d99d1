import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppText } from "@/components/primitives";
import { Avatar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { spacing } from "@/theme";

import { FollowButton } from "./FollowButton";
import type { Profile } from "./queries";

interface ProfileSummaryProps {
  profile: Profile;
  isOwnProfile: boolean;
}

export const PROFILE_AVATAR_SIZE = 72;

export function ProfileSummary({ profile, isOwnProfile }: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = [
    t("profile.followerCount", { count: profile.followerCount }),
    t("profile.articleCount", { count: profile.articleCount }),
  ];

  return (
    <View style={styles.summary}>
      <Avatar name={profile.displayName} size={PROFILE_AVATAR_SIZE} />
      <View style={styles.name}>
        <AppText variant="title" role="heading" align="start">
          {profile.displayName}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {counts.join(" · ")}
        </AppText>
      </View>
      {profile.bio ? <AppText align="content">{profile.bio}</AppText> : null}
      {isOwnProfile ? (
        <View style={styles.actions}>
          <AppButton
            variant="tonal"
            label={t("profile.edit.title")}
            onPress={() => navigation.navigate("EditProfile")}
            style={styles.action}
          />
          <AppButton
            variant="outlined"
            label={t("profile.myArticles")}
            onPress={() => navigation.navigate("MyArticles")}
            style={styles.action}
          />
        </View>
      ) : (
        <FollowButton writer={profile} isFollowing={profile.isFollowing} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  name: { gap: spacing.xxs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
