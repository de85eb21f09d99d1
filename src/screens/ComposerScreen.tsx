import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ComposerScreen(): ReactElement {
  return <Screen header={<ScreenHeader leading="close" />} />;
}
