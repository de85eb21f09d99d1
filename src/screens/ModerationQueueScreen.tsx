import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ModerationQueueScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
