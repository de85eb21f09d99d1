import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { callApi, signOut, useErrorMessage } from "@/api";
import { ListRow, useConfirmation, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { hasUnsentWriting } from "@/stores/accountStore";

type SignOutScope = "thisDevice" | "allDevices";

interface SignOutRowProps {
  scope: SignOutScope;
}

async function endSessions(scope: SignOutScope): Promise<void> {
  if (scope === "allDevices") await callApi((api) => api.DELETE("/auth/sessions"));
  await signOut();
}

export function SignOutRow({ scope }: SignOutRowProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: () => endSessions(scope),
    onSuccess: () => showSnackbar(t(`account.signOut.${scope}.done`)),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  async function confirmSignOut(): Promise<void> {
    const losesWriting = hasUnsentWriting();
    const isConfirmed = await requestConfirmation({
      title: t(`account.signOut.${scope}.title`),
      message: t(
        losesWriting ? "account.signOut.unsentWriting" : `account.signOut.${scope}.message`,
      ),
      confirmLabel: t(losesWriting ? "account.signOut.confirmErase" : "account.signOut.confirm"),
      isDestructive: losesWriting,
    });
    if (isConfirmed) mutate();
  }

  return (
    <ListRow
      icon={scope === "thisDevice" ? "logout" : "devices"}
      title={t(`account.signOut.${scope}.action`)}
      loading={isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
