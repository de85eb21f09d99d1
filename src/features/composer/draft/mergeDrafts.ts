import { normalizeLine } from "@/utils/text";

import {
  isJsonEqual,
  listPhotos,
  toSectionPayload,
  type DraftContent,
  type DraftPayload,
  type DraftPhoto,
  type DraftSection,
  type LineField,
} from "./draftContent";

function mergeLine(base: string, local: string, remote: string): string {
  const localLine = normalizeLine(local);
  if (remote === base || remote === localLine) return local;
  return localLine === base ? remote : `${remote} ${local}`.trim();
}

/** Equal for sections with the same text and photo. A photo that awaits upload is unique. */
function getSignature(section: DraftSection): string {
  const isUploaded = !section.photo || section.photo.id !== null;
  return isUploaded ? JSON.stringify(toSectionPayload(section)) : section.key;
}

function mergeSections(
  base: DraftPayload["sections"],
  local: DraftSection[],
  remote: DraftSection[],
): DraftSection[] {
  const baseSignatures = base.map((section) => JSON.stringify(section));
  const localSignatures = local.map(getSignature);
  const remoteSignatures = remote.map(getSignature);
  if (isJsonEqual(remoteSignatures, baseSignatures)) return local;
  if (isJsonEqual(remoteSignatures, localSignatures)) return local;
  if (isJsonEqual(localSignatures, baseSignatures)) return remote;

  // Leave out what only the other device changed or removed, then insert what it wrote.
  const merged = local.filter((section) => {
    const signature = getSignature(section);
    return !baseSignatures.includes(signature) || remoteSignatures.includes(signature);
  });
  remote.forEach((section, index) => {
    const signature = getSignature(section);
    if (!baseSignatures.includes(signature) && !localSignatures.includes(signature)) {
      merged.splice(index, 0, section);
    }
  });
  return merged;
}

/** The server's copy has no file keys, and a file that nothing refers to is deleted. */
function restoreFileKey(section: DraftSection, localPhotos: DraftPhoto[]): DraftSection {
  const { photo } = section;
  const fileKey = localPhotos.find(({ id }) => id === photo?.id)?.fileKey;
  return photo && fileKey ? { ...section, photo: { ...photo, fileKey } } : section;
}

/**
 * Three-way merge of this device's content and the server's, which both descend from `base`.
 * Where both changed the same line or section, the result holds both texts.
 */
export function mergeDrafts(
  base: DraftPayload,
  local: DraftContent,
  remote: DraftContent,
): DraftContent {
  const mergeField = (field: LineField): string =>
    mergeLine(base[field], local[field], remote[field]);
  const remoteSections = remote.sections.map((section) =>
    restoreFileKey(section, listPhotos(local)),
  );
  return {
    topicId: local.topicId === base.topicId ? remote.topicId : local.topicId,
    language: local.language === base.language ? remote.language : local.language,
    title: mergeField("title"),
    teaser: mergeField("teaser"),
    sections: mergeSections(base.sections, local.sections, remoteSections),
    takeaway: mergeField("takeaway"),
  };
}
