import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives";
import { Notice, useConfirmation } from "@/components/shared";
import { updateDraft } from "@/features/composer/draft/draftStore";
import { PermissionNotice } from "@/features/composer/PermissionNotice";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { spacing } from "@/theme";

import { formatDuration } from "./formatDuration";
import { LevelMeter } from "./LevelMeter";
import { RecordButton } from "./RecordButton";
import { StageHeading } from "./StageHeading";
import { StageScreen } from "./StageScreen";
import { MAX_DURATION_MS, useRecorder } from "./useRecorder";

interface VoiceRecorderProps {
  draftId: string;
}

const COUNTDOWN_MS = 30_000;

export function VoiceRecorder({ draftId }: VoiceRecorderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const recorder = useRecorder((recording) => updateDraft(draftId, { recording }));
  const isRecording = recorder.status === "recording";
  const remainingMs = MAX_DURATION_MS - recorder.durationMs;
  const isEnding = remainingMs <= COUNTDOWN_MS;

  usePreventRemove(isRecording, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("speech.discard.title"),
      message: t("speech.discard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("speech.discard.keepRecording"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recorder.cancel();
    navigation.dispatch(data.action);
  });

  return (
    <StageScreen
      footer={
        <RecordButton
          isRecording={isRecording}
          isBusy={recorder.status === "busy"}
          onPress={isRecording ? recorder.finish : recorder.start}
        />
      }
    >
      <StageHeading title={t("speech.record.title")} message={t("speech.record.message")} />
      <View style={styles.meter}>
        <LevelMeter levels={recorder.levels} />
        <AppText
          role="timer"
          variant="bodyStrong"
          language="en"
          align="center"
          style={styles.timer}
        >
          {formatDuration(recorder.durationMs)}
        </AppText>
        <AppText
          variant="secondary"
          color={isEnding ? "warning" : "onSurfaceVariant"}
          align="center"
        >
          {isEnding
            ? t("speech.record.remaining", { count: Math.ceil(remainingMs / 1000) })
            : t("speech.record.limit")}
        </AppText>
      </View>
      {recorder.status === "denied" && <PermissionNotice message={t("speech.denied")} />}
      {recorder.status === "failed" && <Notice tone="error" message={t("speech.record.failed")} />}
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  timer: { fontSize: 36, lineHeight: 48, fontVariant: ["tabular-nums"] },
});
