import { useEffect } from "react";

import { useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { navigationRef } from "@/navigation/navigationRef";
import { useIsSessionExpired } from "@/stores/sessionStore";

import { useRequireSignIn } from "./useRequireSignIn";

// These screens explain an expired session themselves.
const EXPLAINING_ROUTE_NAMES: (string | undefined)[] = ["SignIn", "Discussion", "Journal"];

/** Offers sign-in when the session expires, without leaving the screen the user is on. */
export function SessionExpiryNotice(): null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requireSignIn = useRequireSignIn();
  const isExpired = useIsSessionExpired();

  useEffect(() => {
    const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
    if (isExpired && !EXPLAINING_ROUTE_NAMES.includes(routeName)) {
      showSnackbar(t("signIn.sessionExpired"), {
        label: t("common.signIn"),
        onPress: () => requireSignIn(),
      });
    }
  }, [isExpired, requireSignIn, showSnackbar, t]);

  return null;
}
