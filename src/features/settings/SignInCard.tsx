import type { ReactElement } from "react";

import { ListGroup } from "@/components/shared";
import { SignOutRow } from "@/features/account/SignOutRow";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useIsSessionExpired } from "@/stores/sessionStore";

import { PromptCard } from "./PromptCard";

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const isExpired = useIsSessionExpired();

  return (
    <>
      <PromptCard
        title={t(isExpired ? "signIn.email.expiredTitle" : "settings.guestTitle")}
        message={t(isExpired ? "settings.expiredMessage" : "settings.guestMessage")}
        action={{ label: t("common.signIn"), onPress: () => requireSignIn() }}
      />
      {/* The expired account's data is still on the device, and only a sign-out clears it. */}
      {isExpired && (
        <ListGroup>
          <SignOutRow scope="thisDevice" />
        </ListGroup>
      )}
    </>
  );
}
