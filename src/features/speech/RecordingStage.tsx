import type { ReactElement } from "react";

import { useCapabilities } from "@/api";
import { AppSpinner } from "@/components/primitives";
import { EmptyState, QueryState } from "@/components/shared";
import { getLocalLanguageName } from "@/features/composer/languages/languages";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { StageScreen } from "./StageScreen";
import { VoiceRecorder } from "./VoiceRecorder";

interface RecordingStageProps {
  draftId: string;
  /** The article's language. */
  language: string;
}

/** Offers the recorder only once the server is known to transcribe `language`. */
export function RecordingStage({ draftId, language }: RecordingStageProps): ReactElement {
  const { t, language: uiLanguage } = useTranslation();
  const navigation = useAppNavigation();
  const capabilities = useCapabilities();

  if (capabilities.data?.speechLanguages.includes(language)) {
    return <VoiceRecorder draftId={draftId} />;
  }

  function describeAlternatives(speechLanguages: string[]): string {
    if (speechLanguages.length === 0) return t("speech.unavailable.noLanguages");
    const names = speechLanguages.map((code) => getLocalLanguageName(code, uiLanguage));
    return t("speech.unavailable.otherLanguages", {
      language: getLocalLanguageName(language, uiLanguage),
      languages: names.join(", "),
    });
  }

  return (
    <StageScreen>
      <QueryState query={capabilities} skeleton={<AppSpinner />}>
        {({ speechLanguages }) => (
          <EmptyState
            icon="microphone-off"
            title={t("speech.unavailable.title")}
            message={describeAlternatives(speechLanguages)}
            action={{ label: t("speech.unavailable.keepTyping"), onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </StageScreen>
  );
}
