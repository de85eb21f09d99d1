import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function SignInScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
