import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { useConnectivityState, useErrorMessage } from "@/api";
import { AppButton, AppText, AppTextInput } from "@/components/primitives";
import { ScreenHeader, ScreenTitle, ScrollScreen } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useIsSessionExpired } from "@/stores/sessionStore";

import { GoogleSignInButton } from "./GoogleSignInButton";
import { requestCode } from "./signInActions";
import { isEmailValid, normalizeEmail } from "./signInInput";
import { SignInNotices } from "./SignInNotices";
import { useSignInStore } from "./signInStore";

// Keeps "Send code", which is under the field, above the keyboard.
const SUBMIT_BUTTON_OFFSET = 128;

export function EmailStep(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useConnectivityState();
  const isExpired = useIsSessionExpired();
  const email = useSignInStore((state) => state.email);
  const { control, handleSubmit } = useForm({ defaultValues: { email } });
  const codeRequest = useMutation({ mutationFn: requestCode });

  const submit = handleSubmit((values) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(normalizeEmail(values.email));
    }
  });

  return (
    <ScrollScreen header={<ScreenHeader leading="close" />} bottomOffset={SUBMIT_BUTTON_OFFSET}>
      <ScreenTitle
        title={t(isExpired ? "signIn.email.expiredTitle" : "signIn.email.title")}
        subtitle={t(isExpired ? "signIn.sessionExpired" : "signIn.email.subtitle")}
      />
      <SignInNotices />
      <Controller
        control={control}
        name="email"
        rules={{ validate: (value) => isEmailValid(value) || t("signIn.email.invalid") }}
        render={({ field, fieldState }) => (
          <AppTextInput
            label={t("signIn.email.label")}
            placeholder={t("signIn.email.placeholder")}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            error={
              fieldState.error?.message ??
              (codeRequest.error ? getErrorMessage(codeRequest.error) : undefined)
            }
            language="en"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <AppButton
        label={t("signIn.email.submit")}
        loading={codeRequest.isPending}
        disabled={isOffline}
        onPress={() => void submit()}
      />
      <GoogleSignInButton disabled={isOffline || codeRequest.isPending} />
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {t("signIn.email.privacy")}
      </AppText>
    </ScrollScreen>
  );
}
