import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { isTransientError, useErrorMessage } from "@/api";
import { AppSpinner, AppText, RichText, useAnnouncement } from "@/components/primitives";
import { Notice, ScreenHeader, ScreenTitle, ScrollScreen, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAndroidBack } from "@/navigation";
import { sizes, spacing } from "@/theme";

import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";
import { requestCode, verifyCode } from "./signInActions";
import { CODE_LENGTH } from "./signInInput";
import { SignInNotices } from "./SignInNotices";
import { useSignInStore } from "./signInStore";

interface CodeStepProps {
  codeSentAt: number;
}

function returnToEmailStep(): void {
  useSignInStore.setState({ codeSentAt: null });
}

export function CodeStep({ codeSentAt }: CodeStepProps): ReactElement {
  const { t, tRich } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const email = useSignInStore((state) => state.email);
  const [code, setCode] = useState("");
  useAndroidBack(returnToEmailStep);

  const verification = useMutation({
    mutationFn: verifyCode,
    onError: (error) => {
      if (!isTransientError(error)) {
        setCode("");
      }
    },
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onMutate: () => verification.reset(),
    onSuccess: () => {
      setCode("");
      showSnackbar(t("signIn.code.resent"));
    },
  });
  const error = verification.error ?? resend.error;
  const canRetry = isTransientError(verification.error);
  useAnnouncement(verification.isPending ? t("signIn.code.verifying") : undefined);

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    resend.reset();
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  return (
    <ScrollScreen header={<ScreenHeader onLeadingPress={returnToEmailStep} />}>
      <View style={styles.heading}>
        <ScreenTitle title={t("signIn.code.title")} />
        <RichText color="onSurfaceVariant" segments={tRich("signIn.code.subtitle", { email })} />
      </View>
      <CodeInput code={code} hasError={verification.isError && !canRetry} onChange={changeCode} />
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={
            canRetry
              ? { label: t("common.retry"), onPress: () => verification.mutate(code) }
              : undefined
          }
        />
      )}
      {verification.isPending ? (
        <View style={styles.progress}>
          <AppSpinner />
          <AppText variant="secondary" color="onSurfaceVariant">
            {t("signIn.code.verifying")}
          </AppText>
        </View>
      ) : (
        <ResendCodeButton
          codeSentAt={codeSentAt}
          isSending={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
      )}
      <SignInNotices />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
});
