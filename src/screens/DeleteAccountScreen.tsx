import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function DeleteAccountScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
