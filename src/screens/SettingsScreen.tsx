import type { ReactElement } from "react";

import { OfflineBanner, ScreenTitle, ScrollScreen } from "@/components/shared";
import { AboutGroup } from "@/features/settings/AboutGroup";
import { AccountGroup } from "@/features/settings/AccountGroup";
import { ProfileCard } from "@/features/settings/ProfileCard";
import { ReadingGroup } from "@/features/settings/ReadingGroup";
import { SettingsFooter } from "@/features/settings/SettingsFooter";
import { SignInCard } from "@/features/settings/SignInCard";
import { useTranslation } from "@/i18n";
import { useCurrentUser } from "@/stores/sessionStore";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    // The key returns the list to its top, where the account is shown, when the user changes.
    <ScrollScreen key={user?.id}>
      <ScreenTitle title={t("common.tabs.settings")} />
      {user && <OfflineBanner message={t("settings.offline")} />}
      {user ? <ProfileCard user={user} /> : <SignInCard />}
      <ReadingGroup />
      {user && <AccountGroup />}
      <AboutGroup />
      <SettingsFooter />
    </ScrollScreen>
  );
}
