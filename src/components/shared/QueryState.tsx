import type { ReactNode } from "react";

import { useConnectivityState } from "@/api";

import { ErrorState } from "./ErrorState";
import { OfflineState } from "./OfflineState";

interface QueryStateProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, even stale; otherwise the offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const { isOffline } = useConnectivityState();

  if (query.data !== undefined) return children(query.data);
  if (isOffline) return <OfflineState />;
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
