import type { ComponentProps, ReactElement } from "react";

import { AppTextInput } from "@/components/primitives";

import { findSection } from "../draft/draftContent";
import { editSection } from "../draft/draftEdits";
import { useDraft } from "../draft/draftStore";

interface SectionTextInputProps extends Omit<ComponentProps<typeof AppTextInput>, "value"> {
  draftId: string;
  sectionKey: string;
}

/** The only subscriber to its section's text, so that typing re-renders nothing else. */
export function SectionTextInput({
  draftId,
  sectionKey,
  ...props
}: SectionTextInputProps): ReactElement {
  const language = useDraft(draftId, ({ content }) => content.language);
  const value = useDraft(draftId, ({ content }) => findSection(content, sectionKey)?.text ?? "");

  return (
    <AppTextInput
      isLabelHidden
      variant="article"
      multiline
      language={language}
      value={value}
      onChangeText={(text) => editSection(draftId, sectionKey, { text })}
      {...props}
    />
  );
}
