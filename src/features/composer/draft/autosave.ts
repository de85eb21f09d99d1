import { focusManager } from "@tanstack/react-query";

import { getBackoffDelayMs, isTransientError } from "@/api";

import { startPendingUploads } from "../photos/photoUploads";
import { hasUnsavedText, listDrafts, useDraftStore, type LocalDraft } from "./draftStore";
import { saveDraft } from "./draftSync";
import { useSyncStatusStore } from "./syncStatusStore";

const SAVE_INTERVAL_MS = 2000;

function isSaveDue(draft: LocalDraft): boolean {
  const failure = useSyncStatusStore.getState().saveFailures[draft.id];
  const isRefused = failure?.content === draft.content && !isTransientError(failure.error);
  return !isRefused && hasUnsavedText(draft);
}

/** Sends unsaved text and photos now and after each change. Returns a function that stops it. */
export function startAutosave(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleSave(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(saveDueDrafts, delayMs);
  }

  async function saveDueDrafts(): Promise<void> {
    clearTimeout(timer);
    const drafts = listDrafts();
    drafts.forEach(startPendingUploads);
    const dueIds = drafts.filter(isSaveDue).map(({ id }) => id);
    await Promise.all(dueIds.map(saveDraft));
    timer = undefined;

    const { saveFailures } = useSyncStatusStore.getState();
    failureCount = dueIds.some((id) => saveFailures[id]) ? failureCount + 1 : 0;
    if (listDrafts().some(isSaveDue)) {
      scheduleSave(failureCount > 0 ? getBackoffDelayMs(failureCount) : SAVE_INTERVAL_MS);
    }
  }

  // A new connection or session is a reason to try failed requests again.
  useSyncStatusStore.setState(useSyncStatusStore.getInitialState());
  scheduleSave(0);
  const unsubscribeFromDrafts = useDraftStore.subscribe(() => scheduleSave(SAVE_INTERVAL_MS));
  // Timers stop in the background, so save as the app leaves the screen.
  const unsubscribeFromFocus = focusManager.subscribe(() => void saveDueDrafts());

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromDrafts();
    unsubscribeFromFocus();
  };
}
