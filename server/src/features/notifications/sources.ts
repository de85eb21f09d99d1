// Notifications are computed on read, so a write costs the same however many people it notifies,
// and access and blocks always apply as they are now. Each source selects its newest rows in
// `range`, as (id, occurred_at, details).
import sql, { raw, type Sql } from "sql-template-tag";
import {
  hasDiscussionAccess,
  isArticlePublic,
  isPostPublic,
  isThreadVisible,
} from "../../database/visibility.ts";
import type { Viewer } from "../../http/authentication.ts";
import { PAGE_SIZE, type TimePosition } from "../../http/pagination.ts";
import { isInReaderLanguage, joinTranslation } from "../feed/cards.ts";
import { selectAuthor } from "../me/queries.ts";
import { targetAppeal } from "../moderation/queries.ts";
import { joinTargetOf } from "../moderation/targets.ts";
import { MAX_POST_COUNT } from "./schemas.ts";

/** Both bounds are exclusive. */
interface NotificationRange {
  after: Sql;
  before: TimePosition;
}

const rowLimit = raw(String(PAGE_SIZE + 1));

function isInRange(time: Sql, id: Sql, { after, before }: NotificationRange): Sql {
  return sql`${time} > ${after} AND (${time}, ${id}) < (${before[0]}, ${before[1]})`;
}

function selectReplies(viewer: Viewer, range: NotificationRange): Sql {
  return sql`
    SELECT r.id, r.posted_at AS occurred_at, json_build_object('kind', 'reply',
      'articleId', r.article_id, 'author', ${selectAuthor(sql`r.user_id`)}, 'text', r.text) AS details
    FROM replies r
    WHERE r.recipient_id = ${viewer.id} AND r.user_id <> ${viewer.id}
      AND ${isInRange(sql`r.posted_at`, sql`r.id`, range)} AND ${isPostPublic(viewer.id, "r")}
      AND EXISTS (SELECT FROM articles a
        WHERE a.id = r.article_id AND ${hasDiscussionAccess(viewer.id, "a")} OFFSET 0)
    ORDER BY r.posted_at DESC, r.id DESC LIMIT ${rowLimit}`;
}

/** Articles published since the follow began, in the languages of the viewer's feeds. */
function selectArticles(viewer: Viewer, range: NotificationRange): Sql {
  return sql`
    SELECT a.id, a.published_at, json_build_object('kind', 'article', 'articleId', a.id,
      'author', ${selectAuthor(sql`a.author_id`)}, 'title', coalesce(t.title, a.title))
    FROM writer_follows f, LATERAL (
      SELECT a.id, a.author_id, a.title, a.published_at FROM articles a
      WHERE a.author_id = f.writer_id AND a.published_at >= f.created_at
        AND ${isInRange(sql`a.published_at`, sql`a.id`, range)} AND ${isArticlePublic(viewer.id, "a")}
        AND ${isInReaderLanguage(viewer, sql`a.id`, sql`a.language`)}
      ORDER BY a.published_at DESC, a.id DESC LIMIT ${rowLimit}
    ) a ${joinTranslation(viewer)}
    WHERE f.follower_id = ${viewer.id}
    ORDER BY a.published_at DESC, a.id DESC LIMIT ${rowLimit}`;
}

/**
 * Selects the times of the posts that the follow `f` has not seen, newest first. Replies to the
 * viewer's own insight are left out, because each has its own notification.
 */
function selectNewPostTimes(viewerId: string, after: Sql, limit: number): Sql {
  const isNew = sql`post.article_id = f.article_id AND post.user_id <> ${viewerId}
    AND post.posted_at > greatest(f.last_opened_at, ${after}) AND ${isPostPublic(viewerId, "post")}`;
  const newestFirst = sql`ORDER BY posted_at DESC LIMIT ${raw(String(limit))}`;
  return sql`
    (SELECT posted_at FROM insights post WHERE ${isNew} ${newestFirst})
    UNION ALL
    (SELECT posted_at FROM replies post
      WHERE ${isNew} AND post.recipient_id IS DISTINCT FROM ${viewerId}
        AND EXISTS (SELECT FROM insights thread
          WHERE thread.id = post.insight_id AND ${isThreadVisible(viewerId, "thread")} OFFSET 0)
      ${newestFirst})
    ${newestFirst}`;
}

/** The follows are sorted first, so that access and counts are computed for one page only. */
function selectDiscussions(viewer: Viewer, range: NotificationRange): Sql {
  return sql`
    SELECT f.article_id, f.posted_at, json_build_object('kind', 'discussion', 'articleId', a.id,
      'topicId', a.topic_id, 'title', coalesce(t.title, a.title),
      'postCount', (SELECT count(*)
        FROM (${selectNewPostTimes(viewer.id, range.after, MAX_POST_COUNT)}) counted))
    FROM (
      SELECT f.article_id, f.last_opened_at, latest.posted_at
      FROM discussion_follows f, LATERAL (${selectNewPostTimes(viewer.id, range.after, 1)}) latest
      WHERE f.follower_id = ${viewer.id}
        AND ${isInRange(sql`latest.posted_at`, sql`f.article_id`, range)}
      ORDER BY latest.posted_at DESC, f.article_id DESC OFFSET 0
    ) f, LATERAL (
      SELECT a.id, a.topic_id, a.title FROM articles a
      WHERE a.id = f.article_id AND ${hasDiscussionAccess(viewer.id, "a")} OFFSET 0
    ) a ${joinTranslation(viewer)}
    ORDER BY f.posted_at DESC, f.article_id DESC LIMIT ${rowLimit}`;
}

/** A dismissal is left out, because it would tell the author that somebody reported them. */
function selectDecisions(viewer: Viewer, range: NotificationRange): Sql {
  return sql`
    SELECT d.id, d.created_at, json_build_object('kind', 'moderation',
      'targetType', d.target_type, 'targetId', d.target_id, 'targetStatus', t.status,
      'articleId', t.article_id, 'outcome', d.outcome, 'ruleId', d.rule_id,
      'excerpt', CASE WHEN t.status <> 'deleted' THEN coalesce(t.title, t.text) END,
      'appealStatus', ${targetAppeal}->>'status')
    FROM decisions d ${joinTargetOf("d")}
    WHERE d.author_id = ${viewer.id} AND d.outcome <> 'dismissed'
      AND ${isInRange(sql`d.created_at`, sql`d.id`, range)}
    ORDER BY d.created_at DESC, d.id DESC LIMIT ${rowLimit}`;
}

export function selectNotifications(viewer: Viewer, range: NotificationRange): Sql {
  return sql`(${selectReplies(viewer, range)})
    UNION ALL (${selectDecisions(viewer, range)})
    UNION ALL (${selectArticles(viewer, range)})
    UNION ALL (${selectDiscussions(viewer, range)})`;
}
