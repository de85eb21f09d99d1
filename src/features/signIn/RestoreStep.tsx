import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useErrorMessage } from "@/api";
import { AppButton } from "@/components/primitives";
import { Notice, ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { useDateFormatter, useTranslation } from "@/i18n";

import { restoreAccount } from "./signInActions";

interface RestoreStepProps {
  restorableUntil: string;
}

export function RestoreStep({ restorableUntil }: RestoreStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const getErrorMessage = useErrorMessage();
  const navigation = useNavigation();
  const restore = useMutation({ mutationFn: restoreAccount });

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" />}
      footer={
        <>
          <AppButton
            label={t("signIn.restore.confirm")}
            loading={restore.isPending}
            onPress={() => restore.mutate()}
          />
          <AppButton
            variant="outlined"
            label={t("signIn.restore.decline")}
            disabled={restore.isPending}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ScreenTitle
        title={t("signIn.restore.title")}
        subtitle={t("signIn.restore.subtitle", { date: formatDate(restorableUntil) })}
      />
      <Notice tone="neutral" message={t("signIn.restore.erased")} />
      {restore.error && <Notice tone="error" message={getErrorMessage(restore.error)} />}
    </ScrollScreen>
  );
}
