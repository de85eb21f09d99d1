import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function LanguageSettingsScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
