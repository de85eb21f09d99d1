import type { Schemas } from "@/api";
import { countDraftWords, isContentEmpty } from "@/features/composer/draft/draftContent";
import {
  hasLocalOnlyData,
  hasUnsavedChanges,
  type LocalDraft,
} from "@/features/composer/draft/draftStore";
import { normalizeLine } from "@/utils/text";

export type OwnArticle = Schemas["OwnArticle"] & {
  /** True while this device has changes that the server lacks. */
  isUnsaved?: boolean;
};

function toOwnArticle(draft: LocalDraft): OwnArticle {
  const { id, content, updatedAtMs } = draft;
  return {
    id,
    status: "draft",
    removalRuleId: null,
    topicId: content.topicId,
    language: content.language,
    title: normalizeLine(content.title),
    wordCount: countDraftWords(content),
    insightCount: 0,
    hasUnpublishedChanges: false,
    date: new Date(updatedAtMs).toISOString(),
    isUnsaved: hasUnsavedChanges(draft),
  };
}

function isNewerThanList(draft: LocalDraft, fetchedAtMs: number): boolean {
  return (
    hasLocalOnlyData(draft) || (draft.updatedAtMs > fetchedAtMs && !isContentEmpty(draft.content))
  );
}

/** Overlays the server's list, fetched at `fetchedAtMs`, with what this device knows better. */
export function overlayLocalDrafts(
  serverItems: Schemas["OwnArticle"][],
  localDrafts: LocalDraft[],
  fetchedAtMs: number,
): OwnArticle[] {
  const newerDrafts = localDrafts
    .filter((draft) =>
      // Changes to an article that was deleted elsewhere stay reachable as a draft.
      draft.isPublished
        ? hasLocalOnlyData(draft) && !serverItems.some(({ id }) => id === draft.id)
        : isNewerThanList(draft, fetchedAtMs),
    )
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs);
  const otherItems = serverItems
    .filter(({ id }) => !newerDrafts.some((draft) => draft.id === id))
    .map((item) => {
      const isUnsaved = localDrafts.some(
        (draft) => draft.id === item.id && hasUnsavedChanges(draft),
      );
      return isUnsaved ? { ...item, hasUnpublishedChanges: true, isUnsaved } : item;
    });
  return [...newerDrafts.map(toOwnArticle), ...otherItems];
}
