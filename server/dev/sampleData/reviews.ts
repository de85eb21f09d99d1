import { addMilliseconds, HOUR_MS } from "../../src/clock.ts";
import type { Database } from "../../src/database/database.ts";
import { createDecision } from "../../src/features/moderation/decisions.ts";
import { createAppeal, createReport } from "../../src/features/reports/service.ts";
import type { SampleData } from "./loadSampleData.ts";
import { insertInsight } from "./queries.ts";

/** Adds a reported person, a reported article and an appealed insight to the moderator queue. */
export async function insertReviews(
  database: Database,
  { members, articles }: SampleData,
  now: Date,
): Promise<void> {
  const { rex, sara, theo, moderator } = members;
  const subtractHours = (hourCount: number): Date => addMilliseconds(now, -hourCount * HOUR_MS);

  const targetId = await insertInsight(database, {
    author: "rex",
    userId: rex.id,
    articleId: articles.tasks.id,
    text: "Habits stick when you track them. My coaching plan is half price this week.",
    createdAt: subtractHours(30),
    violation: { ruleId: "advertising", matchedText: "half price" },
  });
  const insight = { targetType: "insight", targetId } as const;
  await createDecision(
    database,
    moderator.id,
    { ...insight, revision: 1, action: "remove", ruleId: "advertising" },
    subtractHours(28),
  );
  await createAppeal(
    database,
    rex.id,
    { ...insight, text: "I was only sharing what works for me. There isn't even a link." },
    subtractHours(6),
  );

  const person = { targetType: "user", targetId: rex.id, ruleId: "advertising" } as const;
  await createReport(
    database,
    sara.id,
    { ...person, note: "Every post is a sales pitch." },
    subtractHours(5),
  );
  await createReport(database, theo.id, person, subtractHours(3));
  await createReport(
    database,
    rex.id,
    {
      targetType: "article",
      targetId: articles.mountains.id,
      ruleId: "offTopic",
      note: "Isn't hiking a sport?",
    },
    subtractHours(2),
  );
}
