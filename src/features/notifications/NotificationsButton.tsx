import type { ReactElement } from "react";

import { AppIconButton } from "@/components/primitives";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const openNotifications = (): void => navigation.navigate("Notifications");

  return (
    <AppIconButton
      icon="bell-outline"
      label={t("notifications.title")}
      onPress={() => requireSignIn({ onSignedIn: openNotifications }) && openNotifications()}
    />
  );
}
