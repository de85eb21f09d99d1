import type { ReactElement } from "react";
import { View } from "react-native";

import { formatErrorBody } from "@/api";
import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { UnsentTextActions } from "./UnsentTextActions";
import { removeWrite, updateWrite, type QueuedWrite } from "./writeQueueStore";

interface RefusedWriteDetailsProps {
  write: QueuedWrite;
  /** Defaults to true unless the viewer already had an insight on the article. */
  canRetry?: boolean;
}

/** Why the server refused a write, and what can be done with its text. */
export function RefusedWriteDetails({
  write: { id, text, refusal },
  canRetry = refusal?.code !== "insight_exists",
}: RefusedWriteDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!refusal) return null;

  return (
    <View>
      <Notice tone="error" message={formatErrorBody(refusal, t)} />
      <UnsentTextActions
        text={text}
        onRetry={canRetry ? () => updateWrite(id, { refusal: null }) : undefined}
        onDiscard={() => removeWrite(id)}
      />
    </View>
  );
}
