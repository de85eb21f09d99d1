import { useState, type ReactElement } from "react";

import { AppButton } from "@/components/primitives";
import {
  Notice,
  ScreenHeader,
  ScreenTitle,
  ScrollScreen,
  useConfirmation,
  useSnackbar,
} from "@/components/shared";
import { editContent } from "@/features/composer/draft/draftEdits";
import { findDraft, updateDraft } from "@/features/composer/draft/draftStore";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";

import { applySpokenParts, DEFAULT_CHOICES, PART_NAMES } from "./applySpokenParts";
import { SpokenPartEditor } from "./SpokenPartEditor";

interface ReviewStageProps {
  draftId: string;
}

function isUnsorted(draftId: string): boolean {
  const parts = findDraft(draftId)?.spokenParts;
  return !parts?.title && !parts?.teaser && !parts?.takeaway;
}

export function ReviewStage({ draftId }: ReviewStageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [wasUnsorted] = useState(() => isUnsorted(draftId));

  function applyParts(): void {
    const draft = findDraft(draftId);
    if (!draft?.spokenParts) return;
    editContent(draftId, applySpokenParts(draft.content, draft.spokenParts, choices));
    updateDraft(draftId, { spokenParts: null });
    navigation.goBack();
    showSnackbar(t("speech.review.applied"));
  }

  async function recordAgain(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("speech.review.discardTitle"),
      message: t("speech.discard.message"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) updateDraft(draftId, { spokenParts: null });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" title={t("speech.title")} />}
      footer={<AppButton label={t("speech.review.apply")} onPress={applyParts} />}
    >
      <ScreenTitle title={t("speech.review.title")} subtitle={t("speech.review.subtitle")} />
      {wasUnsorted && <Notice message={t("speech.review.unsorted")} />}
      {PART_NAMES.map((part) => (
        <SpokenPartEditor
          key={part}
          draftId={draftId}
          part={part}
          choice={choices[part]}
          onChoiceChange={(choice) => setChoices({ ...choices, [part]: choice })}
        />
      ))}
      <AppButton
        variant="text"
        icon="microphone-outline"
        label={t("speech.recordAgain")}
        onPress={recordAgain}
      />
    </ScrollScreen>
  );
}
