import { useMutation } from "@tanstack/react-query";

import { callApi, queryClient, useErrorMessage } from "@/api";
import { useSnackbar } from "@/components/shared";
import type { Article } from "@/features/article/queries";

import { getProfileKey, type Profile } from "./queries";

function setCachedFollowState(writerId: string, isFollowing: boolean): void {
  // Returning undefined leaves a query unchanged.
  queryClient.setQueriesData<Article>({ queryKey: ["article"] }, (article) =>
    article?.author.id === writerId ? { ...article, isFollowingAuthor: isFollowing } : undefined,
  );
  queryClient.setQueryData<Profile>(getProfileKey(writerId), (profile) =>
    profile && profile.isFollowing !== isFollowing
      ? { ...profile, isFollowing, followerCount: profile.followerCount + (isFollowing ? 1 : -1) }
      : undefined,
  );
}

function sendFollowState(writerId: string, isFollowing: boolean): Promise<unknown> {
  const path = "/follows/{targetType}/{targetId}";
  const options = { params: { path: { targetType: "writer" as const, targetId: writerId } } };
  return callApi((api) => (isFollowing ? api.PUT(path, options) : api.DELETE(path, options)));
}

/** Returns a function that follows or unfollows at once, and reverts if the request fails. */
export function useFollowWriter(writerId: string): (isFollowing: boolean) => void {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const mutationKey = ["followWriter", writerId];

  return useMutation({
    mutationKey,
    // Requests for one writer run in order, so the last tap decides.
    scope: { id: mutationKey.join("/") },
    mutationFn: (isFollowing: boolean) => sendFollowState(writerId, isFollowing),
    onMutate: (isFollowing) => setCachedFollowState(writerId, isFollowing),
    onError: (error) => showSnackbar(getErrorMessage(error)),
    onSettled: (_data, error, isFollowing) => {
      if (!error) void queryClient.resetQueries({ queryKey: ["feed", "following"] });
      // A refetch during the request may have restored the previous state.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        setCachedFollowState(writerId, error ? !isFollowing : isFollowing);
      }
    },
  }).mutate;
}
