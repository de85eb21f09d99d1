import type { Job } from "../../jobs/job.ts";
import { listArticleTexts } from "../articles/articleText.ts";
import { findRevisionText, flagRevision, type ArticleRevision } from "../articles/revisions.ts";
import { runCheck } from "./runCheck.ts";

export const checkArticle: Job<ArticleRevision> = {
  name: "checkArticle",
  // The article is public until it is checked, so it must not wait for a backlog of translations.
  priority: -1,
  async run({ database, contentCheck, clock, logger }, revision) {
    const article = await findRevisionText(database, revision);
    if (!article) return;
    const violation = runCheck(logger, () => contentCheck.checkArticle(listArticleTexts(article)));
    if (violation) await flagRevision(database, revision, violation, clock.getNow());
  },
};

export const checkJobs = [checkArticle];
