import { useEffect } from "react";

import { useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { navigationRef } from "@/navigation/navigationRef";
import { useIsSessionExpired } from "@/stores/sessionStore";

import { useRequireSignIn } from "./useRequireSignIn";

/** Offers sign-in when the session expires, without leaving the screen the user is on. */
export function SessionExpiryNotice(): null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requireSignIn = useRequireSignIn();
  const isExpired = useIsSessionExpired();

  useEffect(() => {
    const isSigningIn =
      navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "SignIn";
    if (isExpired && !isSigningIn) {
      showSnackbar(t("signIn.sessionExpired"), {
        label: t("common.signIn"),
        onPress: () => requireSignIn(),
      });
    }
  }, [isExpired, requireSignIn, showSnackbar, t]);

  return null;
}
