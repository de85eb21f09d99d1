import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function BlockedUsersScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
