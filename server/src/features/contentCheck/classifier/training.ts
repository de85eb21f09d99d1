import { RULE_IDS, type UiLanguage } from "../../../constants.ts";
import type { LabelledRow } from "../labelledRows.ts";
import { findContentPattern } from "../patternMatcher.ts";
import { findProfanity } from "../profanity.ts";
import { tokenizeText } from "../tokenizer.ts";
import { extractFeatures, type Features } from "./features.ts";
import { trainLinearModel, type Example } from "./logisticRegression.ts";
import type { LanguageModels } from "./modelFile.ts";

interface TrainingRow extends LabelledRow {
  features: Features;
}

const WEIGHT_COUNTS = { violation: 2 ** 18, offTopic: 2 ** 17, rule: 2 ** 14 };
const ROW_WEIGHT_BY_SOURCE = new Map([
  // Few rows, but the only ones that resemble this product's posts.
  ["model-labelled", 12],
  // Educational Hebrew must pass at a threshold that is low enough for Hebrew abuse.
  ["heq", 3],
  // At full weight these two make any mention of women or a minority look hateful.
  ["dynahate", 0.4],
  ["edos", 0.3],
]);
// Encyclopedic sources: history and economics mention governments and wars, and are on topic.
const EDUCATIONAL_SOURCES = ["squad", "heq"];
// Public datasets mask handles and links. The masks identify the dataset, not the label.
const PLACEHOLDER = /@user|https?:\S*|\S+@example\.com|202-555-0100|<\S{1,12}>|\bRT\b/g;

/** Some sources label abuse "pass" when it targets no protected group; the rules here do not. */
function contradictsRules(row: LabelledRow): boolean {
  if (row.expected === "flag") return false;
  const text = tokenizeText(row.text);
  return (findProfanity(text) ?? findContentPattern(text, row.language)) !== null;
}

function createExamples(rows: TrainingRow[], isPositive: (row: TrainingRow) => boolean): Example[] {
  // Partly balances the classes when positives are the minority, in sources with no set weight.
  const positiveCount = rows.filter(isPositive).length;
  const positiveWeight = Math.max(1, Math.sqrt((rows.length - positiveCount) / positiveCount));
  return rows.map((row) => ({
    features: row.features,
    isPositive: isPositive(row),
    weight: ROW_WEIGHT_BY_SOURCE.get(row.source) ?? (isPositive(row) ? positiveWeight : 1),
  }));
}

/** Trains the models of `language` from the rows in that language. */
export function trainModels(allRows: LabelledRow[], language: UiLanguage): LanguageModels {
  const rows = allRows
    .filter((row) => row.language === language && !contradictsRules(row))
    .map((row) => ({
      ...row,
      features: extractFeatures(tokenizeText(row.text.replace(PLACEHOLDER, " ")), language),
    }));
  const isViolation = (row: TrainingRow): boolean =>
    row.expected === "flag" && row.rule !== "offTopic";
  if (!rows.some(isViolation) || rows.every(isViolation)) {
    throw new Error(`training needs both "flag" and "pass" rows with language "${language}"`);
  }

  // In other sources "pass" means "not abusive", which says nothing about the topic.
  const topicSources = new Set([
    ...EDUCATIONAL_SOURCES,
    ...rows.filter((row) => row.rule === "offTopic").map((row) => row.source),
  ]);
  const topicRows = rows.filter((row) => topicSources.has(row.source) && !isViolation(row));
  const ruleRows = rows.filter((row) => isViolation(row) && row.rule !== null);
  const ruleIds = RULE_IDS.filter((ruleId) => ruleRows.some((row) => row.rule === ruleId));

  return {
    violation: trainLinearModel(createExamples(rows, isViolation), WEIGHT_COUNTS.violation),
    offTopic: trainLinearModel(
      createExamples(topicRows, (row) => row.rule === "offTopic"),
      WEIGHT_COUNTS.offTopic,
    ),
    rules: ruleIds.map((ruleId) => ({
      ruleId,
      model: trainLinearModel(
        createExamples(ruleRows, (row) => row.rule === ruleId),
        WEIGHT_COUNTS.rule,
      ),
    })),
  };
}
