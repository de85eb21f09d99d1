import { readFileSync, writeFileSync } from "node:fs";
import type { RuleId, UiLanguage } from "../../../constants.ts";
import type { LinearModel } from "./linearModel.ts";

export interface LanguageModels<Model = LinearModel> {
  /** Separates text that breaks any rule but `offTopic` from text that breaks none. */
  violation: Model;
  offTopic: Model;
  /** One-versus-rest models that name the rule of a violation. */
  rules: { ruleId: RuleId; model: Model }[];
}

interface StoredModel extends Omit<LinearModel, "weights"> {
  /** Signed bytes in base64. */
  weights: string;
}

// src/ and dist/ have the same depth, so this resolves to server/weights/ from both.
function getModelUrl(language: UiLanguage): URL {
  return new URL(`../../../../weights/${language}.json`, import.meta.url);
}

function mapModels<Input, Output>(
  models: LanguageModels<Input>,
  convertModel: (model: Input) => Output,
): LanguageModels<Output> {
  return {
    violation: convertModel(models.violation),
    offTopic: convertModel(models.offTopic),
    rules: models.rules.map(({ ruleId, model }) => ({ ruleId, model: convertModel(model) })),
  };
}

export function readModels(language: UiLanguage): LanguageModels {
  const json = readFileSync(getModelUrl(language), "utf8");
  return mapModels(JSON.parse(json) as LanguageModels<StoredModel>, (model) => ({
    ...model,
    weights: new Int8Array(Buffer.from(model.weights, "base64")),
  }));
}

export function writeModels(language: UiLanguage, models: LanguageModels): void {
  const storedModels = mapModels(models, (model) => ({
    ...model,
    weights: Buffer.from(model.weights).toString("base64"),
  }));
  writeFileSync(getModelUrl(language), `${JSON.stringify(storedModels, null, 2)}\n`);
}
