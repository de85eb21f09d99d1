import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api";
import { TEXT_LIMITS } from "@/constants";
import { enqueueWrite } from "@/features/writeQueue/writeQueueStore";
import { getLocalDate } from "@/utils/localDate";
import { isLengthValid, normalizeLine } from "@/utils/text";

import { getArticleTitle } from "./articleTitle";
import { deleteInsightDraft, getInsightDraft } from "./insightDraftStore";

export function isInsightValid(text: string): boolean {
  return isLengthValid(text, TEXT_LIMITS.insight);
}

/** Moves the article's draft to the queue. Returns false without a valid one, as on a second tap. */
export function submitInsightDraft(article: Schemas["Article"]): boolean {
  const text = getInsightDraft(article.id) ?? "";
  if (!isInsightValid(text)) return false;
  enqueueWrite({
    type: "insight",
    id: randomUUID(),
    articleId: article.id,
    articleTitle: getArticleTitle(article).title,
    topicId: article.topicId,
    text: normalizeLine(text),
    localDate: getLocalDate(),
  });
  deleteInsightDraft(article.id);
  return true;
}
