import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function AppealScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
