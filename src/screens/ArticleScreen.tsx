import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function ArticleScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
