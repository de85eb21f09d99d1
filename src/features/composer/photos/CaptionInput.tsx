import type { ReactElement } from "react";

import { AppTextInput } from "@/components/primitives";
import { TEXT_LIMITS } from "@/constants";
import { useTranslation } from "@/i18n";

import { findSection } from "../draft/draftContent";
import { editSection } from "../draft/draftEdits";
import { useDraft } from "../draft/draftStore";

interface CaptionInputProps {
  draftId: string;
  sectionKey: string;
}

export function CaptionInput({ draftId, sectionKey }: CaptionInputProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useDraft(draftId, ({ content }) => content.language);
  const photo = useDraft(draftId, ({ content }) => findSection(content, sectionKey)?.photo);
  if (!photo) return null;

  return (
    <AppTextInput
      label={t("composer.photo.caption")}
      isLabelHidden
      placeholder={t("composer.photo.captionPlaceholder")}
      variant="secondary"
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      language={language}
      limits={TEXT_LIMITS.caption}
      value={photo.caption}
      onChangeText={(caption) => editSection(draftId, sectionKey, { photo: { ...photo, caption } })}
    />
  );
}
