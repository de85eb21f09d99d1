import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function LicencesScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
