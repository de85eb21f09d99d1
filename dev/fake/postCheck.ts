import type { Schemas } from "@/api/types";

import type { FakeContext } from "./route";

const LINK_PATTERN = /https?:\/\/|www\./;

interface Post {
  id: string;
  articleId: string;
  text: string;
  status: Schemas["PostStatus"] | "withdrawn" | "deleted";
}

/** Checks a pending post right after the response: it is flagged if it has a link, else posted. */
export function scheduleCheck(
  emit: FakeContext["emit"],
  itemType: "insight" | "reply",
  post: Post,
): void {
  setTimeout(() => {
    if (post.status !== "pending") return;
    post.status = LINK_PATTERN.test(post.text) ? "flagged" : "posted";
    const { id, articleId, status } = post;
    emit({ type: "item.status", discussionId: articleId, itemType, id, status });
  });
}
