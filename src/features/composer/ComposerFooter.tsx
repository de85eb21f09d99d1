import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { updateDraft, useDraft } from "./draft/draftStore";
import { STEPS } from "./draft/publishProblems";
import { PublishControls } from "./PublishControls";
import { StepButtons } from "./StepButtons";
import { WordMeter } from "./WordMeter";

interface ComposerFooterProps {
  draftId: string;
  step: number;
}

/** Only the topic is needed to go on, so that the writer can fill the other steps in any order. */
export function ComposerFooter({ draftId, step }: ComposerFooterProps): ReactElement {
  const { t } = useTranslation();
  const hasTopic = useDraft(draftId, ({ content }) => content.topicId !== null);

  return (
    <View style={styles.footer}>
      {step >= STEPS.body && <WordMeter draftId={draftId} />}
      {step === STEPS.preview ? (
        <PublishControls draftId={draftId} />
      ) : (
        <StepButtons
          label={t("common.next")}
          disabled={step === STEPS.topic && !hasTopic}
          onPress={() => updateDraft(draftId, { step: step + 1 })}
          onBack={step > STEPS.topic ? () => updateDraft(draftId, { step: step - 1 }) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
