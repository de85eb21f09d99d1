import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { callApi, type Schemas } from "@/api";

export function useLinkTargetQuery(shortCode: string): UseQueryResult<Schemas["LinkTarget"]> {
  return useQuery({
    queryKey: ["link", shortCode],
    queryFn: ({ signal }) =>
      callApi((api) => api.GET("/links/{shortCode}", { params: { path: { shortCode } } }), {
        signal,
      }),
  });
}
