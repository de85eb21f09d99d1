import { onlineManager, useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/primitives";
import { Notice } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { editSection } from "../draft/draftEdits";
import { PermissionNotice } from "../PermissionNotice";
import { startPhotoUpload } from "./photoUploads";
import { pickPhoto } from "./pickPhoto";

interface AddPhotoButtonProps {
  draftId: string;
  sectionKey: string;
}

export function AddPhotoButton({ draftId, sectionKey }: AddPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const picking = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (photo) => {
      if (typeof photo === "string") return;
      editSection(draftId, sectionKey, { photo });
      if (photo.fileKey && onlineManager.isOnline()) startPhotoUpload(draftId, photo.fileKey);
    },
  });

  return (
    <View style={styles.container}>
      {picking.data === "denied" && <PermissionNotice message={t("composer.photo.denied")} />}
      {picking.isError && <Notice tone="error" message={t("errors.codes.photo_invalid")} />}
      <AppButton
        variant="text"
        compact
        icon="image-plus"
        label={t("composer.photo.add")}
        loading={picking.isPending}
        onPress={() => picking.mutate()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
  button: { alignSelf: "flex-start" },
});
