import type { Request } from "express";
import sql from "sql-template-tag";
import type { Queryable } from "../../database/database.ts";
import { countRateLimitUse, getClientAddress, type RateLimit } from "../../http/rateLimits.ts";
import { idSchema } from "../../http/schemas.ts";
import type { Services } from "../../services.ts";

// Fewer than the opens that advance a tier, so that one address cannot fill or inflate an audience.
const NEW_DEVICES_PER_ADDRESS: RateLimit = {
  name: "newDevices",
  maxCount: 10,
  windowSeconds: 24 * 60 * 60,
};

export function getDeviceId(request: Request): string | null {
  return idSchema.safeParse(request.get("X-Device-Id")).data ?? null;
}

/**
 * Returns the reader id of a guest's device. It is null without X-Device-Id, and for a new device
 * whose address is over NEW_DEVICES_PER_ADDRESS: that guest reads, but counts in no audience.
 */
export async function resolveGuestReaderId(
  services: Services,
  request: Request,
): Promise<string | null> {
  const deviceId = getDeviceId(request);
  if (!deviceId) return null;
  const knownDevice = await services.database.queryRow<{ readerId: string }>(sql`
    SELECT reader_id AS "readerId" FROM devices WHERE id = ${deviceId}`);
  if (knownDevice) return knownDevice.readerId;

  const retryAfterSeconds = await countRateLimitUse(
    services,
    NEW_DEVICES_PER_ADDRESS,
    getClientAddress(request),
  );
  if (retryAfterSeconds > 0) return null;
  // The no-op update returns the row when a concurrent request has inserted it.
  const newDevice = await services.database.queryRequiredRow<{ readerId: string }>(sql`
    INSERT INTO devices (id) VALUES (${deviceId})
    ON CONFLICT (id) DO UPDATE SET id = excluded.id
    RETURNING reader_id AS "readerId"`);
  return newDevice.readerId;
}

/** Gives a new account the device's readings, so that the reader is not counted twice. */
export async function moveGuestReadings(
  transaction: Queryable,
  deviceId: string,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE readings SET reader_id = ${userId}
    WHERE reader_id = (SELECT reader_id FROM devices WHERE id = ${deviceId})`);
}
