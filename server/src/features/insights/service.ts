import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { createAccountDeletedError } from "../../http/authentication.ts";
import { ApiError, assertRevision } from "../../http/errors.ts";
import type { Services } from "../../services.ts";
import { createArticleUnavailableError } from "../articles/queries.ts";
import { followDiscussion, unfollowDiscussion } from "../follows/queries.ts";
import { lockActiveUser } from "../me/queries.ts";
import { clampLocalDate } from "./localDate.ts";
import {
  EDIT_WINDOW_MINUTES,
  insertInsight,
  lockInsight,
  updateInsightText,
  withdrawInsights,
  type InsightInput,
  type StoredInsight,
} from "./queries.ts";
import type { Insight, InsightEdit } from "./schemas.ts";

function getLiveInsight({ insight }: StoredInsight): Insight {
  if (!insight) throw new ApiError("item_deleted", "the insight with this id was deleted");
  return insight;
}

async function lockOwnInsight(
  transaction: Queryable,
  userId: string,
  id: string,
): Promise<StoredInsight> {
  const stored = await lockInsight(transaction, id);
  if (stored?.userId !== userId) throw new ApiError("not_found", `the viewer has no insight ${id}`);
  return stored;
}

/** Returns the stored insight when the request is a repeat, and otherwise throws the refusal. */
async function resolveRefusedInsert(transaction: Queryable, input: InsightInput): Promise<Insight> {
  const stored = await lockInsight(transaction, input.id);
  if (stored?.userId === input.userId && stored.articleId === input.articleId) {
    return getLiveInsight(stored);
  }
  if (stored) throw new ApiError("id_conflict", `id ${input.id} belongs to another insight`);

  const article = await transaction.queryRow(
    sql`SELECT FROM articles WHERE id = ${input.articleId}`,
  );
  if (!article) throw createArticleUnavailableError(input.articleId);
  throw new ApiError("insight_exists", `the viewer has an insight on article ${input.articleId}`);
}

export function createInsight(
  { database, clock }: Services,
  input: InsightInput,
): Promise<Insight> {
  const now = clock.getNow();
  const localDate = clampLocalDate(input.localDate, now);
  return database.runTransaction(async (transaction) => {
    if (!(await transaction.queryRow(lockActiveUser(input.userId))))
      throw createAccountDeletedError();
    const insight = await insertInsight(transaction, { ...input, localDate }, now);
    if (!insight) return resolveRefusedInsert(transaction, input);
    await followDiscussion(transaction, input.userId, input.articleId, now);
    return insight;
  });
}

export function editInsight(
  { database, clock }: Services,
  userId: string,
  id: string,
  { text, revision }: InsightEdit,
): Promise<Insight> {
  return database.runTransaction(async (transaction) => {
    const insight = getLiveInsight(await lockOwnInsight(transaction, userId, id));
    if (insight.status === "removed") {
      throw new ApiError("item_removed", "a removed insight cannot be edited");
    }
    // A retry of an edit that was applied succeeds, whatever its revision and time.
    if (insight.text === text) return insight;
    if (clock.getNow() > new Date(insight.editableUntil)) {
      throw new ApiError("edit_window_closed", `edits end after ${EDIT_WINDOW_MINUTES} minutes`);
    }
    assertRevision(insight.revision, revision);
    return updateInsightText(transaction, id, text);
  });
}

export function deleteInsight({ database }: Services, userId: string, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { insight } = await lockOwnInsight(transaction, userId, id);
    if (!insight) return;
    await withdrawInsights(transaction, sql`id = ${id}`);
    await unfollowDiscussion(transaction, userId, insight.articleId);
  });
}
