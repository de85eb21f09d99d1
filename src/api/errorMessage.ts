import { useCallback } from "react";

import { useTranslation, type Translate } from "@/i18n";
import { errors } from "@/i18n/messages/errors";

import { ApiError, NetworkError, type ErrorBody } from "./errors";

/** Returns the localized text of an error response, which may have been stored earlier. */
export function formatErrorBody(body: Omit<ErrorBody, "message">, t: Translate): string {
  if (body.ruleId) {
    return t("errors.brokenRule", { rule: t(`rules.${body.ruleId}.name`) });
  }
  if (body.code === "code_invalid" && body.remainingAttemptCount !== undefined) {
    return body.remainingAttemptCount > 0
      ? t("errors.remainingTries", { count: body.remainingAttemptCount })
      : t("errors.codes.code_expired");
  }
  if (body.code === "rate_limited" && body.retryAfterSeconds) {
    return t("errors.retryInMinutes", { count: Math.ceil(body.retryAfterSeconds / 60) });
  }
  // A newer server may send a code that this version does not know.
  return body.code in errors.en.codes ? t(`errors.codes.${body.code}`) : t("errors.unknown");
}

/** Returns a function that gives the localized text of any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof ApiError) {
        return formatErrorBody(error.body, t);
      }
      return t(error instanceof NetworkError ? "errors.network" : "errors.unknown");
    },
    [t],
  );
}
