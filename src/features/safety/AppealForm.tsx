import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/api";
import { AppButton, AppText, AppTextInput } from "@/components/primitives";
import {
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  useSnackbar,
  useDiscardConfirmation,
} from "@/components/shared";
import { TEXT_LIMITS } from "@/constants";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";
import { isLengthValid } from "@/utils/text";

import { useAppealMutation, type Removal } from "./removals";
import { RemovalSummary } from "./RemovalSummary";
import type { Target } from "./target";

interface AppealFormProps {
  target: Target;
  removal: Removal;
}

export function AppealForm({ target, removal }: AppealFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const requireSignIn = useRequireSignIn();
  const [text, setText] = useState("");
  const appeal = useAppealMutation(target);
  useDiscardConfirmation(text.trim() !== "");

  async function sendAppeal(): Promise<void> {
    // The session can expire while the form is open.
    if (!requireSignIn()) return;
    try {
      await appeal.mutateAsync(text);
      showSnackbar(t("safety.appeal.sent"));
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      contentContainerStyle={styles.content}
      footer={
        <AppButton
          label={t("safety.appeal.send")}
          disabled={!isLengthValid(text, TEXT_LIMITS.appeal, "paragraphs")}
          loading={appeal.isPending}
          onPress={sendAppeal}
        />
      }
    >
      <OfflineBanner />
      <RemovalSummary targetType={target.targetType} removal={removal} />
      <View style={styles.field}>
        <AppTextInput
          label={t("safety.appeal.label")}
          placeholder={t("safety.appeal.placeholder")}
          value={text}
          onChangeText={setText}
          limits={TEXT_LIMITS.appeal}
          format="paragraphs"
          multiline
          minLines={3}
        />
        <AppText variant="secondary" color="onSurfaceVariant">
          {t("safety.appeal.hint")}
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  field: { gap: spacing.sm },
});
