import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ModerationItemScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
