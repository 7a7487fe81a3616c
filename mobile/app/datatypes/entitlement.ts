import { ENTITLEMENT_TRUST_MS, entitlementSchema } from '@fernlark/contract';
import { minutesToMilliseconds } from 'date-fns';
import { z } from 'zod';

/** Automatic time corrections move the clock back by less than this. */
const CLOCK_CORRECTION_TOLERANCE_MS = minutesToMilliseconds(5);

/** `lastCheckedAt` is device time here, because it is compared with the device clock. */
export const cachedEntitlementSchema = entitlementSchema.extend({
  /** The latest device time seen since the check. An earlier time means that the clock was set back. */
  latestSeenAt: z.iso.datetime(),
  wasEverActive: z.boolean(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export function isEntitlementTrusted(cached: CachedEntitlement, nowMs: number): boolean {
  const latestSeenMs = Date.parse(cached.latestSeenAt);
  const wasClockSetBack = nowMs < latestSeenMs - CLOCK_CORRECTION_TOLERANCE_MS;
  const ageMs = Math.max(nowMs, latestSeenMs) - Date.parse(cached.lastCheckedAt);
  return cached.active && !wasClockSetBack && ageMs <= ENTITLEMENT_TRUST_MS;
}

export function recordObservedTime(cached: CachedEntitlement, nowMs: number): CachedEntitlement {
  return {
    ...cached,
    latestSeenAt: new Date(Math.max(nowMs, Date.parse(cached.latestSeenAt))).toISOString(),
  };
}
