import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/api";
import { AppButton, AppText } from "@/components/primitives";
import { useConfirmation } from "@/components/shared";
import { UnsentTextActions } from "@/features/writeQueue/UnsentTextActions";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";
import { normalizeLine } from "@/utils/text";

import { deleteInsightDraft, setInsightDraft, useInsightDraft } from "./insightDraftStore";
import { InsightInput } from "./InsightInput";
import { isInsightValid } from "./submitInsight";
import { useEditInsight } from "./useEditInsight";
import type { ViewerInsight } from "./useViewerInsight";

interface InsightEditorProps {
  insight: ViewerInsight;
  isEditable: boolean;
  autoFocus: boolean;
}

/** Edits the draft that is stored under the insight's id. Deleting that draft closes the editor. */
export function InsightEditor({
  insight,
  isEditable,
  autoFocus,
}: InsightEditorProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const text = useInsightDraft(insight.id) ?? insight.text;
  const edit = useEditInsight(insight);
  const isChanged = normalizeLine(text) !== insight.text;
  const isWindowClosed = insight.stored !== undefined && !isEditable;
  const closeEditor = (): void => deleteInsightDraft(insight.id);

  async function cancelEdit(): Promise<void> {
    const confirmation = {
      title: t("insight.edit.discardTitle"),
      message: t("insight.edit.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("insight.edit.keepEditing"),
      isDestructive: true,
    };
    if (!isChanged || (await requestConfirmation(confirmation))) closeEditor();
  }

  return (
    <View style={styles.editor}>
      <InsightInput
        value={text}
        onChangeText={(value) => setInsightDraft(insight.id, value)}
        autoFocus={autoFocus}
        editable={!edit.isPending}
        minLines={2}
        error={edit.error && !isWindowClosed ? getErrorMessage(edit.error) : undefined}
      />
      {isWindowClosed ? (
        <View>
          <AppText variant="secondary" color="error" role="alert">
            {t("errors.codes.edit_window_closed")}
          </AppText>
          <UnsentTextActions text={text} onDiscard={closeEditor} />
        </View>
      ) : (
        <View style={styles.actions}>
          <AppButton variant="text" compact label={t("common.cancel")} onPress={cancelEdit} />
          <AppButton
            compact
            label={t("common.save")}
            disabled={!isEditable || !isChanged || !isInsightValid(text)}
            loading={edit.isPending}
            onPress={() => edit.mutate(text)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, paddingVertical: spacing.xs },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: spacing.gutter },
});
