import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIconButton, AppText } from "@/components/primitives";
import { useConfirmation } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";

import { findSection, isSectionEmpty } from "../draft/draftContent";
import { moveSection, removeSection } from "../draft/draftEdits";
import { findDraft } from "../draft/draftStore";
import { SectionPhoto } from "../photos/SectionPhoto";
import { SectionTextInput } from "./SectionTextInput";

interface SectionEditorProps {
  draftId: string;
  sectionKey: string;
  index: number;
  sectionCount: number;
  autoFocus: boolean;
}

const CONTROL_PROPS = { iconSize: 20, color: "onSurfaceVariant" } as const;

export function SectionEditor({
  draftId,
  sectionKey,
  index,
  sectionCount,
  autoFocus,
}: SectionEditorProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const number = index + 1;
  const label = t("composer.section.label", { number });

  async function confirmRemoval(): Promise<void> {
    const content = findDraft(draftId)?.content;
    const section = content && findSection(content, sectionKey);
    const canRemove =
      (section && isSectionEmpty(section)) ||
      (await requestConfirmation({
        title: t("composer.section.removeTitle", { number }),
        message: t("composer.section.removeMessage"),
        confirmLabel: t("composer.remove"),
        isDestructive: true,
      }));
    if (canRemove) removeSection(draftId, sectionKey);
  }

  return (
    <View style={styles.section}>
      {sectionCount > 1 && (
        <View style={styles.header}>
          <AppText variant="label" color="onSurfaceVariant" aria-hidden style={styles.label}>
            {label}
          </AppText>
          <AppIconButton
            {...CONTROL_PROPS}
            icon="arrow-up"
            label={t("composer.section.moveUp", { number })}
            disabled={index === 0}
            onPress={() => moveSection(draftId, index, index - 1)}
          />
          <AppIconButton
            {...CONTROL_PROPS}
            icon="arrow-down"
            label={t("composer.section.moveDown", { number })}
            disabled={number === sectionCount}
            onPress={() => moveSection(draftId, index, index + 1)}
          />
          <AppIconButton
            {...CONTROL_PROPS}
            icon="trash-can-outline"
            label={t("composer.section.remove", { number })}
            onPress={confirmRemoval}
          />
        </View>
      )}
      <SectionTextInput
        draftId={draftId}
        sectionKey={sectionKey}
        label={label}
        placeholder={t(`composer.placeholders.${index === 0 ? "firstSection" : "nextSection"}`)}
        minLines={sectionCount === 1 ? 8 : 3}
        autoFocus={autoFocus}
      />
      <SectionPhoto draftId={draftId} sectionKey={sectionKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
});
