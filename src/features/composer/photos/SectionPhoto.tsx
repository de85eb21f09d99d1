import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { AppIconButton } from "@/components/primitives";
import { useConfirmation } from "@/components/shared";
import { ArticlePhoto } from "@/features/article/ArticlePhoto";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { findSection } from "../draft/draftContent";
import { editSection } from "../draft/draftEdits";
import { useDraft, type LocalDraft } from "../draft/draftStore";
import { AddPhotoButton } from "./AddPhotoButton";
import { CaptionInput } from "./CaptionInput";
import { PhotoUploadStatus } from "./PhotoUploadStatus";
import { toDisplayedPhoto } from "./toDisplayedPhoto";

interface SectionPhotoProps {
  draftId: string;
  sectionKey: string;
}

/** A section's photo with its caption, or the button that adds one. */
export function SectionPhoto({ draftId, sectionKey }: SectionPhotoProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const language = useDraft(draftId, ({ content }) => content.language);
  // Without its caption, so that typing one does not re-render the image.
  const photo = useDraft(
    draftId,
    useShallow(({ content }: LocalDraft) => {
      const sectionPhoto = findSection(content, sectionKey)?.photo;
      return sectionPhoto && { ...sectionPhoto, caption: "" };
    }),
  );

  if (!photo) return <AddPhotoButton draftId={draftId} sectionKey={sectionKey} />;

  async function removePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("composer.photo.removeTitle"),
      message: t("composer.photo.removeMessage"),
      confirmLabel: t("composer.remove"),
      isDestructive: true,
    });
    if (isConfirmed) editSection(draftId, sectionKey, { photo: null });
  }

  return (
    <View style={styles.figure}>
      <View>
        <ArticlePhoto photo={toDisplayedPhoto(photo)} language={language} isPrivate />
        <View style={styles.removeButton}>
          <AppIconButton
            icon="close"
            iconSize={20}
            label={t("composer.photo.remove")}
            backgroundColor="surface"
            onPress={removePhoto}
          />
        </View>
      </View>
      {photo.id === null && photo.fileKey !== null && (
        <PhotoUploadStatus draftId={draftId} fileKey={photo.fileKey} />
      )}
      <CaptionInput draftId={draftId} sectionKey={sectionKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, paddingTop: spacing.xs },
  removeButton: { position: "absolute", top: spacing.sm, end: spacing.sm },
});
