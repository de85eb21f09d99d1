import { hasErrorCode } from "@/api";
import type { PostStatus } from "@/features/writeQueue/postStatus";

export type DiscussionState =
  | "ready"
  | "loading"
  | "error"
  | "offline"
  | "locked"
  /** The viewer's insight waits in the queue. */
  | "unsent"
  | "flagged"
  | "removed"
  | "unavailable"
  | "signedOut";

export interface DiscussionInputs {
  viewer: "guest" | "expired" | "member";
  /** Undefined until the article has loaded. */
  isWriter: boolean | undefined;
  insightStatus: PostStatus | undefined;
  hasData: boolean;
  /** The error of the last fetch, unless another fetch is running. */
  error: unknown;
  isOffline: boolean;
}

/** The server decides on access. Until it answers, the cached article predicts the answer. */
export function getDiscussionState(inputs: DiscussionInputs): DiscussionState {
  const { viewer, isWriter, insightStatus, hasData, error, isOffline } = inputs;
  const isRefused = hasErrorCode(error, "insight_required");

  if (hasErrorCode(error, "article_unavailable")) return "unavailable";
  if (viewer === "member" && hasData && !isRefused) return "ready";
  if (insightStatus === "queued") return "unsent";
  if (viewer === "expired") return "signedOut";
  if (viewer === "guest") return "locked";
  if (!insightStatus && (isRefused || isWriter === false)) return "locked";
  if (!isWriter && (insightStatus === "flagged" || insightStatus === "removed")) {
    return insightStatus;
  }
  if (isOffline) return "offline";
  // After a refusal, the viewer's insight is being sent or refetched.
  return error && !isRefused ? "error" : "loading";
}
