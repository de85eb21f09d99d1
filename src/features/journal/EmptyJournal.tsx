import type { ReactElement } from "react";

import { ScrollableEmptyState } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { useIsSignedIn } from "@/stores/sessionStore";

export function EmptyJournal(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const readAction = {
    label: t("journal.findIdea"),
    onPress: () => navigation.popTo("Tabs", { screen: "Feed" }),
  };
  const signInAction = { label: t("common.signIn"), onPress: () => requireSignIn() };

  return (
    <ScrollableEmptyState
      icon="notebook-outline"
      title={t("journal.emptyTitle")}
      message={t(isSignedIn ? "journal.emptyMessage" : "journal.guestMessage")}
      action={isSignedIn ? readAction : signInAction}
    />
  );
}
