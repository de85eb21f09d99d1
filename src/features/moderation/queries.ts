import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callApi, hasErrorCode, queryClient, useErrorMessage, type Schemas } from "@/api";
import { useSnackbar } from "@/components/shared";
import type { Target } from "@/features/safety/target";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

export type ModerationItem = Schemas["ModerationItem"];
export type QueueKind = Schemas["QueueKind"];

/** While another kind loads, `data` is the previous kind's, so that the tabs keep their counts. */
export function useQueueQuery(
  kind: QueueKind,
): UseInfiniteQueryResult<InfiniteData<Schemas["ModerationQueue"]>> {
  return useInfiniteQuery({
    queryKey: ["moderation", "queue", kind],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((api) => api.GET("/moderation/queue", { params: { query: { kind, cursor } } }), {
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Other moderators work on the same queue, so an earlier visit's entries are not reused.
    gcTime: 0,
  });
}

export function useModerationContextQuery(
  target: Target,
): UseQueryResult<Schemas["ModerationContext"]> {
  return useQuery({
    queryKey: ["moderation", "item", target.targetType, target.targetId],
    queryFn: ({ signal }) =>
      callApi(
        (api) => api.GET("/moderation/items/{targetType}/{targetId}", { params: { path: target } }),
        { signal },
      ),
    gcTime: 0,
  });
}

/** The item was edited or decided after the moderator loaded it. */
export function isStaleDecisionError(error: unknown): boolean {
  return hasErrorCode(error, "already_decided", "revision_conflict");
}

/** Sends a decision, shows its result, and returns to the refreshed queue. */
export function useDecisionMutation(): UseMutationResult<unknown, Error, Schemas["NewDecision"]> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST("/moderation/decisions", { body })),
    onSuccess: (_result, { action }) => {
      showSnackbar(t(`moderation.results.${action}`));
      // The moderator can leave the screen before the response arrives.
      if (navigation.isFocused()) navigation.popTo("ModerationQueue");
      // Returned, so that a card stays busy until it leaves the queue.
      return queryClient.invalidateQueries({ queryKey: ["moderation", "queue"] });
    },
    onError: (error) => {
      showSnackbar(getErrorMessage(error));
      if (isStaleDecisionError(error))
        void queryClient.invalidateQueries({ queryKey: ["moderation"] });
    },
  });
}
