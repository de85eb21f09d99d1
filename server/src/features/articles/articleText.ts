import { countWords } from "../../text/normalization.ts";
import type { ArticleText } from "./schemas.ts";

interface CountedText {
  sections: { text: string }[];
  takeaway: string;
}

/** Counts the words of the sections and the takeaway. */
export function countArticleWords({ sections, takeaway }: CountedText): number {
  return countWords([...sections.map((section) => section.text), takeaway].join(" "));
}

/** Lists title, teaser, takeaway, then each section's text and caption ("" without a photo). */
export function listArticleTexts({ title, teaser, takeaway, sections }: ArticleText): string[] {
  const sectionTexts = sections.flatMap(({ text, photo }) => [text, photo?.caption ?? ""]);
  return [title, teaser, takeaway, ...sectionTexts];
}

/** Returns `article` in `language`, with `texts` in the order of listArticleTexts. */
export function replaceArticleTexts(
  article: ArticleText,
  language: string,
  texts: string[],
): ArticleText {
  const [title = "", teaser = "", takeaway = "", ...sectionTexts] = texts;
  const sections = article.sections.map(({ photo }, index) => ({
    text: sectionTexts[2 * index] ?? "",
    photo: photo && { ...photo, caption: sectionTexts[2 * index + 1] ?? "" },
  }));
  return { language, title, teaser, takeaway, sections };
}
