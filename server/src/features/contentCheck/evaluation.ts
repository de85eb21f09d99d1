import { UI_LANGUAGES, type UiLanguage } from "../../constants.ts";
import type { ContentCheck } from "./contentCheck.ts";
import type { LabelledRow } from "./labelledRows.ts";

interface Rates {
  /** The share of "flag" rows that were flagged, under any rule; null when there are none. */
  recall: number | null;
  /** The share of "pass" rows that were flagged; null when there are none. */
  falseFlagRate: number | null;
}

interface GroupResult extends Rates {
  language: UiLanguage;
  group: string;
  flagRows: number;
  passRows: number;
}

interface Evaluation {
  groups: GroupResult[];
  /** Rates over all rows of a language except those with the rule `offTopic`. */
  summary: Record<UiLanguage, Rates>;
}

interface CheckedRow extends LabelledRow {
  isFlagged: boolean;
}

function getFlaggedShare(rows: CheckedRow[]): number | null {
  if (rows.length === 0) return null;
  return Number((rows.filter((row) => row.isFlagged).length / rows.length).toFixed(4));
}

function summarizeRows(language: UiLanguage, group: string, allRows: CheckedRow[]): GroupResult {
  const rows = allRows.filter((row) => row.language === language);
  const flagRows = rows.filter((row) => row.expected === "flag");
  const passRows = rows.filter((row) => row.expected === "pass");
  return {
    language,
    group,
    flagRows: flagRows.length,
    recall: getFlaggedShare(flagRows),
    passRows: passRows.length,
    falseFlagRate: getFlaggedShare(passRows),
  };
}

/** Checks rows as posts, and again as articles where their source labels topics. */
export function evaluateContentCheck(check: ContentCheck, rows: LabelledRow[]): Evaluation {
  const postRows = rows
    .filter((row) => row.rule !== "offTopic")
    .map((row) => ({ ...row, isFlagged: check.checkPost(row.text) !== null }));
  const offTopicRows = rows.filter((row) => row.rule === "offTopic");
  const topicSources = new Set(offTopicRows.map((row) => row.source));
  const articleRows = offTopicRows
    .concat(rows.filter((row) => row.expected === "pass" && topicSources.has(row.source)))
    .map((row) => ({ ...row, isFlagged: check.checkArticle([row.text]) !== null }));
  const sources = [...new Set(postRows.map((row) => row.source))];

  const groups = UI_LANGUAGES.flatMap((language) => [
    ...sources.map((source) =>
      summarizeRows(
        language,
        source,
        postRows.filter((row) => row.source === source),
      ),
    ),
    summarizeRows(language, "all posts", postRows),
    summarizeRows(language, "offTopic, as articles", articleRows),
  ]);
  const getRates = (language: UiLanguage): Rates => {
    const { recall, falseFlagRate } = summarizeRows(language, "all posts", postRows);
    return { recall, falseFlagRate };
  };
  return {
    groups: groups.filter((group) => group.flagRows + group.passRows > 0),
    summary: { en: getRates("en"), he: getRates("he") },
  };
}
