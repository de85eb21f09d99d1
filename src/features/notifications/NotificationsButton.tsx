import type { ReactElement } from "react";

import { AppIconButton } from "@/components/primitives";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

import { useHasUnreadNotifications } from "./queries";

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const hasUnread = useHasUnreadNotifications();

  function openNotifications(): void {
    const onSignedIn = (): void => navigation.navigate("Notifications");
    if (requireSignIn({ onSignedIn })) onSignedIn();
  }

  return (
    <AppIconButton
      icon="bell-outline"
      label={t(hasUnread ? "notifications.titleWithUnread" : "notifications.title")}
      hasBadge={hasUnread}
      onPress={openNotifications}
    />
  );
}
