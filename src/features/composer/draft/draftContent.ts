import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api";
import type { TopicId } from "@/constants";
import { countWords, normalizeLine, normalizeParagraphs } from "@/utils/text";

export const MAX_SECTION_COUNT = 20;

export interface DraftPhoto {
  /** The server's id, or null until the upload succeeds. */
  id: string | null;
  /** The copy on this device, kept until publication. Null for a photo added elsewhere. */
  fileKey: string | null;
  width: number;
  height: number;
  caption: string;
}

export interface DraftSection {
  /** Identifies the section on this device only. */
  key: string;
  text: string;
  photo: DraftPhoto | null;
}

/** A draft's text exactly as typed. */
export interface DraftContent {
  topicId: TopicId | null;
  language: string;
  title: string;
  teaser: string;
  sections: DraftSection[];
  takeaway: string;
}

export type LineField = "title" | "teaser" | "takeaway";

/** A draft's text as the server stores it: normalized, and with uploaded photos only. */
export type DraftPayload = Omit<Schemas["DraftSave"], "revision">;

export function createSection(text = ""): DraftSection {
  return { key: randomUUID(), text, photo: null };
}

export function createEmptyContent(language: string): DraftContent {
  const sections = [createSection()];
  return { topicId: null, language, title: "", teaser: "", sections, takeaway: "" };
}

export function findSection(content: DraftContent, sectionKey: string): DraftSection | undefined {
  return content.sections.find(({ key }) => key === sectionKey);
}

export function isSectionEmpty({ text, photo }: DraftSection): boolean {
  return !photo && normalizeLine(text) === "";
}

/** Choosing a topic or a language does not make a draft worth keeping. */
export function isContentEmpty({ title, teaser, takeaway, sections }: DraftContent): boolean {
  return normalizeLine(title + teaser + takeaway) === "" && sections.every(isSectionEmpty);
}

export function countDraftWords({ sections, takeaway }: DraftContent): number {
  return countWords(normalizeLine([...sections.map(({ text }) => text), takeaway].join(" ")));
}

export function listPhotos({ sections }: DraftContent): DraftPhoto[] {
  return sections.flatMap(({ photo }) => photo ?? []);
}

export function toSectionPayload({ text, photo }: DraftSection): Schemas["DraftSection"] {
  const photoFields = photo?.id && { photoId: photo.id, caption: normalizeLine(photo.caption) };
  return { text: normalizeParagraphs(text), ...photoFields };
}

export function toPayload(content: DraftContent): DraftPayload {
  return {
    topicId: content.topicId,
    language: content.language,
    title: normalizeLine(content.title),
    teaser: normalizeLine(content.teaser),
    sections: content.sections.map(toSectionPayload),
    takeaway: normalizeLine(content.takeaway),
  };
}

/** Compares values that the functions of this module built, so their keys have the same order. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function toContent(draft: Schemas["Draft"]): DraftContent {
  const { topicId, language, title, teaser, takeaway } = draft;
  const sections = draft.sections.map(({ text, photoId, caption = "" }): DraftSection => {
    const photo = draft.photos.find(({ id }) => id === photoId);
    return { ...createSection(text), photo: photo ? { ...photo, fileKey: null, caption } : null };
  });
  return { topicId, language, title, teaser, sections, takeaway };
}
