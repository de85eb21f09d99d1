import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useConnectivityState } from "@/api";
import { AppIcon, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { useIsSignedIn } from "@/stores/sessionStore";
import { spacing } from "@/theme";

import { listPhotos } from "./draft/draftContent";
import { hasUnsavedChanges, useDraft, type LocalDraft } from "./draft/draftStore";
import { useSyncStatusStore } from "./draft/syncStatusStore";

interface SaveIndicatorProps {
  draftId: string;
}

export function SaveIndicator({ draftId }: SaveIndicatorProps): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline } = useConnectivityState();
  const isSignedIn = useIsSignedIn();
  const isUnsaved = useDraft(draftId, hasUnsavedChanges);
  const isOnServer = useDraft(draftId, ({ savedPayload }) => savedPayload !== null);
  const fileKeys = useDraft(
    draftId,
    useShallow(({ content }: LocalDraft) =>
      listPhotos(content).flatMap((photo) => photo.fileKey ?? []),
    ),
  );
  const hasFailure = useSyncStatusStore(
    ({ saveFailures, photoUploads }) =>
      saveFailures[draftId] !== undefined ||
      fileKeys.some((fileKey) => photoUploads[fileKey]?.status === "failed"),
  );

  if (!isUnsaved && !isOnServer) return null;
  const isLocalOnly = isUnsaved && (isOffline || !isSignedIn || hasFailure);
  const onlineStatus = isUnsaved ? "saving" : "saved";

  return (
    <View style={styles.indicator}>
      {isLocalOnly && <AppIcon name="cloud-off-outline" size={16} color="onSurfaceVariant" />}
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(`composer.save.${isLocalOnly ? "localOnly" : onlineStatus}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
