import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, InfiniteData, Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { hasErrorCode, isTransientError } from "./errors";
import { queryClient } from "./queryClient";

// Android cannot read an AsyncStorage row over 2 MB, and Hebrew takes two bytes a character.
export const MAX_CACHE_CHARACTER_COUNT = 900_000;

interface PersistenceLimits<Data> {
  /** The most recently updated queries are kept. */
  maxQueryCount: number;
  /** Reduces one query's data before it is written, such as `keepFirstPages(3)`. */
  trimData?(data: Data): Data;
}

type DehydratedQuery = DehydratedState["queries"][number];

const limitsByKind = new Map<unknown, PersistenceLimits<unknown>>();

/** Makes the queries whose key starts with `kind` survive a cold start. Call it at module level. */
export function persistQueries<Data>(kind: string, limits: PersistenceLimits<Data>): void {
  limitsByKind.set(kind, limits);
  queryClient.setQueryDefaults([kind], { gcTime: Infinity });
}

export function keepFirstPages(
  pageCount: number,
): (data: InfiniteData<unknown>) => InfiniteData<unknown> {
  return ({ pages, pageParams }) => ({
    pages: pages.slice(0, pageCount),
    pageParams: pageParams.slice(0, pageCount),
  });
}

/** Data stays after a failed refetch, unless the server has refused access to it. */
function shouldDehydrateQuery({ queryKey, state: { data, error } }: Query): boolean {
  const isAccessible =
    error === null || isTransientError(error) || hasErrorCode(error, "authentication_required");
  return limitsByKind.has(queryKey[0]) && data !== undefined && isAccessible;
}

function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: limitsByKind.get(query.queryKey[0])?.trimData?.(data) ?? data,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

function selectQueriesWithinLimits(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const selectedQueries: DehydratedQuery[] = [];
  let characterCount = 0;
  for (const [kind, { maxQueryCount }] of limitsByKind) {
    const queriesOfKind = newestFirst.filter((query) => query.queryKey[0] === kind);
    selectedQueries.push(...queriesOfKind.slice(0, maxQueryCount));
  }
  return newestFirst
    .filter((query) => selectedQueries.includes(query))
    .map(trimQuery)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      const isWithinLimit = characterCount + queryLength <= MAX_CACHE_CHARACTER_COUNT;
      characterCount += isWithinLimit ? queryLength : 0;
      return isWithinLimit;
    });
}

function serializeClient(client: PersistedClient): string {
  const queries = selectQueriesWithinLimits(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persistence = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "asimon.queries",
    serialize: serializeClient,
  }),
  // Another version of the app may expect other response shapes.
  buster: Constants.expoConfig?.version,
};

export async function restorePersistedQueries(): Promise<void> {
  // The library deletes an unreadable cache and then rethrows; the app starts with an empty one.
  await persistQueryClientRestore({ ...persistence, maxAge: Infinity }).catch(() => undefined);
}

/** Writes the cache after each change, and returns a function that stops doing so. */
export function startQueryPersistence(): () => void {
  return persistQueryClientSubscribe({
    ...persistence,
    dehydrateOptions: { shouldDehydrateQuery },
  });
}

export async function deletePersistedQueries(): Promise<void> {
  await persistence.persister.removeClient();
}
