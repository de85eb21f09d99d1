import type { EmptyStateProps } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { useRequireSignIn } from "./useRequireSignIn";

/** Returns the `EmptyState` that stands in for a member's content after the session expires. */
export function useSessionExpiredState(): EmptyStateProps {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();

  return {
    icon: "account-key-outline",
    title: t("signIn.email.expiredTitle"),
    message: t("signIn.sessionExpired"),
    action: { label: t("common.signIn"), onPress: requireSignIn },
  };
}
