import { ARTICLE_WORD_LIMITS, TEXT_LIMITS } from "@/constants";
import type { Translate } from "@/i18n";
import { isLengthValid } from "@/utils/text";

import { countDraftWords, listPhotos, MAX_SECTION_COUNT, type DraftContent } from "./draftContent";

export const STEPS = { topic: 1, title: 2, body: 3, takeaway: 4, preview: 5 } as const;

export interface PublishProblem {
  /** The step on which the writer can fix it. */
  step: number;
  message: string;
}

function isWordCountValid(wordCount: number): boolean {
  return wordCount >= ARTICLE_WORD_LIMITS.min && wordCount <= ARTICLE_WORD_LIMITS.max;
}

/** Lists what the server would refuse, in the order of the steps. */
export function listPublishProblems(content: DraftContent, t: Translate): PublishProblem[] {
  const wordCount = countDraftWords(content);
  const checks: (PublishProblem & { isValid: boolean })[] = [
    { step: STEPS.topic, isValid: content.topicId !== null, message: t("composer.problems.topic") },
    {
      step: STEPS.title,
      isValid: isLengthValid(content.title, TEXT_LIMITS.title),
      message: t("composer.problems.title", TEXT_LIMITS.title),
    },
    {
      step: STEPS.title,
      isValid: isLengthValid(content.teaser, TEXT_LIMITS.teaser),
      message: t("composer.problems.teaser", TEXT_LIMITS.teaser),
    },
    {
      step: STEPS.body,
      isValid: isWordCountValid(wordCount),
      message: t("composer.problems.wordCount", { ...ARTICLE_WORD_LIMITS, wordCount }),
    },
    {
      step: STEPS.body,
      // A merge or a spoken body can add sections past the limit.
      isValid: content.sections.length <= MAX_SECTION_COUNT,
      message: t("composer.problems.sectionCount", { max: MAX_SECTION_COUNT }),
    },
    {
      step: STEPS.body,
      isValid: listPhotos(content).every(({ caption }) =>
        isLengthValid(caption, TEXT_LIMITS.caption),
      ),
      message: t("composer.problems.caption", { max: TEXT_LIMITS.caption.max }),
    },
    {
      step: STEPS.takeaway,
      isValid: isLengthValid(content.takeaway, TEXT_LIMITS.takeaway),
      message: t("composer.problems.takeaway", { max: TEXT_LIMITS.takeaway.max }),
    },
  ];
  return checks.filter(({ isValid }) => !isValid);
}
