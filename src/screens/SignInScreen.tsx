import type { ReactElement } from "react";

import { CodeStep } from "@/features/signIn/CodeStep";
import { EmailStep } from "@/features/signIn/EmailStep";
import { NameStep } from "@/features/signIn/NameStep";
import { RestoreStep } from "@/features/signIn/RestoreStep";
import { useSignInStore } from "@/features/signIn/signInStore";
import { useSignInExit } from "@/features/signIn/useSignInExit";

export function SignInScreen(): ReactElement {
  const pendingUser = useSignInStore((state) => state.pendingUser);
  const codeSentAt = useSignInStore((state) => state.codeSentAt);
  useSignInExit();

  if (pendingUser?.restorableUntil) {
    return <RestoreStep restorableUntil={pendingUser.restorableUntil} />;
  }
  if (pendingUser) {
    return <NameStep />;
  }
  return codeSentAt === null ? <EmailStep /> : <CodeStep codeSentAt={codeSentAt} />;
}
