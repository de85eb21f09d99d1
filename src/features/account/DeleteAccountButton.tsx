import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { callApi, signOut, useConnectivityState, useErrorMessage } from "@/api";
import { AppButton } from "@/components/primitives";
import { Notice, useConfirmation, useSnackbar } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

async function deleteAccount(): Promise<void> {
  await callApi((api) => api.DELETE("/me"));
  await signOut();
}

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const requireSignIn = useRequireSignIn();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useConnectivityState();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      navigation.popTo("Tabs", { screen: "Settings" });
      // Replaces the session-expiry message, since the socket can close before the response arrives.
      showSnackbar(t("account.deletion.done"));
    },
  });

  async function confirmDeletion(): Promise<void> {
    if (!requireSignIn()) return;
    const isConfirmed = await requestConfirmation({
      title: t("account.deletion.confirmTitle"),
      message: t("account.deletion.confirmMessage"),
      confirmLabel: t("account.deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      <AppButton
        variant="dangerOutlined"
        label={t("account.deletion.action")}
        loading={deletion.isPending}
        disabled={isOffline}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}
