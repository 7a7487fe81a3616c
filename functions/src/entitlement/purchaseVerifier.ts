import type { PurchaseProof } from '@fernlark/contract';

/** What a store says now about one purchase of the subscription. */
export interface VerifiedPurchase {
  /** The same on every device that shares the purchase. */
  purchaseId: string;
  /** False when the store's state denies access whatever `expiresAt` is, as after a refund. */
  grantsAccess: boolean;
  /** The end of the paid period or of the grace period. */
  expiresAt: Date;
}

/**
 * Resolves to null when `proof` is not a purchase of the subscription.
 * Rejects with `store_unavailable` when the store request fails.
 */
export type PurchaseVerifier = (proof: PurchaseProof) => Promise<VerifiedPurchase | null>;

/** Verifies a token of one store. Any rejection means that the purchase's state is unknown. */
export type StoreVerifier = (token: string) => Promise<VerifiedPurchase | null>;
