import type { Schemas } from "@/api";

import type { ModerationItem } from "./queries";

export type DecisionAction = Schemas["NewDecision"]["action"];

/** Lists the decisions that a queued item is waiting for; none once it has left the queue. */
export function listQueueActions({
  status,
  reportCount,
  appeal,
}: ModerationItem): DecisionAction[] {
  if (status === "removed") return appeal?.status === "open" ? ["reverse", "uphold"] : [];
  return status === "flagged" || reportCount > 0 ? ["approve", "remove"] : [];
}

/** Also offers to remove an item outside the queue, such as the author of a queued item. */
export function listContextActions({
  item,
  canRemove,
}: Schemas["ModerationContext"]): DecisionAction[] {
  const actions = listQueueActions(item);
  return actions.length === 0 && canRemove ? ["remove"] : actions;
}
