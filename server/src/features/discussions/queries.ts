import sql, { raw, type Sql } from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import {
  hasDiscussionAccess,
  isArticlePublic,
  isPostPublic,
  isReplyVisible,
  isThreadVisible,
  selectAccessInsightId,
} from "../../database/visibility.ts";
import { createPage, PAGE_SIZE } from "../../http/pagination.ts";
import { selectInsightCount } from "../articles/queries.ts";
import { selectViewerInsight } from "../insights/queries.ts";
import { selectAuthor } from "../me/queries.ts";
import { selectReplies } from "../replies/queries.ts";
import type { Reply } from "../replies/schemas.ts";
import type { Discussion, Thread } from "./schemas.ts";

const REPLY_PREVIEW_SIZE = 3;

export type ThreadRow = Omit<Thread, "replies"> & { replies?: Reply[] | null };

interface DiscussionRow extends Omit<Discussion, "items" | "nextCursor"> {
  accessInsightId: string | null;
  threads: ThreadRow[] | null;
}

/** The columns of a `Thread` without its replies, from the insights row `i`. */
export function listThreadColumns(isShown: Sql): Sql {
  // A posted insight that is not shown belongs to a person whom a moderator has removed.
  return sql`i.id, i.sequence_number AS "sequenceNumber", i.created_at AS "createdAt",
    CASE WHEN ${isShown} OR i.status = 'withdrawn' THEN i.status
      WHEN i.status IN ('removed', 'posted') THEN 'removed' ELSE 'hidden' END AS status,
    CASE WHEN ${isShown} THEN i.text END AS text,
    CASE WHEN ${isShown} THEN ${selectAuthor(sql`i.user_id`)} END AS author`;
}

/** Selects the viewer's insight `access` on the first page, and a page of the others' on `a`. */
function selectPageInsights(viewerId: string, position: number | null): Sql {
  // A placeholder is listed only for the sake of the replies under it.
  const hasVisibleReply = sql`EXISTS (
    SELECT FROM replies r WHERE r.insight_id = i.id AND ${isReplyVisible(viewerId, "r")} OFFSET 0)`;
  return sql`
    SELECT *, true AS is_shown FROM insights WHERE id = access.id AND ${position === null}
    UNION ALL
    (SELECT * FROM insights i, LATERAL (SELECT ${isPostPublic(viewerId, "i")} AS is_shown OFFSET 0) s
      WHERE i.article_id = a.id AND i.id IS DISTINCT FROM access.id
        AND i.sequence_number < ${position ?? Number.MAX_SAFE_INTEGER}
        AND (s.is_shown OR (${isThreadVisible(viewerId, "i")} AND ${hasVisibleReply}))
      ORDER BY i.sequence_number DESC LIMIT ${raw(String(PAGE_SIZE + 1))})`;
}

export function createThread({ replies, ...insight }: ThreadRow): Thread {
  const replyPage = createPage(replies ?? [], (reply) => reply.sequenceNumber, REPLY_PREVIEW_SIZE);
  return { ...insight, replies: replyPage };
}

/** Returns undefined when the viewer has no access. `position` is null for the first page. */
export async function findDiscussion(
  database: Queryable,
  viewerId: string,
  articleId: string,
  position: number | null,
): Promise<Discussion | undefined> {
  const replies = selectReplies(viewerId, sql`i.id`, 0, REPLY_PREVIEW_SIZE + 1);
  const row = await database.queryRow<DiscussionRow>(sql`
    SELECT ${selectViewerInsight(viewerId, sql`a.id`)} AS "viewerInsight",
      ${selectInsightCount(viewerId, sql`a.id`)} AS "insightCount",
      EXISTS (SELECT FROM discussion_follows WHERE follower_id = ${viewerId} AND article_id = a.id)
        AS "isFollowing",
      access.id IS NOT NULL AND ${isArticlePublic(viewerId, "a")} AS "canReply",
      access.id AS "accessInsightId",
      (SELECT json_agg(thread) FROM (
        SELECT ${listThreadColumns(sql`i.is_shown`)},
          (SELECT json_agg(reply) FROM (${replies}) reply) AS replies
        FROM (${selectPageInsights(viewerId, position)}) i
      ) thread) AS threads
    FROM articles a LEFT JOIN LATERAL ${selectAccessInsightId(viewerId, sql`a.id`)} access ON true
    WHERE a.id = ${articleId} AND ${hasDiscussionAccess(viewerId, "a")}`);
  if (!row) return undefined;

  const { threads, accessInsightId, ...summary } = row;
  const viewerThreads = threads?.filter(({ id }) => id === accessInsightId) ?? [];
  const otherThreads = threads?.filter(({ id }) => id !== accessInsightId) ?? [];
  const { items, nextCursor } = createPage(otherThreads, (thread) => thread.sequenceNumber);
  return { ...summary, items: [...viewerThreads, ...items].map(createThread), nextCursor };
}
