import { QueryClient } from "@tanstack/react-query";

import { hasErrorCode, isTransientError } from "./errors";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  // After the session expires, the retry is sent as a guest, which public routes accept.
  const isRetryable = isTransientError(error) || hasErrorCode(error, "authentication_required");
  return isRetryable && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, retry: shouldRetry },
    // An offline mutation fails at once with a NetworkError, instead of pausing without feedback.
    mutations: { networkMode: "always" },
  },
});
