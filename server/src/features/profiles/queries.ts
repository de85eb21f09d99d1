import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { isArticlePublic, isNotBlocked, isUserVisible } from "../../database/visibility.ts";
import type { Profile } from "./schemas.ts";

/** Returns undefined when the user is hidden from the viewer. Members always see their own. */
export function findProfile(
  database: Queryable,
  viewerId: string | null,
  userId: string,
): Promise<Profile | undefined> {
  return database.queryRow(sql`
    SELECT u.id, coalesce(u.display_name, '') AS "displayName", u.bio,
      (SELECT count(*) FROM writer_follows f
        WHERE f.writer_id = u.id AND ${isNotBlocked(viewerId, sql`f.follower_id`)}) AS "followerCount",
      (SELECT count(*) FROM articles a WHERE a.author_id = u.id AND ${isArticlePublic(viewerId, "a")})
        AS "articleCount",
      EXISTS (SELECT FROM writer_follows WHERE follower_id = ${viewerId} AND writer_id = u.id)
        AS "isFollowing"
    FROM users u
    WHERE u.id = ${userId} AND (u.id = ${viewerId} OR ${isUserVisible(viewerId, sql`u.id`)})`);
}
