import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";
import { editContent } from "@/features/composer/draft/draftEdits";
import { useDraftStore } from "@/features/composer/draft/draftStore";
import { LanguageList } from "@/features/composer/languages/LanguageList";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation";

export function DraftLanguageScreen({
  route,
  navigation,
}: ScreenProps<"DraftLanguage">): ReactElement {
  const { t } = useTranslation();
  const { draftId } = route.params;
  const selectedCode = useDraftStore(({ drafts }) => drafts[draftId]?.content.language);

  function selectLanguage(language: string): void {
    editContent(draftId, { language });
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title={t("composer.language.label")} />}>
      <LanguageList selectedCode={selectedCode} onSelect={selectLanguage} />
    </Screen>
  );
}
