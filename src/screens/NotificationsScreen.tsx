import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function NotificationsScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
