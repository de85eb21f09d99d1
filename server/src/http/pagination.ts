import { z } from "zod";
import { ApiError } from "./errors.ts";
import { idSchema } from "./schemas.ts";

export const PAGE_SIZE = 20;

export const cursorSchema = z.base64url().max(4096);
export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export const sequencePositionSchema = z.int().min(0);
/** A time in UTC. The bounds exclude the year 0 and the offsets that PostgreSQL rejects. */
export const timePositionSchema = z.iso
  .datetime({ offset: true })
  .max(32)
  .regex(/^[1-9].*(Z|\+00:00)$/);

export const timeAndIdPositionSchema = z.tuple([timePositionSchema, idSchema]);
export type TimePosition = z.infer<typeof timeAndIdPositionSchema>;

/** Where the first page of an ascending list starts, and of a descending one. */
export const EARLIEST_POSITION: TimePosition = [
  "1970-01-01T00:00:00Z",
  "00000000-0000-0000-0000-000000000000",
];
export const LATEST_POSITION: TimePosition = [
  "9999-01-01T00:00:00Z",
  "ffffffff-ffff-ffff-ffff-ffffffffffff",
];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

/** Returns the position in `cursor`, or null for the first page. */
export function decodeCursor<Position>(
  positionSchema: z.ZodType<Position>,
  cursor: string | undefined,
): Position | null {
  if (!cursor) return null;
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("invalid_request", "cursor must be a nextCursor value from this route");
  }
}

/** Builds a page from rows that were selected with `LIMIT pageSize + 1`. */
export function createPage<Item>(
  rows: Item[],
  getPosition: (item: Item) => unknown,
  pageSize: number = PAGE_SIZE,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem === undefined ? null : encodeCursor(getPosition(lastItem)) };
}
