import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ProfileScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
