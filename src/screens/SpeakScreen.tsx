import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function SpeakScreen(): ReactElement {
  return <Screen header={<ScreenHeader leading="close" />} />;
}
