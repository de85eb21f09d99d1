import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useConnectivityState, useErrorMessage } from "@/api";
import { AppText } from "@/components/primitives";
import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { useSyncStatusStore } from "../draft/syncStatusStore";
import { ProgressBar } from "../ProgressBar";
import { startPhotoUpload } from "./photoUploads";

interface PhotoUploadStatusProps {
  draftId: string;
  /** The file of a photo that the server does not have yet. */
  fileKey: string;
}

export function PhotoUploadStatus({ draftId, fileKey }: PhotoUploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useConnectivityState();
  const upload = useSyncStatusStore((state) => state.photoUploads[fileKey]);

  if (isOffline) {
    return <Notice tone="neutral" icon="cloud-off-outline" message={t("composer.photo.waiting")} />;
  }
  if (upload?.status === "failed") {
    const action = { label: t("common.retry"), onPress: () => startPhotoUpload(draftId, fileKey) };
    const message = `${t("composer.photo.failed")} ${getErrorMessage(upload.error)}`;
    return <Notice tone="error" message={message} action={action} />;
  }

  const fraction = upload?.fraction ?? 0;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} />
      <AppText variant="caption" color="onSurfaceVariant">
        {t("composer.photo.uploading", { percent: Math.round(fraction * 100) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
