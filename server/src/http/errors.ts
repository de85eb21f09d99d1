/** Every error code that the API returns, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  authentication_required: 401,
  google_token_invalid: 401,
  moderator_required: 403,
  insight_required: 403,
  account_suspended: 403,
  account_deleted: 403,
  display_name_required: 403,
  not_found: 404,
  article_unavailable: 404,
  insight_exists: 409,
  id_conflict: 409,
  revision_conflict: 409,
  edit_window_closed: 409,
  already_decided: 409,
  appeal_exists: 409,
  item_removed: 409,
  item_deleted: 410,
  payload_too_large: 413,
  photo_too_large: 413,
  audio_too_long: 413,
  content_rejected: 422,
  word_count_out_of_range: 422,
  draft_incomplete: 422,
  photo_invalid: 422,
  audio_invalid: 422,
  audio_silent: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  google_unavailable: 503,
  speech_unavailable: 503,
  speech_busy: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Values that a client needs to explain an error in its own language. */
interface ErrorDetails {
  ruleId?: string;
  field?: string;
  wordCount?: number;
  remainingAttemptCount?: number;
  retryAfterSeconds?: number;
}

/** An error that the client receives as `{ code, message, ...details }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Refuses a write that is based on a revision other than the stored one. */
export function assertRevision(storedRevision: number, receivedRevision: number): void {
  if (receivedRevision === storedRevision) return;
  const message = `revision must be ${storedRevision}, received ${receivedRevision}`;
  throw new ApiError("revision_conflict", message);
}
