import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { AppButton } from "@/components/primitives";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useSessionStore } from "@/stores/sessionStore";

import { useFollowWriter } from "./useFollowWriter";

interface FollowButtonProps {
  writer: Schemas["Author"];
  isFollowing: boolean;
  compact?: boolean;
}

export function FollowButton({
  writer,
  isFollowing,
  compact = false,
}: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const setIsFollowing = useFollowWriter(writer.id);
  const followVariant = compact ? "tonal" : "filled";

  function toggleFollow(): void {
    // A guest may turn out to be this writer after signing in.
    if (useSessionStore.getState().user?.id !== writer.id) setIsFollowing(!isFollowing);
  }

  return (
    <AppButton
      compact={compact}
      variant={isFollowing ? "outlined" : followVariant}
      icon={isFollowing ? "check" : undefined}
      label={t(isFollowing ? "profile.following" : "profile.follow")}
      accessibilityHint={t(isFollowing ? "profile.unfollowHint" : "profile.followHint", {
        name: writer.displayName,
      })}
      onPress={() => {
        if (requireSignIn({ onSignedIn: toggleFollow })) toggleFollow();
      }}
    />
  );
}
