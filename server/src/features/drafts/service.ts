import { isDeepStrictEqual } from "node:util";
import type { Queryable } from "../../database/database.ts";
import { ApiError, assertRevision } from "../../http/errors.ts";
import type { Services } from "../../services.ts";
import { createArticleUnavailableError } from "../articles/queries.ts";
import { eraseArticles } from "../articles/service.ts";
import { listOwnPhotos } from "../photos/queries.ts";
import { deleteDraftRow, storeDraft } from "./queries.ts";
import type { Draft, DraftSave } from "./schemas.ts";
import { lockDraftState, lockEditableState, type DraftKey, type EditableState } from "./state.ts";

async function buildDraft(
  transaction: Queryable,
  { id, authorId }: DraftKey,
  { revision, content, publishedContent }: Omit<EditableState, "kind">,
): Promise<Draft> {
  const photoIds = content.sections.flatMap((section) => section.photoId ?? []);
  const photos = await listOwnPhotos(transaction, authorId, photoIds);
  return { id, revision, ...content, photos, isPublished: publishedContent !== null };
}

export function getDraft({ database }: Services, key: DraftKey): Promise<Draft> {
  return database.runTransaction(async (transaction) =>
    buildDraft(transaction, key, await lockEditableState(transaction, key)),
  );
}

export function saveDraft(
  { database, clock }: Services,
  key: DraftKey,
  { revision: baseRevision, ...content }: DraftSave,
): Promise<Draft> {
  return database.runTransaction(async (transaction) => {
    const state = await lockDraftState(transaction, key);
    if (state.kind === "foreign") {
      throw new ApiError("id_conflict", `id ${key.id} belongs to another member`);
    }
    if (state.kind === "deleted") {
      throw new ApiError("item_deleted", `article ${key.id} was deleted`);
    }

    const current = state.kind === "editable" ? state : null;
    // A retry of a save that was applied succeeds, whatever its revision.
    if (current && isDeepStrictEqual(content, current.content)) {
      return buildDraft(transaction, key, current);
    }
    if (current) assertRevision(current.revision, baseRevision);

    const revision = (current?.revision ?? 0) + 1;
    const publishedContent = current?.publishedContent ?? null;
    const changes = isDeepStrictEqual(content, publishedContent) ? null : content;
    await storeDraft(transaction, key.id, { ...key, revision, content: changes }, clock.getNow());
    return buildDraft(transaction, key, { revision, content, publishedContent });
  });
}

/** Deletes a draft, or the unpublished changes to an article. */
export function deleteDraft({ database, clock }: Services, key: DraftKey): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = await lockDraftState(transaction, key);
    if (state.kind !== "editable") return;
    if (!state.publishedContent) return deleteDraftRow(transaction, key.id);
    const draft = { ...key, revision: state.revision + 1, content: null };
    await storeDraft(transaction, key.id, draft, clock.getNow());
  });
}

export function deleteArticle({ database }: Services, key: DraftKey): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = await lockDraftState(transaction, key);
    if (state.kind === "deleted") return;
    if (state.kind !== "editable" || !state.publishedContent) {
      throw createArticleUnavailableError(key.id);
    }
    await eraseArticles(transaction, [key.id]);
    await deleteDraftRow(transaction, key.id);
  });
}
