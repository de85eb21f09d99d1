import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ArticleStatsScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
