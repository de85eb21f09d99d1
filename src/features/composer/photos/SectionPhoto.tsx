import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton, AppTextInput } from "@/components/primitives";
import { useConfirmation } from "@/components/shared";
import { TEXT_LIMITS } from "@/constants";
import { ArticlePhoto } from "@/features/article/ArticlePhoto";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { editSection } from "../draft/draftEdits";
import { useDraft } from "../draft/draftStore";
import { AddPhotoButton } from "./AddPhotoButton";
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
  const photo = useDraft(
    draftId,
    ({ content }) => content.sections.find(({ key }) => key === sectionKey)?.photo,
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
        <ArticlePhoto
          photo={toDisplayedPhoto({ ...photo, caption: "" })}
          language={language}
          isPrivate
        />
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
      <AppTextInput
        label={t("composer.photo.caption")}
        isLabelHidden
        placeholder={t("composer.photo.captionPlaceholder")}
        variant="secondary"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        language={language}
        limits={TEXT_LIMITS.caption}
        value={photo.caption}
        onChangeText={(caption) =>
          editSection(draftId, sectionKey, { photo: { ...photo, caption } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, paddingTop: spacing.xs },
  removeButton: { position: "absolute", top: spacing.sm, end: spacing.sm },
});
