import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function DiscussionScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
