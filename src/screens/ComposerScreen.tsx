import { useEffect, type ReactElement } from "react";

import { Screen } from "@/components/shared";
import { createEmptyContent } from "@/features/composer/draft/draftContent";
import { createDraft } from "@/features/composer/draft/draftStore";
import { DraftLoader } from "@/features/composer/DraftLoader";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function ComposerScreen({ route, navigation }: ScreenProps<"Composer">): ReactElement {
  const { language } = useTranslation();
  const draftId = route.params?.draftId;

  // The id goes into the route, so that a restored screen reopens the same draft.
  useEffect(() => {
    if (!draftId) navigation.setParams({ draftId: createDraft(createEmptyContent(language)) });
  }, [draftId, language, navigation]);

  return draftId ? <DraftLoader key={draftId} draftId={draftId} /> : <Screen />;
}
