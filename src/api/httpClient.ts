import createClient, { type Client } from "openapi-fetch";

import { getServices, type FileUpload } from "@/platform";
import { useSessionStore } from "@/stores/sessionStore";

import { createApiError, NetworkError, RequestCancelledError } from "./errors";
import type { paths } from "./generated/schema";
import { expireSession, getAccountSignal } from "./session";

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface RequestOptions {
  /** Aborts the request. Pass the signal that TanStack Query gives to `queryFn`. */
  signal?: AbortSignal;
  timeoutMs?: number;
  /** A token that is not the session's yet; used to finish signing in. */
  token?: string;
}

interface RequestResult<Data> {
  data?: Data;
  error?: unknown;
  response: { status: number };
}

type Transport<Data> = (context: {
  headers: Record<string, string>;
  signal: AbortSignal;
}) => Promise<RequestResult<Data>>;

/** Adds the session's headers and a timeout to `transport`, and classifies its failures. */
async function sendRequest<Data>(
  transport: Transport<Data>,
  options: RequestOptions,
): Promise<Data> {
  const session = useSessionStore.getState();
  const token = options.token ?? session.token;
  const headers = {
    "X-Device-Id": session.deviceId,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const cancelSignals = [getAccountSignal(), ...(options.signal ? [options.signal] : [])];
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), options.timeoutMs ?? REQUEST_TIMEOUT_MS);

  const [outcome] = await Promise.allSettled([
    transport({ headers, signal: AbortSignal.any([...cancelSignals, timeout.signal]) }),
  ]);
  clearTimeout(timer);
  // Aborting a finished request has no effect, except to detach it from the account's signal.
  timeout.abort();

  if (cancelSignals.some((signal) => signal.aborted)) {
    throw new RequestCancelledError("The request was cancelled");
  }
  if (outcome.status === "rejected") {
    getServices().reachability.refresh();
    throw new NetworkError("The request received no response", { cause: outcome.reason });
  }
  const { data, error, response } = outcome.value;
  if (response.status >= 300) {
    const apiError = createApiError(response.status, error);
    if (token && apiError.code === "authentication_required") {
      await expireSession(token);
    }
    throw apiError;
  }
  // openapi-fetch types `data` as optional only because it is absent from error results.
  return data as Data;
}

/**
 * Sends one typed request and returns its body, as in
 * `callApi((api) => api.GET("/articles/{id}", { params: { path: { id } } }), { signal })`.
 * Throws `ApiError`, `NetworkError` or `RequestCancelledError`.
 */
export function callApi<Data>(
  request: (api: Client<paths>) => Promise<RequestResult<Data>>,
  options: RequestOptions = {},
): Promise<Data> {
  const { apiUrl, fetch } = getServices();
  return sendRequest(
    ({ headers, signal }) =>
      request(createClient<paths>({ baseUrl: apiUrl, fetch, headers, signal })),
    options,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sends a local file to `path` as a multipart POST. Throws the same errors as `callApi`. */
export function uploadToApi<Data>(
  path: keyof paths,
  upload: Omit<FileUpload, "url" | "headers">,
): Promise<Data> {
  const { apiUrl, uploadFile } = getServices();
  const { signal, timeoutMs = UPLOAD_TIMEOUT_MS } = upload;
  return sendRequest<Data>(
    async (context) => {
      const { status, body } = await uploadFile({
        ...upload,
        ...context,
        timeoutMs,
        url: apiUrl + path,
      });
      const response = { status };
      return status < 300
        ? { response, data: JSON.parse(body) }
        : { response, error: parseJson(body) };
    },
    { signal, timeoutMs },
  );
}
