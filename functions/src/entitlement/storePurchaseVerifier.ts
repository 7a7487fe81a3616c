import { setTimeout } from 'node:timers/promises';
import type { PurchaseProof } from '@fernlark/contract';
import type { PurchaseVerifier, StoreVerifier } from './purchaseVerifier';
import { createStoreUnavailableError } from './storeError';

/** Neither store's client has a timeout, and the app waits 25 s. */
const STORE_TIMEOUT_MS = 10_000;

async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new DOMException(`No response within ${timeoutMs} ms.`, 'TimeoutError');
}

/** Sends each proof to its store. Every failure, invalid credentials included, becomes `store_unavailable`. */
export function createStorePurchaseVerifier(
  verifierLoaders: Record<PurchaseProof['store'], () => Promise<StoreVerifier>>,
  timeoutMs = STORE_TIMEOUT_MS,
): PurchaseVerifier {
  return async ({ store, token }) => {
    try {
      const verifyToken = await verifierLoaders[store]();
      return await Promise.race([verifyToken(token), rejectAfterTimeout(timeoutMs)]);
    } catch (error) {
      throw createStoreUnavailableError(store, error);
    }
  };
}
