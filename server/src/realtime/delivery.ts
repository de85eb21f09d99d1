import sql, { type Sql } from "sql-template-tag";
import type { Services } from "../services.ts";
import { sendFrame, type Connection } from "./connection.ts";
import type { ItemStatusFrame } from "./frames.ts";
import type { StatusChange } from "./listener.ts";
import { canReceiveItem, filterSessions, findChangedItem } from "./queries.ts";

/** Keeps the connections whose session is live and, as `s`, satisfies `condition`. */
export async function authorizeConnections(
  { database, clock }: Services,
  connections: Connection[],
  condition: Sql = sql`true`,
): Promise<Connection[]> {
  if (connections.length === 0) return [];
  const tokenHashes = connections.map(({ viewer }) => viewer.tokenHash);
  const indexes = await filterSessions(database, tokenHashes, condition, clock.getNow());
  return connections.filter((_connection, index) => indexes.has(index));
}

/** Whether a connection can be a recipient, before authorization. */
export function isCandidate({ viewer, discussionIds }: Connection, change: StatusChange): boolean {
  return (
    viewer.id === change.authorId ||
    (change.wasEverPosted && discussionIds.has(change.discussionId))
  );
}

/** Sends the item's current state to those of `candidates` that may receive it now. */
export async function deliverChange(
  services: Services,
  candidates: Connection[],
  change: StatusChange,
): Promise<void> {
  const item = await findChangedItem(services.database, change);
  if (!item) return;

  const { itemType, id, discussionId, authorId } = change;
  const isAuthor = ({ viewer }: Connection): boolean => viewer.id === authorId;
  const isSubscriber = ({ discussionIds }: Connection): boolean => discussionIds.has(discussionId);
  const [authors, subscribers] = await Promise.all([
    authorizeConnections(services, candidates.filter(isAuthor)),
    authorizeConnections(
      services,
      candidates.filter(isSubscriber),
      canReceiveItem(change, item.threadId),
    ),
  ]);

  const statusFrame: ItemStatusFrame = {
    type: "item.status",
    discussionId,
    itemType,
    id,
    status: item.status,
  };
  sendFrame(authors, statusFrame);
  if (item.status === "posted") return sendFrame(subscribers, item.postedFrame);

  // Only the author learns whether an item is pending or flagged.
  const status = item.status === "pending" || item.status === "flagged" ? "hidden" : item.status;
  const otherSubscribers = subscribers.filter((connection) => !isAuthor(connection));
  sendFrame(otherSubscribers, { ...statusFrame, status });
}
