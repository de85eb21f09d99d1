import { useMemo, type ReactElement } from "react";

import { QueryState } from "@/components/shared";
import { useQueuedInsights } from "@/features/writeQueue";
import { getLocalDate } from "@/utils/localDate";

import { EmptyJournal } from "./EmptyJournal";
import { JournalHeader } from "./JournalHeader";
import { JournalList } from "./JournalList";
import { createJournalRows } from "./journalRows";
import { JournalSkeleton } from "./JournalSkeleton";
import { useJournalQuery } from "./queries";

export function MemberJournal(): ReactElement {
  const query = useJournalQuery();
  const queuedInsights = useQueuedInsights();
  const today = getLocalDate();
  const rows = useMemo(
    () => createJournalRows(query.data?.pages ?? [], queuedInsights, today),
    [query.data, queuedInsights, today],
  );

  // Queued insights are listed even when the stored ones could not be loaded.
  if (rows.length > 0) return <JournalList rows={rows} query={query} />;
  return (
    <>
      <JournalHeader />
      <QueryState query={query} skeleton={<JournalSkeleton />}>
        {() => <EmptyJournal />}
      </QueryState>
    </>
  );
}
