import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, AppTextInput } from "@/components/primitives";
import { RadioGroup } from "@/components/shared";
import { TEXT_LIMITS } from "@/constants";
import { findDraft, updateDraft, useDraft } from "@/features/composer/draft/draftStore";
import { useTranslation } from "@/i18n";
import { spacing, type TextVariant } from "@/theme";

import { getTypedText, type PartChoice, type PartName } from "./applySpokenParts";

interface SpokenPartEditorProps {
  draftId: string;
  part: PartName;
  choice: PartChoice;
  onChoiceChange: (choice: PartChoice) => void;
}

const VARIANTS: Record<PartName, TextVariant> = {
  title: "heading",
  teaser: "body",
  body: "article",
  takeaway: "subheading",
};
const LINE_CHOICES: PartChoice[] = ["keepTyped", "replace"];
const BODY_CHOICES: PartChoice[] = ["append", ...LINE_CHOICES];

/** One spoken part to correct, and the choice between it and any text that the writer typed. */
export function SpokenPartEditor({
  draftId,
  part,
  choice,
  onChoiceChange,
}: SpokenPartEditorProps): ReactElement {
  const { t } = useTranslation();
  const language = useDraft(draftId, ({ content }) => content.language);
  const typedText = useDraft(draftId, ({ content }) => getTypedText(content, part));
  const spokenText = useDraft(draftId, ({ spokenParts }) => spokenParts?.[part] ?? "");
  const label = t(`composer.fields.${part}`);
  const choices = part === "body" ? BODY_CHOICES : LINE_CHOICES;

  function editPart(text: string): void {
    const parts = findDraft(draftId)?.spokenParts;
    if (parts) updateDraft(draftId, { spokenParts: { ...parts, [part]: text } });
  }

  return (
    <View style={styles.part}>
      <AppTextInput
        label={label}
        placeholder={t("speech.review.emptyPart")}
        variant={VARIANTS[part]}
        multiline
        language={language}
        limits={part === "body" ? undefined : TEXT_LIMITS[part]}
        value={spokenText}
        onChangeText={editPart}
      />
      {typedText !== "" && spokenText !== "" && (
        <View>
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
            {t("speech.review.typed", { text: typedText })}
          </AppText>
          <RadioGroup
            label={label}
            options={choices.map((value) => ({ value, label: t(`speech.review.${value}`) }))}
            value={choice}
            onChange={onChoiceChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.sm },
});
