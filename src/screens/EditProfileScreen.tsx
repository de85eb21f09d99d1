import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function EditProfileScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
