import { randomUUID } from "expo-crypto";

import { TEXT_LIMITS } from "@/constants";
import { enqueueWrite } from "@/features/writeQueue/writeQueueStore";
import { isLengthValid, normalizeParagraphs } from "@/utils/text";

import { deleteReplyDraft, getReplyDraft } from "./replyDraftStore";

export function isReplyValid(text: string): boolean {
  return isLengthValid(text, TEXT_LIMITS.reply, "paragraphs");
}

/** Moves the article's draft to the queue. Returns false without a valid one, as on a second tap. */
export function submitReplyDraft(articleId: string, insightId: string): boolean {
  const { text } = getReplyDraft(articleId);
  if (!isReplyValid(text)) return false;
  enqueueWrite({
    type: "reply",
    id: randomUUID(),
    articleId,
    insightId,
    text: normalizeParagraphs(text),
  });
  deleteReplyDraft(articleId);
  return true;
}
