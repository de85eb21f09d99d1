import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { ApiError, keepFirstPages, NetworkError, persistQueries, queryClient } from "@/api";
import {
  MAX_CACHE_CHARACTER_COUNT,
  restorePersistedQueries,
  startQueryPersistence,
} from "@/api/queryPersistence";

persistQueries("item", { maxQueryCount: 2 });
persistQueries("list", { maxQueryCount: 1, trimData: keepFirstPages(1) });
persistQueries("marker", { maxQueryCount: 1 });

async function simulateColdStart() {
  const stopPersistence = startQueryPersistence();
  queryClient.setQueryData(["marker"], "last write");
  stopPersistence();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("asimon.queries")).toContain("last write"),
  );
  queryClient.clear();
  await restorePersistedQueries();
}

function failRefetch(queryKey, error) {
  const queryFn = () => Promise.reject(error);
  return queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
}

it("restores only the kinds of query that opted in", async () => {
  queryClient.setQueryData(["item", 1], "kept");
  queryClient.setQueryData(["other"], "dropped");

  await simulateColdStart();

  expect(queryClient.getQueryData(["item", 1])).toBe("kept");
  expect(queryClient.getQueryData(["other"])).toBeUndefined();
});

it("keeps the most recently updated queries of a kind", async () => {
  [1, 2, 3].forEach((id) => queryClient.setQueryData(["item", id], id, { updatedAt: id }));

  await simulateColdStart();

  expect([1, 2, 3].map((id) => queryClient.getQueryData(["item", id]))).toEqual([undefined, 2, 3]);
});

it("keeps only the first pages of a list", async () => {
  queryClient.setQueryData(["list"], { pages: ["a", "b"], pageParams: [null, "cursor"] });

  await simulateColdStart();

  expect(queryClient.getQueryData(["list"])).toEqual({ pages: ["a"], pageParams: [null] });
});

it("drops a query that would exceed the size limit, and keeps the others", async () => {
  queryClient.setQueryData(["item", 1], "small", { updatedAt: 1 });
  queryClient.setQueryData(["item", 2], "a".repeat(MAX_CACHE_CHARACTER_COUNT), { updatedAt: 2 });

  await simulateColdStart();

  expect([1, 2].map((id) => queryClient.getQueryData(["item", id]))).toEqual(["small", undefined]);
});

it("keeps data whose refetch failed on the network", async () => {
  queryClient.setQueryData(["item", 1], "kept");
  await failRefetch(["item", 1], new NetworkError());

  await simulateColdStart();

  expect(queryClient.getQueryState(["item", 1])).toMatchObject({ data: "kept", status: "success" });
});

it("drops data that the server has since refused", async () => {
  queryClient.setQueryData(["item", 1], "hidden");
  await failRefetch(["item", 1], new ApiError(404, { code: "not_found", message: "" }));

  await simulateColdStart();

  expect(queryClient.getQueryData(["item", 1])).toBeUndefined();
});
