import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import type {
  PurchaseVerifier,
  VerifiedPurchase,
} from '@fernlark/functions/src/entitlement/purchaseVerifier';
import { createStoreUnavailableError } from '@fernlark/functions/src/entitlement/storeError';

const DAY_MS = 24 * 60 * 60 * 1000;

function createPurchase(remainingDayCount: number): VerifiedPurchase {
  return {
    purchaseId: 'fake-purchase',
    grantsAccess: remainingDayCount > 0,
    expiresAt: new Date(Date.now() + remainingDayCount * DAY_MS),
  };
}

/** Answers for `FAKE_PURCHASE_TOKENS` as a store would, and knows no other token. */
export const verifyFakePurchase: PurchaseVerifier = ({ store, token }) => {
  switch (token) {
    case FAKE_PURCHASE_TOKENS.active:
      return Promise.resolve(createPurchase(365));
    case FAKE_PURCHASE_TOKENS.expired:
      return Promise.resolve(createPurchase(-1));
    case FAKE_PURCHASE_TOKENS.storeOutage:
      return Promise.reject(createStoreUnavailableError(store, { status: 503 }));
    default:
      return Promise.resolve(null);
  }
};
