import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api";
import { getServices } from "@/platform";
import { createAccountStore } from "@/stores/accountStore";

import {
  isContentEmpty,
  isJsonEqual,
  listPhotos,
  toPayload,
  type DraftContent,
  type DraftPayload,
} from "./draftContent";

export interface Recording {
  fileKey: string;
  durationMs: number;
  wasInterrupted: boolean;
}

export type SpokenParts = Schemas["Transcription"]["parts"];

export interface LocalDraft {
  id: string;
  content: DraftContent;
  /** The composer's current step, counted from 1. */
  step: number;
  /** True when the draft edits an article. */
  isPublished: boolean;
  /** The last revision received from the server, or 0. */
  revision: number;
  /** The server's content at `revision`, or null if the server has never had the draft. */
  savedPayload: DraftPayload | null;
  /** A save whose response has not arrived. It is repeated unchanged before any newer one. */
  pendingPayload: DraftPayload | null;
  /** The last edit or save on this device. */
  updatedAtMs: number;
  /** Set when another device's changes were combined with unsaved ones, until acknowledged. */
  wasMerged: boolean;
  /** Kept until it is transcribed or discarded. */
  recording: Recording | null;
  /** Kept until the writer has reviewed them. */
  spokenParts: SpokenParts | null;
}

interface DraftState {
  drafts: Record<string, LocalDraft>;
}

export function hasUnsavedText({ content, savedPayload, pendingPayload }: LocalDraft): boolean {
  if (pendingPayload) return true;
  return savedPayload ? !isJsonEqual(toPayload(content), savedPayload) : !isContentEmpty(content);
}

export function hasUnsavedChanges(draft: LocalDraft): boolean {
  return hasUnsavedText(draft) || listPhotos(draft.content).some((photo) => photo.id === null);
}

/** Whether the device holds anything of the draft that the server lacks. */
export function hasLocalOnlyData(draft: LocalDraft): boolean {
  return hasUnsavedChanges(draft) || draft.recording !== null || draft.spokenParts !== null;
}

export const useDraftStore = createAccountStore<DraftState>(
  {
    name: "drafts",
    hasUnsentWriting: ({ drafts }) => Object.values(drafts).some(hasLocalOnlyData),
  },
  () => ({ drafts: {} }),
);

export function findDraft(id: string): LocalDraft | undefined {
  return useDraftStore.getState().drafts[id];
}

export function listDrafts(): LocalDraft[] {
  return Object.values(useDraftStore.getState().drafts);
}

function listFileKeys(draft: LocalDraft | undefined): string[] {
  if (!draft) return [];
  return [...listPhotos(draft.content), draft.recording].flatMap((file) => file?.fileKey ?? []);
}

/** Stores `draft`, or removes the entry for undefined, and deletes the files that fell out of use. */
function setDraft(id: string, draft: LocalDraft | undefined): void {
  const { [id]: previousDraft, ...otherDrafts } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts: draft ? { ...otherDrafts, [id]: draft } : otherDrafts });

  const keptFileKeys = listDrafts().flatMap(listFileKeys);
  listFileKeys(previousDraft)
    .filter((fileKey) => !keptFileKeys.includes(fileKey))
    .forEach((fileKey) => void getServices().fileStorage.deleteFile(fileKey));
}

/** Returns the new draft's id. */
export function createDraft(content: DraftContent, fields: Partial<LocalDraft> = {}): string {
  const id = fields.id ?? randomUUID();
  setDraft(id, {
    id,
    content,
    step: 1,
    isPublished: false,
    revision: 0,
    savedPayload: null,
    pendingPayload: null,
    updatedAtMs: Date.now(),
    wasMerged: false,
    recording: null,
    spokenParts: null,
    ...fields,
  });
  return id;
}

/** Does nothing if the draft is gone, as when a request outlives it. */
export function updateDraft(id: string, changes: Partial<LocalDraft>): void {
  const draft = findDraft(id);
  if (draft) setDraft(id, { ...draft, ...changes });
}

export function removeDraft(id: string): void {
  setDraft(id, undefined);
}

/** Removes a draft that is empty, or that only mirrors the server's copy of an article. */
export function removeDraftIfRedundant(id: string): void {
  const draft = findDraft(id);
  if (!draft || hasLocalOnlyData(draft) || listFileKeys(draft).length > 0) return;
  if (draft.isPublished || !draft.savedPayload) removeDraft(id);
}

/** Subscribes to one value of a draft. The caller's parent must render it only while one exists. */
export function useDraft<Value>(id: string, select: (draft: LocalDraft) => Value): Value {
  return useDraftStore(({ drafts }) => {
    const draft = drafts[id];
    if (!draft) throw new Error(`Draft ${id} is not on this device`);
    return select(draft);
  });
}

export function useHasDraft(id: string): boolean {
  return useDraftStore(({ drafts }) => id in drafts);
}
