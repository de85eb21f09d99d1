import type { ReactElement, Ref } from "react";
import { StyleSheet, useWindowDimensions, View, type TextInput } from "react-native";

import { AppIconButton, AppText, AppTextInput, useAnnouncement } from "@/components/primitives";
import { TEXT_LIMITS } from "@/constants";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme";
import { countCharacters } from "@/utils/text";

import { findThread, type DiscussionData } from "./discussionUpdates";
import { updateReplyDraft, useReplyDraft } from "./replyDraftStore";
import { isReplyValid, submitReplyDraft } from "./submitReply";

interface ReplyBoxProps {
  articleId: string;
  ownInsightId: string;
  data: DiscussionData | undefined;
  inputRef: Ref<TextInput>;
  onSent: (insightId: string) => void;
}

const COUNTER_THRESHOLD = 800;
// The field then scrolls, which leaves the counter and Send above a small phone's keyboard.
const MAX_LINE_COUNT = 4;

export function ReplyBox({
  articleId,
  ownInsightId,
  data,
  inputRef,
  onSent,
}: ReplyBoxProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { text, insightId } = useReplyDraft(articleId);
  const name = insightId ? findThread(data, insightId)?.author?.displayName : undefined;
  const targetLabel = name
    ? t("discussion.reply.replyingTo", { name })
    : t("discussion.reply.replyingToEarlier");
  const hasCounter = countCharacters(text, "paragraphs") >= COUNTER_THRESHOLD;
  useAnnouncement(insightId ? targetLabel : undefined);

  function sendReply(): void {
    const targetId = insightId ?? ownInsightId;
    if (submitReplyDraft(articleId, targetId)) onSent(targetId);
  }

  return (
    <View>
      {insightId && (
        <View style={styles.target}>
          <AppText
            variant="captionStrong"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.fill}
          >
            {targetLabel}
          </AppText>
          <AppIconButton
            icon="close"
            iconSize={18}
            color="onSurfaceVariant"
            label={t("discussion.reply.clearTarget")}
            onPress={() => updateReplyDraft(articleId, { insightId: null })}
          />
        </View>
      )}
      <View style={styles.inputRow}>
        <AppTextInput
          ref={inputRef}
          label={t("discussion.reply.placeholder")}
          placeholder={t(
            insightId ? "discussion.reply.placeholder" : "discussion.reply.ownPlaceholder",
          )}
          isLabelHidden
          appearance="filled"
          value={text}
          onChangeText={(value) => updateReplyDraft(articleId, { text: value })}
          multiline
          maxLines={Math.max(2, Math.floor(MAX_LINE_COUNT / fontScale))}
          limits={hasCounter ? TEXT_LIMITS.reply : undefined}
          format="paragraphs"
          style={styles.fill}
        />
        <AppIconButton
          icon="send"
          iconSize={22}
          color="onPrimary"
          backgroundColor="primary"
          label={t("discussion.reply.send")}
          disabled={!isReplyValid(text)}
          onPress={sendReply}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: "row", alignItems: "center", marginTop: -spacing.md },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  fill: { flex: 1 },
});
