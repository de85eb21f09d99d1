import ISO6391 from "iso-639-1";

import type { UiLanguage } from "@/constants";

// From the Unicode CLDR (Unicode License v3), because Hermes has no Intl.DisplayNames.
import hebrewNames from "./hebrewNames.json";

export interface LanguageOption {
  code: string;
  nativeName: string;
  /** The name in the UI language. */
  localName: string;
}

const HEBREW_NAMES: Record<string, string | undefined> = hebrewNames;
const COMMON_CODES = ["en", "he", "ar", "ru", "fr", "es", "de", "pt", "it", "uk"];

export function getNativeLanguageName(code: string): string {
  return ISO6391.getNativeName(code);
}

export function getLocalLanguageName(code: string, uiLanguage: UiLanguage): string {
  return (uiLanguage === "he" ? HEBREW_NAMES[code] : undefined) ?? ISO6391.getName(code);
}

/** Removes case and accents, so that "francais" finds "Français". */
function toSearchText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().trim();
}

function getRank({ code }: LanguageOption): number {
  return COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
}

/** Lists the ISO 639-1 languages that match `query`: common ones first, then by name. */
export function searchLanguages(query: string, uiLanguage: UiLanguage): LanguageOption[] {
  const searchText = toSearchText(query);
  const matches = ISO6391.getAllCodes()
    .map((code) => ({
      code,
      nativeName: getNativeLanguageName(code),
      localName: getLocalLanguageName(code, uiLanguage),
    }))
    .filter(({ code, nativeName, localName }) =>
      [code, nativeName, localName, ISO6391.getName(code)].some((name) =>
        toSearchText(name).includes(searchText),
      ),
    );

  const { compare } = new Intl.Collator(uiLanguage);
  return matches.sort(
    (first, second) =>
      getRank(first) - getRank(second) || compare(first.localName, second.localName),
  );
}
