import type { ReactElement } from "react";

import { Screen } from "@/components/shared";
import { EmptyJournal } from "@/features/journal/EmptyJournal";
import { JournalHeader } from "@/features/journal/JournalHeader";
import { MemberJournal } from "@/features/journal/MemberJournal";
import { useIsSignedIn } from "@/stores/sessionStore";

export function JournalScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return isSignedIn ? (
    <Screen>
      <MemberJournal />
    </Screen>
  ) : (
    <Screen header={<JournalHeader />}>
      <EmptyJournal />
    </Screen>
  );
}
