import { z } from 'zod';

/** The subscription's product id in both stores. */
export const SUBSCRIPTION_PRODUCT_ID = 'fernlark_yearly';
/** How long a successful check holds while the store or the server cannot be asked again. */
export const ENTITLEMENT_TRUST_MS = 72 * 60 * 60 * 1000;
/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.fernlark';

/** `token` is the signed transaction of the App Store or the purchase token of Google Play. */
export const purchaseProofSchema = z.object({
  store: z.enum(['apple', 'google']),
  token: z.string().min(1).max(16_384),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const MAX_PROOF_COUNT = 5;

/** An empty `proofs` list gives an inactive entitlement. */
export const checkEntitlementRequestSchema = z.object({
  proofs: z.array(purchaseProofSchema).max(MAX_PROOF_COUNT),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string(),
  /** The store's expiry, or the end of the grace period. */
  expiresAt: z.iso.datetime().nullable(),
  /** Server time. */
  lastCheckedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
