import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function TopicSettingsScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
