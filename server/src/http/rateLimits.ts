import type { Request } from "express";
import ipaddr from "ipaddr.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { throwDatabaseError } from "../database/database.ts";
import type { Services } from "../services.ts";
import { hashSecret } from "./authentication.ts";
import { ApiError } from "./errors.ts";

export interface RateLimit {
  /** Routes with the same name share a counter. */
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** For writes that have no stricter limit of their own. */
export const DEFAULT_RATE_LIMIT: RateLimit = { name: "write", maxCount: 600, windowSeconds: 60 };
/** For insights and replies; high enough for an offline queue that is sent at once. */
export const POST_RATE_LIMIT: RateLimit = { name: "post", maxCount: 120, windowSeconds: 10 * 60 };
/** For feeds and read events, which every guest behind a carrier's shared address sends. */
export const READING_RATE_LIMIT: RateLimit = { name: "reading", maxCount: 3000, windowSeconds: 60 };

/** The client's IPv4 address or IPv6 /64 network, since one subscriber holds a whole /64. */
export function getClientAddress(request: Request): string {
  const address = request.ip ?? "";
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join(".");
}

function createLimiter({ database, config }: Services, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.pool,
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.maxCount * config.RATE_LIMIT_MULTIPLIER),
    duration: limit.windowSeconds,
  });
}

/** Subjects include email and IP addresses, which the table must not hold. */
function hashSubject(subject: string): string {
  return hashSecret(subject).toString("base64url");
}

/** Counts one use by `subject`. Returns 0 within the limit, else the seconds until it resets. */
export async function countRateLimitUse(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<number> {
  try {
    await createLimiter(services, limit).consume(hashSubject(subject));
    return 0;
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throwDatabaseError(error);
    return Math.max(1, Math.ceil(error.msBeforeNext / 1000));
  }
}

/** Counts one use by `subject`, and throws `rate_limited` when it is over the limit. */
export async function consumeRateLimit(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const retryAfterSeconds = await countRateLimitUse(services, limit, subject);
  if (retryAfterSeconds > 0) {
    throw new ApiError("rate_limited", `rate limit "${limit.name}" exceeded`, {
      retryAfterSeconds,
    });
  }
}

/** Takes back one use that was counted for `subject`. */
export async function refundRateLimit(
  services: Services,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(services, limit).reward(hashSubject(subject)).catch(throwDatabaseError);
}
