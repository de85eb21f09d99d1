import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { isArticlePublic } from "../../database/visibility.ts";
import type { Viewer } from "../../http/authentication.ts";
import type { Photo, PhotoSize } from "./schemas.ts";

export async function insertPhoto(
  database: Queryable,
  ownerId: string,
  { id, objectKey, width, height }: Photo,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO photos (id, owner_id, object_key, width, height, created_at)
    VALUES (${id}, ${ownerId}, ${objectKey}, ${width}, ${height}, ${now})`);
}

/** A photo is visible to its owner, to moderators, and with the public article that shows it. */
export async function findVisibleObjectKey(
  database: Queryable,
  viewer: Viewer | null,
  id: string,
): Promise<string | undefined> {
  const viewerId = viewer?.id ?? null;
  const photo = await database.queryRow<{ objectKey: string }>(sql`
    SELECT p.object_key AS "objectKey" FROM photos p
    WHERE p.id = ${id} AND (p.owner_id = ${viewerId} OR ${viewer?.role === "moderator"} OR EXISTS (
      SELECT FROM articles a WHERE a.id = p.article_id AND ${isArticlePublic(viewerId, "a")}))`);
  return photo?.objectKey;
}

export function listOwnPhotos(
  database: Queryable,
  ownerId: string,
  photoIds: string[],
): Promise<PhotoSize[]> {
  return database.queryRows(sql`
    SELECT id, width, height FROM photos WHERE id = ANY(${photoIds}) AND owner_id = ${ownerId}`);
}

/** The lock keeps orphan removal and other publications from taking the photos before commit. */
export function lockAttachablePhotos(
  transaction: Queryable,
  ownerId: string,
  articleId: string,
  photoIds: string[],
): Promise<PhotoSize[]> {
  return transaction.queryRows(sql`
    SELECT id, width, height FROM photos
    WHERE id = ANY(${photoIds}) AND owner_id = ${ownerId}
      AND (article_id IS NULL OR article_id = ${articleId})
    ORDER BY id FOR UPDATE`);
}

export async function attachPhotos(
  transaction: Queryable,
  articleId: string,
  photoIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE photos SET article_id = ${articleId} WHERE id = ANY(${photoIds})`);
}

export async function detachOtherPhotos(
  transaction: Queryable,
  articleId: string,
  photoIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE photos SET article_id = NULL WHERE article_id = ${articleId} AND id <> ALL(${photoIds})`);
}

/** Deletes up to `maxCount` photos that no article or draft holds, and returns their keys. */
export async function deleteOrphanRows(
  transaction: Queryable,
  uploadedBefore: Date,
  maxCount: number,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ objectKey: string }>(sql`
    DELETE FROM photos WHERE id IN (
      SELECT p.id FROM photos p
      WHERE p.article_id IS NULL AND (p.owner_id IS NULL OR p.created_at < ${uploadedBefore})
        AND NOT EXISTS (
          SELECT FROM drafts d WHERE d.author_id = p.owner_id AND d.content IS NOT NULL
            AND d.content->'sections' @> jsonb_build_array(jsonb_build_object('photoId', p.id)))
      LIMIT ${maxCount} FOR UPDATE SKIP LOCKED)
    RETURNING object_key AS "objectKey"`);
  return rows.map((row) => row.objectKey);
}
