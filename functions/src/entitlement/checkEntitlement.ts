import { type Entitlement, type PurchaseProof, SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { createEntitlementClaims, type EntitlementClaims } from './entitlementClaims';
import type { PurchaseVerifier } from './purchaseVerifier';

export interface EntitlementDependencies {
  verifyPurchase: PurchaseVerifier;
  /** Replaces the user's custom claims; null removes them. */
  writeClaims: (uid: string, claims: EntitlementClaims | null) => Promise<void>;
}

/** Verifies `proofs` and sets or removes the claims of `uid`. A store outage leaves the claims unchanged. */
export async function checkEntitlement(
  uid: string,
  proofs: PurchaseProof[],
  { verifyPurchase, writeClaims }: EntitlementDependencies,
): Promise<Entitlement> {
  const results = await Promise.allSettled(proofs.map((proof) => verifyPurchase(proof)));
  const purchases = results
    .flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []))
    .toSorted((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime());
  const now = new Date();
  const activePurchase = purchases.find(({ grantsAccess, expiresAt }) => grantsAccess && expiresAt > now);
  const lapsedPurchase = purchases.find(({ expiresAt }) => expiresAt <= now);

  const failure = results.find((result) => result.status === 'rejected');
  if (failure && !activePurchase) throw failure.reason;

  await writeClaims(uid, activePurchase ? createEntitlementClaims(activePurchase) : null);
  return {
    active: activePurchase !== undefined,
    productId: SUBSCRIPTION_PRODUCT_ID,
    expiresAt: (activePurchase ?? lapsedPurchase)?.expiresAt.toISOString() ?? null,
    lastCheckedAt: now.toISOString(),
  };
}
