import { useState, type ReactElement } from "react";

import { Screen, ScreenHeader, ScrollableEmptyState } from "@/components/shared";
import { EditProfileForm } from "@/features/profile/EditProfileForm";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useCurrentUser } from "@/stores/sessionStore";

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const currentUser = useCurrentUser();
  // The form keeps its text if the session expires while it is open.
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;

  if (user) return <EditProfileForm key={user.id} user={user} />;
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollableEmptyState
        icon="account-outline"
        title={t("profile.edit.signInTitle")}
        action={{ label: t("common.signIn"), onPress: requireSignIn }}
      />
    </Screen>
  );
}
