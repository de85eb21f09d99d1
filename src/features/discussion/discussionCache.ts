import { queryClient } from "@/api";

import {
  findReply,
  upsertReplies,
  type DiscussionData,
  type DiscussionUpdate,
  type Reply,
} from "./discussionUpdates";

export function getDiscussionKey(articleId: string): ["discussion", string] {
  return ["discussion", articleId];
}

export function getCachedDiscussion(articleId: string): DiscussionData | undefined {
  return queryClient.getQueryData(getDiscussionKey(articleId));
}

/** Returns a promise for the end of the fetch in flight, or undefined when there is none. */
function joinRunningFetch(articleId: string): Promise<void> | undefined {
  const queryKey = getDiscussionKey(articleId);
  if (queryClient.isFetching({ queryKey }) === 0) return undefined;
  return queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
}

export function updateDiscussion(articleId: string, update: DiscussionUpdate): void {
  const applyUpdate = (): void => {
    queryClient.setQueryData<DiscussionData>(
      getDiscussionKey(articleId),
      (data) => data && update(data),
    );
  };
  applyUpdate();
  // A fetch in flight may have read the discussion before this change, and would overwrite it.
  void joinRunningFetch(articleId)?.then(applyUpdate);
}

/** Fetches the discussion as it is from now on, after any fetch that started earlier. */
export async function refreshDiscussion(articleId: string): Promise<void> {
  const runningFetch = joinRunningFetch(articleId);
  if (runningFetch) await runningFetch;
  await queryClient.invalidateQueries({ queryKey: getDiscussionKey(articleId) });
}

/** Erases other people's posts from the device, for a viewer who may have lost access. */
export function dropDiscussion(articleId: string): void {
  void queryClient.resetQueries({ queryKey: getDiscussionKey(articleId) });
}

/** The `reply.posted` event can precede the response, and then holds the newer status. */
export function storeOwnReply(articleId: string, reply: Reply): void {
  updateDiscussion(articleId, (data) =>
    findReply(data, reply.id) ? data : upsertReplies(data, reply.insightId, { items: [reply] }),
  );
}
