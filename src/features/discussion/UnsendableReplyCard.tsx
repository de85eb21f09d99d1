import type { ReactElement } from "react";

import { UnsentTextActions } from "@/features/writeQueue/UnsentTextActions";
import { UnsentTextCard } from "@/features/writeQueue/UnsentTextCard";

import { deleteReplyDraft, useReplyDraft } from "./replyDraftStore";

interface UnsendableReplyCardProps {
  articleId: string;
}

/** Keeps the text of the reply box reachable after the discussion has closed to the viewer. */
export function UnsendableReplyCard({ articleId }: UnsendableReplyCardProps): ReactElement | null {
  const text = useReplyDraft(articleId).text.trim();
  if (!text) return null;

  return (
    <UnsentTextCard type="reply" text={text} status="refused">
      <UnsentTextActions text={text} onDiscard={() => deleteReplyDraft(articleId)} />
    </UnsentTextCard>
  );
}
