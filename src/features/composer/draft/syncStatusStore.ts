import { create } from "zustand";

import type { DraftContent } from "./draftContent";

export interface SaveFailure {
  error: unknown;
  /** The content whose save failed. A refused save is not repeated until the content changes. */
  content: DraftContent;
}

export type PhotoUpload =
  { status: "uploading"; fraction: number } | { status: "failed"; error: unknown };

interface SyncStatusState {
  /** By draft id. */
  saveFailures: Record<string, SaveFailure | undefined>;
  /** By file key. */
  photoUploads: Record<string, PhotoUpload | undefined>;
}

/** The progress and failures of requests. Not persisted: a restart tries everything again. */
export const useSyncStatusStore = create<SyncStatusState>(() => ({
  saveFailures: {},
  photoUploads: {},
}));

export function setSaveFailure(draftId: string, failure: SaveFailure | undefined): void {
  useSyncStatusStore.setState(({ saveFailures }) => ({
    saveFailures: { ...saveFailures, [draftId]: failure },
  }));
}

export function setPhotoUpload(fileKey: string, upload: PhotoUpload | undefined): void {
  useSyncStatusStore.setState(({ photoUploads }) => ({
    photoUploads: { ...photoUploads, [fileKey]: upload },
  }));
}
