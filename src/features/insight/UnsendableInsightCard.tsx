import type { ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/shared";
import { UnsentTextActions } from "@/features/writeQueue/UnsentTextActions";
import { UnsentTextCard } from "@/features/writeQueue/UnsentTextCard";

import { deleteInsightDraft, useInsightDraft } from "./insightDraftStore";

interface UnsendableInsightCardProps {
  articleId: string;
  /** Omitted where the screen already gives the reason. */
  reason?: string;
}

/** Keeps the text of the insight box reachable after the box has gone. */
export function UnsendableInsightCard({
  articleId,
  reason,
}: UnsendableInsightCardProps): ReactElement | null {
  const text = useInsightDraft(articleId)?.trim();
  if (!text) return null;

  return (
    <UnsentTextCard type="insight" text={text} status="refused">
      <View>
        {reason && <Notice tone="error" message={reason} />}
        <UnsentTextActions text={text} onDiscard={() => deleteInsightDraft(articleId)} />
      </View>
    </UnsentTextCard>
  );
}
