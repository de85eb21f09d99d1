import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ArticleLinkScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
