import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { VerifiedPurchase } from './purchaseVerifier';

/** Bounds access after a refund, because the server receives no store notifications. */
export const MAX_CLAIM_LIFETIME_MS = 24 * 60 * 60 * 1000;

const entitlementClaimsSchema = z.object({
  /** Milliseconds since the Unix epoch. */
  entitlementExpiresAt: z.number(),
  /** The rate limit's key. It is a hash because Google's purchase id is the purchase token itself. */
  purchaseHash: z.string(),
});
export type EntitlementClaims = z.infer<typeof entitlementClaimsSchema>;

export function createEntitlementClaims({ purchaseId, expiresAt }: VerifiedPurchase): EntitlementClaims {
  return {
    entitlementExpiresAt: Math.min(expiresAt.getTime(), Date.now() + MAX_CLAIM_LIFETIME_MS),
    purchaseHash: createHash('sha256').update(purchaseId).digest('base64url'),
  };
}

/** Returns null when `decodedIdToken` has no entitlement claims or they have expired. */
export function readEntitlementClaims(decodedIdToken: object): EntitlementClaims | null {
  const claims = entitlementClaimsSchema.safeParse(decodedIdToken).data;
  return claims && claims.entitlementExpiresAt > Date.now() ? claims : null;
}
