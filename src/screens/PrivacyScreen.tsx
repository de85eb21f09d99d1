import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function PrivacyScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
