import { useState, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";

import { AppButton } from "@/components/primitives";
import { ScreenTitle } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { MAX_SECTION_COUNT } from "../draft/draftContent";
import { addSection } from "../draft/draftEdits";
import { useDraft, type LocalDraft } from "../draft/draftStore";
import { SectionEditor } from "./SectionEditor";
import type { StepProps } from "./stepProps";

function listSectionKeys({ content }: LocalDraft): string[] {
  return content.sections.map(({ key }) => key);
}

export function BodyStep({ draftId }: StepProps): ReactElement {
  const { t } = useTranslation();
  const sectionKeys = useDraft(draftId, useShallow(listSectionKeys));
  const [addedKey, setAddedKey] = useState<string>();

  return (
    <>
      <ScreenTitle title={t("composer.body.title")} subtitle={t("composer.body.subtitle")} />
      {sectionKeys.map((sectionKey, index) => (
        <SectionEditor
          key={sectionKey}
          draftId={draftId}
          sectionKey={sectionKey}
          index={index}
          sectionCount={sectionKeys.length}
          autoFocus={sectionKey === addedKey}
        />
      ))}
      {sectionKeys.length < MAX_SECTION_COUNT && (
        <AppButton
          variant="tonal"
          icon="plus"
          label={t("composer.section.add")}
          onPress={() => setAddedKey(addSection(draftId))}
        />
      )}
    </>
  );
}
