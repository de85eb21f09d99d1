import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { hasErrorCode, useErrorMessage } from "@/api";
import { AppButton, AppSpinner } from "@/components/primitives";
import { EmptyState, StatusBadge, useConfirmation } from "@/components/shared";
import { updateDraft, type Recording } from "@/features/composer/draft/draftStore";
import { ProgressBar } from "@/features/composer/ProgressBar";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { formatDuration } from "./formatDuration";
import { StageScreen } from "./StageScreen";
import { useTranscription } from "./useTranscription";

interface TranscriptionStageProps {
  draftId: string;
  language: string;
  recording: Recording;
}

/** Sends a finished recording at once. An interrupted one waits for the writer's choice. */
export function TranscriptionStage({
  draftId,
  language,
  recording,
}: TranscriptionStageProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const { status, error, uploadFraction, start } = useTranscription(draftId, language, recording);
  const isFailed = status === "error";
  const isUnusable = hasErrorCode(error, "audio_silent", "audio_invalid", "audio_too_long");

  useEffect(() => {
    if (!recording.wasInterrupted) start();
  }, [recording.wasInterrupted, start]);

  async function recordAgain(): Promise<void> {
    const canDiscard =
      isUnusable ||
      (await requestConfirmation({
        title: t("speech.discard.title"),
        message: t("speech.discard.message"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
      }));
    if (canDiscard) updateDraft(draftId, { recording: null });
  }

  if (!isFailed && !(status === "idle" && recording.wasInterrupted)) {
    const phase = uploadFraction < 1 ? "sending" : "sorting";
    return (
      <StageScreen>
        <EmptyState
          icon="waveform"
          title={t(`speech.transcribe.${phase}`)}
          message={t("speech.transcribe.wait")}
        >
          <View style={styles.progress}>
            {phase === "sending" ? <ProgressBar fraction={uploadFraction} /> : <AppSpinner />}
          </View>
        </EmptyState>
      </StageScreen>
    );
  }

  const footer = (
    <View style={styles.buttons}>
      {!isUnusable && (
        <AppButton
          label={t(isFailed ? "common.retry" : "speech.interrupted.use")}
          onPress={() => start()}
        />
      )}
      <AppButton
        variant={isUnusable ? "filled" : "outlined"}
        label={t("speech.recordAgain")}
        onPress={recordAgain}
      />
    </View>
  );

  return (
    <StageScreen footer={footer}>
      <EmptyState
        icon={isFailed ? "alert-circle-outline" : "phone-paused-outline"}
        tone={isFailed ? "error" : "warning"}
        title={t(isFailed ? "speech.transcribe.failed" : "speech.interrupted.title")}
        message={isFailed ? getErrorMessage(error) : t("speech.interrupted.message")}
      >
        {!isUnusable && (
          <View>
            <StatusBadge
              tone="info"
              icon="check"
              label={t("speech.kept", { duration: formatDuration(recording.durationMs) })}
            />
          </View>
        )}
      </EmptyState>
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 200, height: spacing.xxl, justifyContent: "center" },
  buttons: { gap: spacing.sm },
});
