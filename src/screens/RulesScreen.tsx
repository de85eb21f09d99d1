import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function RulesScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
