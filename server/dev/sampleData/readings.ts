import { randomUUID } from "node:crypto";
import type { Queryable } from "../../src/database/database.ts";
import { recordReadEvents } from "../../src/features/readEvents/queries.ts";
import type { ReadEvent } from "../../src/features/readEvents/schemas.ts";

// How far each of 46 anonymous readers gets. Twenty opens with 14 finishes earn the second tier.
const READER_COUNTS: [ReadEvent["kind"], number][] = [
  ["finished", 14],
  ["opened", 9],
  ["finished", 3],
  ["seen", 20],
];

/** Gives the articles read events, so that their stats have something to show. */
export async function insertReadings(
  database: Queryable,
  articleIds: string[],
  now: Date,
): Promise<void> {
  for (const [kind, readerCount] of READER_COUNTS) {
    const events = articleIds.map((articleId) => ({ articleId, kind }));
    for (let index = 0; index < readerCount; index += 1) {
      await recordReadEvents(database, randomUUID(), events, now);
    }
  }
}
