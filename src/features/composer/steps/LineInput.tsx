import type { ComponentProps, ReactElement } from "react";

import { AppTextInput } from "@/components/primitives";
import { TEXT_LIMITS } from "@/constants";
import { useTranslation } from "@/i18n";

import type { LineField } from "../draft/draftContent";
import { editContent } from "../draft/draftEdits";
import { useDraft } from "../draft/draftStore";

interface LineInputProps extends Omit<ComponentProps<typeof AppTextInput>, "value" | "label"> {
  draftId: string;
  field: LineField;
}

/** The only subscriber to its field, so that typing re-renders nothing else. */
export function LineInput({ draftId, field, ...props }: LineInputProps): ReactElement {
  const { t } = useTranslation();
  const value = useDraft(draftId, ({ content }) => content[field]);
  const language = useDraft(draftId, ({ content }) => content.language);

  return (
    <AppTextInput
      label={t(`composer.fields.${field}`)}
      placeholder={t(`composer.placeholders.${field}`)}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      language={language}
      limits={TEXT_LIMITS[field]}
      value={value}
      onChangeText={(text) => editContent(draftId, { [field]: text })}
      {...props}
    />
  );
}
