import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from "@tanstack/react-query";

import { callApi, queryClient, useErrorMessage, type Schemas } from "@/api";
import { useConfirmation, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";

import { hideBlockedUser } from "./hideBlockedUser";

type Author = Schemas["Author"];

export function useBlocksQuery(): UseInfiniteQueryResult<InfiniteData<Schemas["BlockPage"]>> {
  return useInfiniteQuery({
    queryKey: ["blocks"],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((api) => api.GET("/blocks", { params: { query: { cursor } } }), { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Returns a function that asks for confirmation, blocks the user and shows the result. */
export function useBlockUser(): (user: Author) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();

  async function blockUser({ id: userId, displayName: name }: Author): Promise<void> {
    showSnackbar(t("safety.block.inProgress", { name }));
    try {
      await callApi((api) => api.PUT("/blocks/{userId}", { params: { path: { userId } } }));
    } catch (error) {
      const onPress = (): Promise<void> => blockUser({ id: userId, displayName: name });
      return showSnackbar(getErrorMessage(error), { label: t("common.retry"), onPress });
    }
    hideBlockedUser(userId);
    showSnackbar(t("safety.block.done", { name }));
  }

  return async (user) => {
    const isConfirmed = await requestConfirmation({
      title: t("safety.block.title", { name: user.displayName }),
      message: t("safety.block.message"),
      confirmLabel: t("safety.block.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await blockUser(user);
  };
}

export function useUnblockUser(
  userId: string,
  name: string,
): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    mutationFn: () =>
      callApi((api) => api.DELETE("/blocks/{userId}", { params: { path: { userId } } })),
    onSuccess: () => {
      showSnackbar(t("safety.blocked.unblocked", { name }));
      void queryClient.resetQueries({ queryKey: ["feed"] });
      return queryClient.invalidateQueries();
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
}
