import { ApiError } from "../../http/errors.ts";
import type { Services } from "../../services.ts";
import { createArticleUnavailableError } from "../articles/queries.ts";
import { assertThreadAccess, createInsightRequiredError } from "../discussions/access.ts";
import { findStoredReply, insertReply, type ReplyInput } from "./queries.ts";
import type { Reply } from "./schemas.ts";

export async function createReply(
  { database, clock }: Services,
  input: ReplyInput,
): Promise<Reply> {
  const reply = await insertReply(database, input, clock.getNow());
  if (reply) return reply;

  // A repeated request returns the stored reply, even when its author has lost access since.
  const stored = await findStoredReply(database, input.id);
  if (stored?.userId === input.userId && stored.insightId === input.insightId) {
    if (!stored.reply) throw new ApiError("item_deleted", "the reply with this id was deleted");
    return stored.reply;
  }
  if (stored) throw new ApiError("id_conflict", `id ${input.id} belongs to another reply`);

  const { articleId, isOpen } = await assertThreadAccess(database, input.userId, input.insightId);
  throw isOpen ? createInsightRequiredError(articleId) : createArticleUnavailableError(articleId);
}
