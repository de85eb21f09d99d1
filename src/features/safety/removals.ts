import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callApi, hasErrorCode, queryClient, type Schemas } from "@/api";

import type { Target } from "./target";

export type Removal = Schemas["Removal"];

function getRemovalKey({ targetType, targetId }: Target): QueryKey {
  return ["removal", targetType, targetId];
}

export function useRemovalQuery(target: Target): UseQueryResult<Removal> {
  return useQuery({
    queryKey: getRemovalKey(target),
    queryFn: ({ signal }) =>
      callApi((api) => api.GET("/removals/{targetType}/{targetId}", { params: { path: target } }), {
        signal,
      }),
    // A notification of the appeal's outcome must not open on the earlier state.
    staleTime: 0,
  });
}

export function useAppealMutation(target: Target): UseMutationResult<Removal, Error, string> {
  const queryKey = getRemovalKey(target);
  return useMutation({
    mutationFn: (text) => callApi((api) => api.POST("/appeals", { body: { ...target, text } })),
    onSuccess: (removal) => queryClient.setQueryData(queryKey, removal),
    // An earlier attempt arrived, and only its response was lost.
    onError: (error) =>
      hasErrorCode(error, "appeal_exists") && queryClient.invalidateQueries({ queryKey }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ["notifications"] }),
  });
}

/** `used` is a second removal of an item whose one appeal reversed the first. */
export type AppealState = Schemas["AppealStatus"] | "used";

export function getAppealState(status: Schemas["AppealStatus"], isRemoved: boolean): AppealState {
  return status === "reversed" && isRemoved ? "used" : status;
}
