export { PostStatusBadge } from "./PostStatusBadge";
export { RefusedRepliesNotice } from "./RefusedRepliesNotice";
export { RefusedWriteDetails } from "./RefusedWriteDetails";
export { useQueuedInsights } from "./useQueuedWrites";
