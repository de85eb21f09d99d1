import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";

export function MyArticlesScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
