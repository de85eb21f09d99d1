import { useState, type ReactElement } from "react";

import { ReportConfirmation } from "@/features/safety/ReportConfirmation";
import { ReportForm } from "@/features/safety/ReportForm";
import type { ScreenProps } from "@/navigation/routes";

export function ReportScreen({ route, navigation }: ScreenProps<"Report">): ReactElement {
  const { authorId, authorName, ...target } = route.params;
  const [isSent, setIsSent] = useState(false);

  return isSent ? (
    <ReportConfirmation
      author={{ id: authorId, displayName: authorName }}
      onClose={navigation.goBack}
    />
  ) : (
    <ReportForm target={target} onSent={() => setIsSent(true)} onClose={navigation.goBack} />
  );
}
