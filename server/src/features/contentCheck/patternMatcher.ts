import { RULE_IDS, type RuleId, type UiLanguage } from "../../constants.ts";
import { ENGLISH_PATTERNS } from "./en/patterns.ts";
import { HEBREW_PATTERNS } from "./he/patterns.ts";
import { compileWordPattern, type LanguagePatterns, type RulePatterns } from "./patternSyntax.ts";
import { getSourceText, SENTENCE_END, type TokenizedText } from "./tokenizer.ts";
import type { Violation } from "./violation.ts";

interface CompiledRule {
  ruleId: RuleId;
  pattern: RegExp;
  /** Cancels a match when it occurs earlier in the same sentence. */
  exemption?: RegExp;
}

interface CompiledLanguage {
  contentRules: CompiledRule[];
  profileRules: CompiledRule[];
}

// Limits how far back an exemption is searched for, so that the work per match is constant.
const EXEMPTION_WINDOW_LENGTH = 80;

function compileRules(patterns: RulePatterns, exemption?: RegExp): CompiledRule[] {
  return RULE_IDS.flatMap((ruleId) => {
    const sources = patterns[ruleId];
    return sources ? [{ ruleId, pattern: compileWordPattern(sources, "g"), exemption }] : [];
  });
}

function compileLanguage(patterns: LanguagePatterns): CompiledLanguage {
  return {
    contentRules: [
      ...compileRules(patterns.quotable, compileWordPattern([patterns.reportedSpeech])),
      ...compileRules(patterns.unconditional),
    ],
    profileRules: compileRules(patterns.profile),
  };
}

const COMPILED_LANGUAGES: Record<UiLanguage, CompiledLanguage> = {
  en: compileLanguage(ENGLISH_PATTERNS),
  he: compileLanguage(HEBREW_PATTERNS),
};

function isExempt(rule: CompiledRule, normalizedText: string, matchIndex: number): boolean {
  const window = normalizedText.slice(
    Math.max(0, matchIndex - EXEMPTION_WINDOW_LENGTH),
    matchIndex,
  );
  return rule.exemption?.test(window.slice(window.lastIndexOf(SENTENCE_END) + 1)) ?? false;
}

function findRuleMatch(text: TokenizedText, rules: CompiledRule[]): Violation | null {
  for (const rule of rules) {
    // matchAll copies the expression, which costs more than a search that finds nothing.
    if (text.normalized.search(rule.pattern) === -1) continue;
    for (const match of text.normalized.matchAll(rule.pattern)) {
      if (isExempt(rule, text.normalized, match.index)) continue;
      const matchedText = getSourceText(text, match.index, match.index + match[0].length);
      return { ruleId: rule.ruleId, matchedText };
    }
  }
  return null;
}

export function findContentPattern(text: TokenizedText, language: UiLanguage): Violation | null {
  return findRuleMatch(text, COMPILED_LANGUAGES[language].contentRules);
}

export function findProfilePattern(text: TokenizedText, language: UiLanguage): Violation | null {
  return findRuleMatch(text, COMPILED_LANGUAGES[language].profileRules);
}
