import type { DisplayedPhoto } from "@/features/article/ArticlePhoto";
import { getServices } from "@/platform";
import { normalizeLine } from "@/utils/text";

import type { DraftPhoto } from "../draft/draftContent";

/** Prefers the copy on this device, which needs no connection. */
export function toDisplayedPhoto({ id, fileKey, ...photo }: DraftPhoto): DisplayedPhoto {
  const source = fileKey
    ? { uri: getServices().fileStorage.getFileUri(fileKey) }
    : { id: id ?? "" };
  return { ...photo, ...source, caption: normalizeLine(photo.caption) };
}
