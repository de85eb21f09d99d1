import { callApi, hasErrorCode, queryClient, type Schemas } from "@/api";
import { getArticleKey } from "@/features/article/queries";

import { uploadPendingPhotos } from "../photos/photoUploads";
import { isJsonEqual, toPayload } from "./draftContent";
import { editPhotos } from "./draftEdits";
import { findDraft, updateDraft } from "./draftStore";
import { OWN_ARTICLES_KEY, pullDraft, pushDraft, runExclusively } from "./draftSync";

/** Marks everything that shows the article as stale, after it was published or deleted. */
export function invalidateArticleQueries(id: string): void {
  for (const queryKey of [
    OWN_ARTICLES_KEY,
    getArticleKey(id),
    ["profile"],
    ["stats"],
    ["journal"],
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

async function sendPublication(id: string): Promise<Schemas["Article"] | null> {
  const previewedDraft = findDraft(id);
  await pushDraft(id);
  const draft = findDraft(id);
  if (!previewedDraft || !draft) return null;
  if (!isJsonEqual(toPayload(previewedDraft.content), draft.savedPayload)) return null;

  const body = { revision: draft.revision };
  try {
    return await callApi((api) =>
      api.POST("/drafts/{id}/publish", { params: { path: { id } }, body }),
    );
  } catch (error) {
    if (hasErrorCode(error, "photo_invalid")) {
      // The server removes an upload that no saved draft refers to; upload the kept files again.
      editPhotos(id, (photo) => (photo.fileKey ? { ...photo, id: null } : photo));
    }
    if (hasErrorCode(error, "not_found")) {
      // Another device deleted the draft; the next attempt saves it again.
      updateDraft(id, { revision: 0, savedPayload: null });
    }
    if (!hasErrorCode(error, "revision_conflict")) throw error;
    await pullDraft(id);
    return null;
  }
}

/** Resolves to null, without publishing, if another device has changed the previewed text. */
export async function publishDraft(id: string): Promise<Schemas["Article"] | null> {
  await uploadPendingPhotos(id);
  const article = await runExclusively(id, () => sendPublication(id));
  if (!article) return null;
  editPhotos(id, (photo) => ({ ...photo, fileKey: null }));
  updateDraft(id, { isPublished: true, wasMerged: false });
  invalidateArticleQueries(id);
  return article;
}
