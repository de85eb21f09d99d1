import { uploadToApi, type Schemas } from "@/api";
import { getServices } from "@/platform";

import { listPhotos } from "../draft/draftContent";
import { editPhotos } from "../draft/draftEdits";
import { findDraft, type LocalDraft } from "../draft/draftStore";
import { setPhotoUpload, useSyncStatusStore } from "../draft/syncStatusStore";

const runningUploads = new Map<string, Promise<void>>();

async function sendPhoto(draftId: string, fileKey: string): Promise<void> {
  setPhotoUpload(fileKey, { status: "uploading", fraction: 0 });
  try {
    const { id } = await uploadToApi<Schemas["Photo"]>("/photos", {
      fileUri: getServices().fileStorage.getFileUri(fileKey),
      fieldName: "file",
      mimeType: "image/jpeg",
      onProgress: (fraction) => setPhotoUpload(fileKey, { status: "uploading", fraction }),
    });
    editPhotos(draftId, (photo) => (photo.fileKey === fileKey ? { ...photo, id } : photo));
    setPhotoUpload(fileKey, undefined);
  } catch (error) {
    setPhotoUpload(fileKey, { status: "failed", error });
    throw error;
  }
}

/** Joins the file's upload if one is running. */
function uploadPhoto(draftId: string, fileKey: string): Promise<void> {
  const upload =
    runningUploads.get(fileKey) ??
    sendPhoto(draftId, fileKey).finally(() => runningUploads.delete(fileKey));
  runningUploads.set(fileKey, upload);
  return upload;
}

function listPendingFileKeys(draft: LocalDraft | undefined): string[] {
  const photos = draft ? listPhotos(draft.content) : [];
  return photos.flatMap(({ id, fileKey }) => (id === null && fileKey ? [fileKey] : []));
}

/** Uploads in the background; the photo shows the progress and any failure. */
export function startPhotoUpload(draftId: string, fileKey: string): void {
  uploadPhoto(draftId, fileKey).catch(() => undefined);
}

/** Leaves failed uploads for the writer's Retry or the next connection. */
export function startPendingUploads(draft: LocalDraft): void {
  const { photoUploads } = useSyncStatusStore.getState();
  listPendingFileKeys(draft)
    .filter((fileKey) => !photoUploads[fileKey])
    .forEach((fileKey) => startPhotoUpload(draft.id, fileKey));
}

export async function uploadPendingPhotos(draftId: string): Promise<void> {
  const fileKeys = listPendingFileKeys(findDraft(draftId));
  await Promise.all(fileKeys.map((fileKey) => uploadPhoto(draftId, fileKey)));
}
