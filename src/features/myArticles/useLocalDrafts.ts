import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { listDrafts, useDraftStore, type LocalDraft } from "@/features/composer/draft/draftStore";

/** Follows the store only while focused, so that typing in the composer re-renders no list. */
export function useLocalDrafts(): LocalDraft[] {
  const [drafts, setDrafts] = useState(listDrafts);

  useFocusEffect(
    useCallback(() => {
      setDrafts(listDrafts());
      return useDraftStore.subscribe(() => setDrafts(listDrafts()));
    }, []),
  );
  return drafts;
}
