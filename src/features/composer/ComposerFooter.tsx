import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppButton } from "@/components/primitives";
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
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  // The full footer would leave a small phone three lines of text above the keyboard.
  if (isTyping && step === STEPS.body) {
    return (
      <View style={styles.typingBar}>
        <View style={styles.meter}>
          <WordMeter draftId={draftId} />
        </View>
        <AppButton variant="text" compact label={t("common.done")} onPress={Keyboard.dismiss} />
      </View>
    );
  }

  return (
    <View style={styles.footer}>
      {step >= STEPS.body && !isTyping && <WordMeter draftId={draftId} />}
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
  typingBar: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  meter: { flex: 1 },
});
