import { I18n, useMakePlural as createPluralizer } from "i18n-js";
import { he } from "make-plural";

import type { UiLanguage } from "@/constants";
import { getLanguageDirection, isolateText, type Direction } from "@/utils/direction";

import { MESSAGES } from "./messages";
import type { MessageArguments, MessageKey } from "./messageTypes";

export interface TextSegment {
  text: string;
  isBold: boolean;
}

export type Translate<Result = string> = <Key extends MessageKey>(
  key: Key,
  ...messageArguments: MessageArguments<Key>
) => Result;

export interface Translator {
  language: UiLanguage;
  direction: Direction;
  t: Translate;
  /** Like `t`, but splits the message at its `**bold**` markers, for `RichText`. */
  tRich: Translate<TextSegment[]>;
  formatNumber: (value: number) => string;
}

type MessageParameters = Record<string, string | number>;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

function getCatalog(language: UiLanguage): Record<string, object> {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([domain, messages]) => [domain, messages[language]]),
  );
}

const i18n = new I18n({ en: getCatalog("en"), he: getCatalog("he") });
i18n.pluralization.register("he", createPluralizer({ pluralizer: he }));
// i18n-js selects the template and plural form. Parameters are substituted after the template is
// split into segments, so that "**" or "{{name}}" in a user's text stays text.
i18n.interpolate = (_i18n, template) => template;

export function createTranslator(language: UiLanguage): Translator {
  const direction = getLanguageDirection(language);

  function formatNumber(value: number): string {
    return i18n.numberToDelimited(value);
  }

  function formatParameter(value: string | number): string {
    return typeof value === "number" ? formatNumber(value) : isolateText(value, direction);
  }

  function getSegments(key: MessageKey, parameters: MessageParameters = {}): TextSegment[] {
    const count = typeof parameters.count === "number" ? parameters.count : undefined;
    return i18n
      .t(key, { locale: language, count })
      .split("**")
      .map((template, index) => ({
        text: template.replace(PLACEHOLDER, (placeholder, name: string) =>
          formatParameter(parameters[name] ?? placeholder),
        ),
        isBold: index % 2 === 1,
      }));
  }

  return {
    language,
    direction,
    formatNumber,
    tRich: (key, ...[parameters]) => getSegments(key, parameters),
    t: (key, ...[parameters]) =>
      getSegments(key, parameters)
        .map((segment) => segment.text)
        .join(""),
  };
}
