export { getBackoffDelayMs } from "./backoff";
export { useCapabilities } from "./capabilities";
export { useConnectivityState } from "./connectivity";
export { formatErrorBody, useErrorMessage } from "./errorMessage";
export {
  ApiError,
  hasErrorCode,
  isTransientError,
  NetworkError,
  RequestCancelledError,
  type ErrorBody,
  type ErrorCode,
} from "./errors";
export { callApi, uploadToApi } from "./httpClient";
export { queryClient } from "./queryClient";
export { keepFirstPages, persistQueries } from "./queryPersistence";
export { signOut } from "./signOut";
export { socketClient, type SocketEvent } from "./socketClient";
export type { Schemas } from "./types";
export { useSocketStatus } from "./useSocketStatus";
