import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useCapabilities, useErrorMessage } from "@/api";
import { AppButton } from "@/components/primitives";
import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useServices } from "@/platform";

import { signInWithGoogle } from "./signInActions";

interface GoogleSignInButtonProps {
  disabled: boolean;
}

/** Renders nothing unless both the server and this build are configured for Google. */
export function GoogleSignInButton({ disabled }: GoogleSignInButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { googleSignIn } = useServices();
  const { data: capabilities } = useCapabilities();
  const signIn = useMutation({ mutationFn: signInWithGoogle });

  if (!googleSignIn.isConfigured || !capabilities?.isGoogleSignInAvailable) {
    return null;
  }
  return (
    <>
      <AppButton
        variant="outlined"
        icon="google"
        label={t("signIn.email.google")}
        loading={signIn.isPending}
        disabled={disabled}
        onPress={() => signIn.mutate()}
      />
      {signIn.error && <Notice tone="error" message={getErrorMessage(signIn.error)} />}
    </>
  );
}
