import {
  createSection,
  type DraftContent,
  type DraftPhoto,
  type DraftSection,
} from "./draftContent";
import { findDraft, updateDraft } from "./draftStore";

export function editContent(id: string, changes: Partial<DraftContent>): void {
  const content = findDraft(id)?.content;
  if (content) updateDraft(id, { content: { ...content, ...changes }, updatedAtMs: Date.now() });
}

function getSections(id: string): DraftSection[] {
  return findDraft(id)?.content.sections ?? [];
}

export function editSection(id: string, sectionKey: string, changes: Partial<DraftSection>): void {
  const sections = getSections(id).map((section) =>
    section.key === sectionKey ? { ...section, ...changes } : section,
  );
  editContent(id, { sections });
}

/** Returns the new section's key. */
export function addSection(id: string): string {
  const section = createSection();
  editContent(id, { sections: [...getSections(id), section] });
  return section.key;
}

export function removeSection(id: string, sectionKey: string): void {
  editContent(id, { sections: getSections(id).filter(({ key }) => key !== sectionKey) });
}

export function moveSection(id: string, fromIndex: number, toIndex: number): void {
  const sections = [...getSections(id)];
  sections.splice(toIndex, 0, ...sections.splice(fromIndex, 1));
  editContent(id, { sections });
}

export function editPhotos(id: string, editPhoto: (photo: DraftPhoto) => DraftPhoto): void {
  const sections = getSections(id).map((section) =>
    section.photo ? { ...section, photo: editPhoto(section.photo) } : section,
  );
  editContent(id, { sections });
}
