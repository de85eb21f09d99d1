import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { callApi } from "./httpClient";
import type { Schemas } from "./types";

/** The optional features that the server has. */
export function useCapabilities(): UseQueryResult<Schemas["Capabilities"]> {
  return useQuery({
    queryKey: ["capabilities"],
    queryFn: ({ signal }) => callApi((api) => api.GET("/capabilities"), { signal }),
  });
}
