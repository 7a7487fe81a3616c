import { createHash } from 'node:crypto';
import { ENTITLEMENT_TRUST_MS } from '@fernlark/contract';
import { z } from 'zod';
import type { VerifiedPurchase } from './purchaseVerifier';

const entitlementClaimsSchema = z.object({
  /** Milliseconds since the Unix epoch. */
  entitlementExpiresAt: z.number(),
  /** The rate limit's key. It is a hash because Google's purchase id is the purchase token itself. */
  purchaseHash: z.string(),
});
export type EntitlementClaims = z.infer<typeof entitlementClaimsSchema>;

/** `ENTITLEMENT_TRUST_MS` keeps access during a store outage, and bounds it after a refund. */
export function createEntitlementClaims({ purchaseId, expiresAt }: VerifiedPurchase): EntitlementClaims {
  return {
    entitlementExpiresAt: Math.min(expiresAt.getTime(), Date.now() + ENTITLEMENT_TRUST_MS),
    purchaseHash: createHash('sha256').update(purchaseId).digest('base64url'),
  };
}

/** Returns null when `decodedIdToken` has no entitlement claims or they have expired. */
export function readEntitlementClaims(decodedIdToken: object): EntitlementClaims | null {
  const claims = entitlementClaimsSchema.safeParse(decodedIdToken).data;
  return claims && claims.entitlementExpiresAt > Date.now() ? claims : null;
}
