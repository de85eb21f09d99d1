import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "@/api";

type Discussion = Schemas["Discussion"];
export type Thread = Schemas["Thread"];
export type Reply = Schemas["Reply"];
export type DiscussionData = InfiniteData<Discussion>;

/** Every update is idempotent, because it is applied again to the result of a concurrent fetch. */
export type DiscussionUpdate = (data: DiscussionData) => DiscussionData;

export function listThreads(data: DiscussionData | undefined): Thread[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function findThread(data: DiscussionData | undefined, id: string): Thread | undefined {
  return listThreads(data).find((thread) => thread.id === id);
}

export function findReply(data: DiscussionData | undefined, id: string): Reply | undefined {
  return listThreads(data)
    .flatMap((thread) => thread.replies.items)
    .find((reply) => reply.id === id);
}

/** The first page holds the counts and the viewer's state. */
export function updateFirstPage(
  data: DiscussionData,
  getFields: (page: Discussion) => Partial<Discussion>,
): DiscussionData {
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, ...getFields(page) } : page,
  );
  return { ...data, pages };
}

function mapThreads(data: DiscussionData, update: (thread: Thread) => Thread): DiscussionData {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })) };
}

function mapReplyLists(
  data: DiscussionData,
  update: (replies: Reply[]) => Reply[],
): DiscussionData {
  return mapThreads(data, (thread) => ({
    ...thread,
    replies: { ...thread.replies, items: update(thread.replies.items) },
  }));
}

/** Changes a loaded thread, and keeps the count of posted insights in step with its status. */
export function updateThread(
  data: DiscussionData,
  id: string,
  fields: Partial<Omit<Thread, "replies">>,
): DiscussionData {
  const previousStatus = findThread(data, id)?.status;
  if (!previousStatus) return data;
  const status = fields.status ?? previousStatus;
  const countChange = Number(status === "posted") - Number(previousStatus === "posted");
  return updateFirstPage(
    mapThreads(data, (thread) => (thread.id === id ? { ...thread, ...fields } : thread)),
    ({ insightCount }) => ({ insightCount: insightCount + countChange }),
  );
}

export function upsertPostedThread(data: DiscussionData, thread: Thread): DiscussionData {
  const { id, status, author, text, sequenceNumber } = thread;
  if (findThread(data, id)) return updateThread(data, id, { status, author, text });

  // An edited insight posts again. If it is older than the loaded pages, paging will reach it.
  const lastPage = data.pages.at(-1);
  const lastSequenceNumber = lastPage?.items.at(-1)?.sequenceNumber ?? 0;
  if (lastPage?.nextCursor && sequenceNumber < lastSequenceNumber) return data;

  return updateFirstPage(data, ({ items, insightCount }) => ({
    items: [thread, ...items],
    insightCount: insightCount + 1,
  }));
}

/** Adds `replies` to a thread, or replaces its copies of them. */
export function upsertReplies(
  data: DiscussionData,
  insightId: string,
  page: Pick<Thread["replies"], "items"> & Partial<Thread["replies"]>,
): DiscussionData {
  return mapThreads(data, (thread) => {
    if (thread.id !== insightId) return thread;
    const repliesById = new Map(
      [...thread.replies.items, ...page.items].map((reply) => [reply.id, reply]),
    );
    const items = [...repliesById.values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
    return { ...thread, replies: { ...thread.replies, ...page, items } };
  });
}

export function setReplyStatus(
  data: DiscussionData,
  id: string,
  status: Reply["status"],
): DiscussionData {
  return mapReplyLists(data, (replies) =>
    replies.map((reply) => (reply.id === id ? { ...reply, status } : reply)),
  );
}

export function removeReply(data: DiscussionData, id: string): DiscussionData {
  return mapReplyLists(data, (replies) => replies.filter((reply) => reply.id !== id));
}
