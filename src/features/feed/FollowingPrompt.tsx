import type { ReactElement } from "react";

import { ScrollableEmptyState } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";

/** Replaces the Following feed for a guest. */
export function FollowingPrompt(): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();

  return (
    <ScrollableEmptyState
      icon="account-heart-outline"
      title={t("feed.followingGuest.title")}
      message={t("feed.followingGuest.message")}
      action={{ label: t("common.signIn"), onPress: requireSignIn }}
    />
  );
}
