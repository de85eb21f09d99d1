import type { ReactElement } from "react";

import { Screen, ScreenHeader } from "@/components/shared";
import { useDraftStore } from "@/features/composer/draft/draftStore";
import { RecordingStage } from "@/features/speech/RecordingStage";
import { ReviewStage } from "@/features/speech/ReviewStage";
import { TranscriptionStage } from "@/features/speech/TranscriptionStage";
import type { ScreenProps } from "@/navigation";

export function SpeakScreen({ route }: ScreenProps<"Speak">): ReactElement {
  const { draftId } = route.params;
  const language = useDraftStore(({ drafts }) => drafts[draftId]?.content.language);
  const recording = useDraftStore(({ drafts }) => drafts[draftId]?.recording);
  const hasParts = useDraftStore(({ drafts }) => Boolean(drafts[draftId]?.spokenParts));

  if (!language) return <Screen header={<ScreenHeader leading="close" />} />;
  if (hasParts) return <ReviewStage draftId={draftId} />;
  if (recording) {
    return <TranscriptionStage draftId={draftId} language={language} recording={recording} />;
  }
  return <RecordingStage draftId={draftId} language={language} />;
}
