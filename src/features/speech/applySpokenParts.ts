import {
  createSection,
  isSectionEmpty,
  type DraftContent,
  type DraftSection,
  type LineField,
} from "@/features/composer/draft/draftContent";
import type { SpokenParts } from "@/features/composer/draft/draftStore";
import { normalizeLine } from "@/utils/text";

export type PartName = keyof SpokenParts;

/** What to do with a spoken part where the writer has typed text. Only the body can be appended. */
export type PartChoice = "keepTyped" | "replace" | "append";
export type PartChoices = Record<PartName, PartChoice>;

export const PART_NAMES: PartName[] = ["title", "teaser", "body", "takeaway"];

/** No default overwrites typed text. */
export const DEFAULT_CHOICES: PartChoices = {
  title: "keepTyped",
  teaser: "keepTyped",
  body: "append",
  takeaway: "keepTyped",
};

export function getTypedText(content: DraftContent, part: PartName): string {
  const text = part === "body" ? content.sections.map(({ text }) => text).join(" ") : content[part];
  return normalizeLine(text);
}

function applyBody(sections: DraftSection[], body: string, choice: PartChoice): DraftSection[] {
  if (choice === "keepTyped" || normalizeLine(body) === "") return sections;
  // Replacing the text keeps the photos, after the new text.
  const combinedSections =
    choice === "append"
      ? [...sections, createSection(body)]
      : [createSection(body), ...sections.map((section) => ({ ...section, text: "" }))];
  return combinedSections.filter((section) => !isSectionEmpty(section));
}

export function applySpokenParts(
  content: DraftContent,
  parts: SpokenParts,
  choices: PartChoices,
): DraftContent {
  const getChoice = (part: PartName): PartChoice =>
    getTypedText(content, part) === "" ? "replace" : choices[part];
  const getLine = (field: LineField): string =>
    getChoice(field) === "replace" && normalizeLine(parts[field]) ? parts[field] : content[field];

  return {
    ...content,
    title: getLine("title"),
    teaser: getLine("teaser"),
    sections: applyBody(content.sections, parts.body, getChoice("body")),
    takeaway: getLine("takeaway"),
  };
}
