import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import {
  authorSchema,
  countSchema,
  idSchema,
  revisionSchema,
  ruleIdSchema,
  timestampSchema,
  topicIdSchema,
} from "../../http/schemas.ts";
import { articleTextSchema } from "../articles/schemas.ts";

const targetTypeSchema = z.enum(["article", "insight", "reply", "user"]).meta({ id: "TargetType" });
export type TargetType = z.infer<typeof targetTypeSchema>;

export const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const targetStatusSchema = z
  .enum(["pending", "visible", "flagged", "removed", "deleted"])
  .meta({ id: "TargetStatus" });
export type TargetStatus = z.infer<typeof targetStatusSchema>;

export const targetTextSchema = z.object({
  title: z.string().nullable().meta({ description: "An article's title or a person's name" }),
  text: z.string(),
});

export const appealSchema = z
  .object({
    text: z.string(),
    status: z.enum(["open", "upheld", "reversed"]).meta({ id: "AppealStatus" }),
    createdAt: timestampSchema,
  })
  .meta({ id: "Appeal" });

export const outcomeSchema = z
  .enum(["approved", "dismissed", "removed", "upheld", "reversed"])
  .meta({ id: "DecisionOutcome" });
export type Outcome = z.infer<typeof outcomeSchema>;

export const newDecisionSchema = z
  .discriminatedUnion("action", [
    targetSchema.extend({
      revision: revisionSchema,
      action: z.literal("remove"),
      ruleId: ruleIdSchema,
    }),
    targetSchema.extend({
      revision: revisionSchema,
      action: z.enum(["approve", "uphold", "reverse"]),
    }),
  ])
  .meta({ id: "NewDecision", description: "`uphold` and `reverse` decide an appeal" });
export type NewDecision = z.infer<typeof newDecisionSchema>;

const moderationItemSchema = z
  .object({
    ...targetSchema.shape,
    ...targetTextSchema.shape,
    revision: z.int(),
    status: targetStatusSchema,
    author: authorSchema,
    articleTitle: z.string().nullable().meta({ description: "Set for an insight or a reply" }),
    parentText: z.string().nullable().meta({ description: "The insight that a reply is under" }),
    suspectedRuleId: ruleIdSchema.or(z.null()),
    matchedText: z.string().nullable(),
    removalRuleId: ruleIdSchema.or(z.null()),
    reportCount: countSchema,
    reportedRuleId: ruleIdSchema.or(z.null()).meta({ description: "The most reported rule" }),
    appeal: appealSchema.or(z.null()),
  })
  .meta({ id: "ModerationItem", description: "A deleted item has the text of its last report" });

const queueKindSchema = z.enum(["flagged", "reports", "appeals"]).meta({ id: "QueueKind" });
export type QueueKind = z.infer<typeof queueKindSchema>;

export const queueQuerySchema = pageQuerySchema.extend({ kind: queueKindSchema.optional() });

const queueEntrySchema = z
  .object({ ...moderationItemSchema.shape, kind: queueKindSchema, queuedAt: timestampSchema })
  .meta({ id: "QueueEntry" });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const queueSchema = createPageSchema(queueEntrySchema)
  .extend({
    counts: z.object({ flagged: countSchema, reports: countSchema, appeals: countSchema }),
  })
  .meta({ id: "ModerationQueue" });
export type QueueCounts = z.infer<typeof queueSchema>["counts"];

const reportSchema = z
  .object({
    id: idSchema,
    ruleId: ruleIdSchema,
    note: z.string(),
    snapshot: targetTextSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: "Report" });

const decisionSchema = z
  .object({
    id: idSchema,
    targetType: targetTypeSchema,
    outcome: outcomeSchema,
    ruleId: ruleIdSchema.or(z.null()),
    excerpt: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Decision" });

export const moderationContextSchema = z
  .object({
    item: moderationItemSchema,
    article: z
      .object({
        id: idSchema,
        topicId: topicIdSchema,
        author: authorSchema,
        wordCount: countSchema,
        ...articleTextSchema.shape,
      })
      .nullable(),
    reports: z.array(reportSchema),
    authorDecisions: z.array(decisionSchema),
    canRemove: z.boolean(),
  })
  .meta({ id: "ModerationContext" });
export type ModerationContext = z.infer<typeof moderationContextSchema>;
