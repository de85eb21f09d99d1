import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { AppButton } from "@/components/primitives";
import { ScreenHeader, ScrollScreen, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useServices } from "@/platform";
import { radii, spacing } from "@/theme";

import { InsightImage, type SharedInsight } from "./InsightImage";
import { useImageWidth } from "./useImageWidth";

interface SharePreviewProps {
  insight: SharedInsight;
}

export function SharePreview({ insight }: SharePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const imageWidth = useImageWidth();
  const imageRef = useRef<View>(null);

  const imageShare = useMutation({
    mutationFn: async () => {
      // No size is passed: it is in points on iOS and in pixels on Android, and only resamples.
      const uri = await captureRef(imageRef, { format: "png", result: "tmpfile" });
      await sharing.shareImage({ uri, title: t("share.title") });
    },
    onError: () => showSnackbar(t("share.failed")),
  });

  async function copyLink(): Promise<void> {
    await setStringAsync(insight.url);
    showSnackbar(t("share.linkCopied"));
  }

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" title={t("share.title")} />}
      contentContainerStyle={styles.content}
      footer={
        <View style={styles.actions}>
          <AppButton
            icon="export-variant"
            label={t("share.shareImage")}
            loading={imageShare.isPending}
            onPress={() => imageShare.mutate()}
          />
          <AppButton
            variant="outlined"
            icon="link-variant"
            label={t("share.copyLink")}
            onPress={copyLink}
          />
        </View>
      }
    >
      <View style={styles.frame}>
        {/* The key resets the fitted text sizes. */}
        <InsightImage
          key={`${imageWidth} ${insight.text}`}
          ref={imageRef}
          insight={insight}
          width={imageWidth}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center", paddingBottom: spacing.sm },
  frame: { borderRadius: radii.card + spacing.xs, overflow: "hidden" },
  actions: { gap: spacing.sm },
});
