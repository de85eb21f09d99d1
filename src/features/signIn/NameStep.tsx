import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { useErrorMessage } from "@/api";
import { AppButton, AppTextInput } from "@/components/primitives";
import { ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { TEXT_LIMITS } from "@/constants";
import { useTranslation } from "@/i18n";
import { isLengthValid, normalizeLine } from "@/utils/text";

import { saveDisplayName } from "./signInActions";
import { SignInNotices } from "./SignInNotices";

export function NameStep(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [displayName, setDisplayName] = useState("");
  const save = useMutation({ mutationFn: saveDisplayName });
  const isValid = isLengthValid(displayName, TEXT_LIMITS.displayName);

  function submit(): void {
    if (isValid && !save.isPending) {
      save.mutate(normalizeLine(displayName));
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" />}
      footer={
        <AppButton
          label={t("common.continue")}
          disabled={!isValid}
          loading={save.isPending}
          onPress={submit}
        />
      }
    >
      <ScreenTitle title={t("signIn.name.title")} subtitle={t("signIn.name.subtitle")} />
      <AppTextInput
        label={t("signIn.name.label")}
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={submit}
        limits={TEXT_LIMITS.displayName}
        error={save.error ? getErrorMessage(save.error) : undefined}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <SignInNotices />
    </ScrollScreen>
  );
}
