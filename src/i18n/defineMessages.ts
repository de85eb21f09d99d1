export interface EnglishPlural {
  zero?: string;
  one: string;
  other: string;
}

interface HebrewPlural extends EnglishPlural {
  two: string;
}

interface MessageTree {
  [key: string]: string | EnglishPlural | MessageTree;
}

/** The keys of `English`, with the dual form required in each plural. */
type HebrewMessages<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? HebrewPlural
      : HebrewMessages<English[Key]>;
};

interface DomainMessages<English> {
  en: English;
  he: NoInfer<HebrewMessages<English>>;
}

/**
 * Declares one domain's messages; a missing or extra Hebrew key fails the type check.
 * In a message, `{{name}}` is a parameter and `**text**` is bold when rendered by `RichText`.
 */
export function defineMessages<const English extends MessageTree>(
  messages: DomainMessages<English>,
): DomainMessages<English> {
  return messages;
}
