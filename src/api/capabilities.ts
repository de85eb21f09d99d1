import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { callApi } from "./httpClient";
import { persistQueries } from "./queryPersistence";
import type { Schemas } from "./types";

persistQueries("capabilities", { maxQueryCount: 1 });

/** The optional features that the server has. */
export function useCapabilities(): UseQueryResult<Schemas["Capabilities"]> {
  return useQuery({
    queryKey: ["capabilities"],
    queryFn: ({ signal }) => callApi((api) => api.GET("/capabilities"), { signal }),
  });
}
