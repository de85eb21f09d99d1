import type { ReactElement } from "react";

import { useConnectivityState } from "@/api";
import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { useSignInStore } from "./signInStore";

export function SignInNotices(): ReactElement {
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  const keptText = useSignInStore((state) => state.keptText);

  return (
    <>
      {isOffline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t("signIn.unavailable")} />
      )}
      {keptText && (
        <Notice icon="content-save-check-outline" message={t(`signIn.keptText.${keptText}`)} />
      )}
    </>
  );
}
