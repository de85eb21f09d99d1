import type { ReactElement } from "react";

import { getWriteStatus, useIsQueuePaused } from "./postStatus";
import { RefusedWriteDetails } from "./RefusedWriteDetails";
import { UnsentTextCard } from "./UnsentTextCard";
import type { QueuedWrite } from "./writeQueueStore";

interface QueuedWriteCardProps {
  write: QueuedWrite;
  canRetry?: boolean;
}

export function QueuedWriteCard({ write, canRetry }: QueuedWriteCardProps): ReactElement {
  const status = getWriteStatus(write, useIsQueuePaused());
  return (
    <UnsentTextCard type={write.type} text={write.text} status={status}>
      <RefusedWriteDetails write={write} canRetry={canRetry} />
    </UnsentTextCard>
  );
}
