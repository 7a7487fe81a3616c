import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import type { StoreVerifier } from './purchaseVerifier';
import { createStorePurchaseVerifier } from './storePurchaseVerifier';

const PROOF = { store: 'google', token: 'secret-token' } as const;
const STORE_UNAVAILABLE = { code: 'store_unavailable' };

function createVerifier(loadGoogleVerifier: () => Promise<StoreVerifier>) {
  return createStorePurchaseVerifier({ apple: async () => async () => null, google: loadGoogleVerifier }, 50);
}

test('sends each proof to its own store', async () => {
  const purchase = { purchaseId: 'google:1', grantsAccess: true, expiresAt: new Date() };
  const verifyPurchase = createVerifier(async () => async () => purchase);
  expect(await verifyPurchase(PROOF)).toBe(purchase);
  expect(await verifyPurchase({ ...PROOF, store: 'apple' })).toBeNull();
});

test('reports a store that never answers as unavailable', async () => {
  const verifyPurchase = createVerifier(async () => () => new Promise(() => undefined));
  await expect(verifyPurchase(PROOF)).rejects.toMatchObject(STORE_UNAVAILABLE);
});

test('reports invalid credentials as unavailable', async () => {
  const verifyPurchase = createVerifier(() => Promise.reject(new Error('The secret is not set.')));
  await expect(verifyPurchase(PROOF)).rejects.toMatchObject(STORE_UNAVAILABLE);
});

test("keeps the status of a store's error and drops the token", async () => {
  const storeError = Object.assign(new Error(`GET /tokens/${PROOF.token} failed`), { status: 503 });
  const verifyPurchase = createVerifier(async () => () => Promise.reject(storeError));
  const errorText = inspect(await verifyPurchase(PROOF).catch((error: unknown) => error));
  expect(errorText).toContain('status 503');
  expect(errorText).not.toContain(PROOF.token);
});
