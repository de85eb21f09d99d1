import { useMutation } from "@tanstack/react-query";
import { requestRecordingPermissionsAsync } from "expo-audio";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useCapabilities } from "@/api";
import { AppIcon, AppText } from "@/components/primitives";
import { Card } from "@/components/shared";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { createStyles, radii, sizes, spacing } from "@/theme";

import { useDraft, type LocalDraft } from "./draft/draftStore";
import { PermissionNotice } from "./PermissionNotice";

interface SpeakItCardProps {
  draftId: string;
}

function getSpeechStage({ recording, spokenParts }: LocalDraft): "new" | "recorded" | "sorted" {
  if (spokenParts) return "sorted";
  return recording ? "recorded" : "new";
}

export function SpeakItCard({ draftId }: SpeakItCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const stage = useDraft(draftId, getSpeechStage);
  const language = useDraft(draftId, ({ content }) => content.language);
  const speechLanguages = useCapabilities().data?.speechLanguages;
  const isUnavailable = stage === "new" && speechLanguages?.includes(language) === false;
  const permission = useMutation({ mutationFn: () => requestRecordingPermissionsAsync() });

  async function openSpeak(): Promise<void> {
    if (!requireSignIn()) return;
    // The Speak screen explains an unavailable language, which needs no microphone.
    const needsMicrophone = stage === "new" && !isUnavailable;
    if (needsMicrophone && !(await permission.mutateAsync()).granted) return;
    navigation.navigate("Speak", { draftId });
  }

  return (
    <>
      {/* Above the card, where it is in view even when the card ends the screen. */}
      {permission.data?.granted === false && <PermissionNotice message={t("speech.denied")} />}
      <Card onPress={openSpeak} style={styles.card}>
        <View style={[styles.icon, isUnavailable && styles.unavailableIcon]}>
          <AppIcon
            name={isUnavailable ? "microphone-off" : "microphone-outline"}
            size={22}
            color={isUnavailable ? "onSurfaceVariant" : "primary"}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t("speech.title")}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t(`speech.card.${isUnavailable ? "unavailable" : stage}`)}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  unavailableIcon: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1 },
}));
