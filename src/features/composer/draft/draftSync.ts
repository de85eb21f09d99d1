import { ApiError, callApi, hasErrorCode, isTransientError, queryClient } from "@/api";

import { isJsonEqual, toContent, toPayload } from "./draftContent";
import {
  createDraft,
  findDraft,
  hasLocalOnlyData,
  hasUnsavedChanges,
  hasUnsavedText,
  removeDraft,
  updateDraft,
  type LocalDraft,
} from "./draftStore";
import { mergeDrafts } from "./mergeDrafts";
import { STEPS } from "./publishProblems";
import { setSaveFailure } from "./syncStatusStore";

export const OWN_ARTICLES_KEY = ["ownArticles"] as const;

const lastTasks = new Map<string, Promise<unknown>>();

/** Runs the requests of one draft one at a time, so that each sees the previous one's revision. */
export function runExclusively<Result>(id: string, task: () => Promise<Result>): Promise<Result> {
  const result = Promise.allSettled([lastTasks.get(id)]).then(task);
  lastTasks.set(id, result);
  return result;
}

/** Merges the server's copy into the device's. Call it inside `runExclusively`. */
export async function pullDraft(id: string): Promise<void> {
  const remote = await callApi((api) => api.GET("/drafts/{id}", { params: { path: { id } } }));
  const remoteContent = toContent(remote);
  const savedPayload = toPayload(remoteContent);
  const serverFields = { revision: remote.revision, isPublished: remote.isPublished, savedPayload };

  const draft = findDraft(id);
  if (!draft) {
    createDraft(remoteContent, { id, step: STEPS.title, ...serverFields, updatedAtMs: 0 });
    return;
  }
  const content = mergeDrafts(draft.savedPayload ?? savedPayload, draft.content, remoteContent);
  const isChanged = !isJsonEqual(content, draft.content);
  const wasMerged = draft.wasMerged || (isChanged && hasUnsavedChanges(draft));
  updateDraft(id, { ...serverFields, content, wasMerged });
}

async function sendSave({ id, content, revision, pendingPayload }: LocalDraft): Promise<void> {
  const payload = pendingPayload ?? toPayload(content);
  updateDraft(id, { pendingPayload: payload });
  try {
    const saved = await callApi((api) =>
      api.PUT("/drafts/{id}", { params: { path: { id } }, body: { ...payload, revision } }),
    );
    updateDraft(id, {
      revision: saved.revision,
      isPublished: saved.isPublished,
      savedPayload: payload,
      pendingPayload: null,
      updatedAtMs: Date.now(),
    });
  } catch (error) {
    const isRefused = error instanceof ApiError && !isTransientError(error);
    if (isRefused) updateDraft(id, { pendingPayload: null });
    throw error;
  }
}

/** Saves the text typed so far, merging after a conflict. Call it inside `runExclusively`. */
export async function pushDraft(id: string): Promise<void> {
  const draft = findDraft(id);
  if (!draft || !hasUnsavedText(draft)) return;
  try {
    await sendSave(draft);
    if (draft.pendingPayload) await pushDraft(id);
  } catch (error) {
    if (!hasErrorCode(error, "revision_conflict")) throw error;
    await pullDraft(id);
    await pushDraft(id);
  }
}

/** Records a failure in the sync status store instead of throwing it. */
export function saveDraft(id: string): Promise<void> {
  return runExclusively(id, async () => {
    const draft = findDraft(id);
    if (!draft || !hasUnsavedText(draft)) return;
    try {
      await pushDraft(id);
      setSaveFailure(id, undefined);
      void queryClient.invalidateQueries({ queryKey: OWN_ARTICLES_KEY });
    } catch (error) {
      setSaveFailure(id, { error, content: findDraft(id)?.content ?? draft.content });
    }
  });
}

/** Loads a draft or an article to edit, or brings the device's copy up to date. */
export async function refreshDraft(id: string): Promise<void> {
  await saveDraft(id);
  await runExclusively(id, async () => {
    const draft = findDraft(id);
    // After a lost response, the server's copy could be mistaken for another device's text.
    if (draft && (!draft.savedPayload || draft.pendingPayload)) return;
    try {
      await pullDraft(id);
    } catch (error) {
      const latestDraft = findDraft(id);
      const isDisposable = latestDraft && !hasLocalOnlyData(latestDraft);
      if (isDisposable && hasErrorCode(error, "not_found")) removeDraft(id);
      throw error;
    }
  });
}

/** Deletes a draft, or the unpublished changes to an article, here and on the server. */
export function discardDraft(id: string): Promise<void> {
  return runExclusively(id, async () => {
    const draft = findDraft(id);
    const isLocalOnly = draft && !draft.savedPayload && !draft.pendingPayload;
    if (!isLocalOnly) {
      await callApi((api) => api.DELETE("/drafts/{id}", { params: { path: { id } } }));
    }
    removeDraft(id);
  });
}
