import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";

import { hasErrorCode } from "@/api";
import { QueryState, Screen, ScreenHeader, ScrollableEmptyState } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { Composer } from "./Composer";
import { ComposerSkeleton } from "./ComposerSkeleton";
import { removeDraftIfRedundant, useHasDraft } from "./draft/draftStore";
import { refreshDraft } from "./draft/draftSync";
import { useClosingMessage } from "./useClosingMessage";

interface DraftLoaderProps {
  draftId: string;
}

/** Shows the device's copy of a draft at once, and the server's when the device has none. */
export function DraftLoader({ draftId }: DraftLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasDraft = useHasDraft(draftId);
  // The result is in the draft store; the query refreshes it on focus and on reconnection.
  const { error, isFetching, refetch } = useQuery({
    queryKey: ["draft", draftId],
    queryFn: () => refreshDraft(draftId).then(() => null),
    staleTime: 0,
  });

  useClosingMessage(draftId);
  useEffect(() => () => removeDraftIfRedundant(draftId), [draftId]);

  if (hasDraft) return <Composer draftId={draftId} />;

  return (
    <Screen header={<ScreenHeader leading="close" />}>
      {hasErrorCode(error, "not_found") ? (
        <ScrollableEmptyState
          icon="file-hidden"
          tone="neutral"
          title={t("composer.missing.title")}
          message={t("composer.missing.message")}
          action={{ label: t("common.back"), onPress: navigation.goBack }}
        />
      ) : (
        <QueryState
          query={{ data: undefined, error, isFetching, refetch }}
          skeleton={<ComposerSkeleton />}
        >
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
