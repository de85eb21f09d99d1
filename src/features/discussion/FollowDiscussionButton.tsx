import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppButton } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { useFollowDiscussion } from "./mutations";

interface FollowDiscussionButtonProps {
  articleId: string;
  isFollowing: boolean;
}

export function FollowDiscussionButton({
  articleId,
  isFollowing,
}: FollowDiscussionButtonProps): ReactElement {
  const { t } = useTranslation();
  const follow = useFollowDiscussion(articleId);
  const isOn = follow.isPending ? follow.variables : isFollowing;

  return (
    <AppButton
      compact
      variant={isOn ? "tonal" : "outlined"}
      icon={isOn ? "bell-check-outline" : "bell-outline"}
      label={t(isOn ? "discussion.following" : "discussion.follow")}
      onPress={() => follow.mutate(!isOn)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: spacing.sm },
});
