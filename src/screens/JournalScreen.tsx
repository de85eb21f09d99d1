import type { ReactElement } from "react";

import { Screen, ScrollableEmptyState } from "@/components/shared";
import { EmptyJournal } from "@/features/journal/EmptyJournal";
import { JournalHeader } from "@/features/journal/JournalHeader";
import { MemberJournal } from "@/features/journal/MemberJournal";
import { useSessionExpiredState } from "@/features/signIn";
import { useIsSessionExpired, useIsSignedIn } from "@/stores/sessionStore";

export function JournalScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const isSessionExpired = useIsSessionExpired();
  const sessionExpiredState = useSessionExpiredState();

  return isSignedIn ? (
    <Screen>
      <MemberJournal />
    </Screen>
  ) : (
    <Screen header={<JournalHeader />}>
      {isSessionExpired ? <ScrollableEmptyState {...sessionExpiredState} /> : <EmptyJournal />}
    </Screen>
  );
}
