import { MINUTE_MS } from "../../clock.ts";
import { UI_LANGUAGES } from "../../constants.ts";
import type { Job } from "../../jobs/job.ts";
import type { Services } from "../../services.ts";
import { listArticleTexts, replaceArticleTexts } from "../articles/articleText.ts";
import { findRevisionText, flagRevision } from "../articles/revisions.ts";
import { runCheck } from "../checks/runCheck.ts";
import { listMissingTranslations, storeTranslation, type MissingTranslation } from "./queries.ts";

const TIME_BUDGET_MS = MINUTE_MS;

async function createTranslation(
  services: Services,
  missing: MissingTranslation,
  signal?: AbortSignal,
): Promise<void> {
  const { database, translator, contentCheck, clock, logger } = services;
  const article = await findRevisionText(database, missing);
  if (!article) return;

  const { source, target } = missing;
  const texts = await translator.translateTexts(listArticleTexts(article), source, target, signal);
  const violation = runCheck(logger, () => contentCheck.checkArticle(texts));
  await database.runTransaction(async (transaction) => {
    if (violation) await flagRevision(transaction, missing, violation, clock.getNow());
    const translation = replaceArticleTexts(article, target, texts);
    await storeTranslation(transaction, missing, translation, clock.getNow());
  });
}

/** A translation that fails or is aborted is logged and left to the next run of catchUpTranslations. */
async function createMissingTranslations(
  services: Services,
  articleId: string | null,
  signal?: AbortSignal,
): Promise<void> {
  const { database, translator, logger, clock } = services;
  const logFailure = (err: unknown): void => logger.warn({ err }, "translation failed");
  const enginePairs = (await translator.getLanguagePairs().catch(logFailure)) ?? [];
  const pairs = enginePairs.filter(
    ({ source, target }) =>
      source !== target && UI_LANGUAGES.some((language) => language === target),
  );

  const deadline = clock.getNow().getTime() + TIME_BUDGET_MS;
  for (const missing of await listMissingTranslations(database, pairs, articleId)) {
    if (signal?.aborted || clock.getNow().getTime() > deadline) return;
    await createTranslation(services, missing, signal).catch(logFailure);
  }
}

export const translateArticle: Job<{ id: string }> = {
  name: "translateArticle",
  run: (services, { id }, signal) => createMissingTranslations(services, id, signal),
};

export const catchUpTranslations: Job = {
  name: "catchUpTranslations",
  schedule: "*/5 * * * *",
  run: (services, _payload, signal) => createMissingTranslations(services, null, signal),
};

export const translationJobs = [translateArticle, catchUpTranslations];
