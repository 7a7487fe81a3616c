import { ApiError } from '@fernlark/functions/src/apiError';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { checkEntitlement } from './checkEntitlement';
import type { VerifiedPurchase } from './purchaseVerifier';

const NOW = Date.parse('2027-01-01T00:00:00Z');
const HOUR_MS = 3_600_000;
const OUTAGE = new ApiError('store_unavailable', 'The store request failed.');
const writeClaims = vi.fn();

function createPurchase(remainingHours: number, grantsAccess = true): VerifiedPurchase {
  return { purchaseId: 'purchase-token', grantsAccess, expiresAt: new Date(NOW + remainingHours * HOUR_MS) };
}

/** Checks one proof for each of `storeResults`. */
function checkProofs(...storeResults: (VerifiedPurchase | ApiError | null)[]) {
  const proofs = storeResults.map((_result, index) => ({ store: 'apple' as const, token: String(index) }));
  return checkEntitlement('uid', proofs, {
    writeClaims,
    verifyPurchase: async ({ token }) => {
      const result = storeResults[Number(token)];
      if (result instanceof ApiError) throw result;
      return result;
    },
  });
}

beforeEach(() => {
  vi.setSystemTime(NOW);
  writeClaims.mockClear();
});
afterEach(() => vi.useRealTimers());

test("returns the store's expiry and the server's time", async () => {
  expect(await checkProofs(createPurchase(48))).toMatchObject({
    active: true,
    expiresAt: '2027-01-03T00:00:00.000Z',
    lastCheckedAt: '2027-01-01T00:00:00.000Z',
  });
});

test.each([
  ['the purchase', 1, NOW + HOUR_MS],
  ['the maximum claim lifetime', 1000, NOW + 72 * HOUR_MS],
])(
  'ends the claim with %s when that is earlier',
  async (_limitName, remainingHours, entitlementExpiresAt) => {
    await checkProofs(createPurchase(remainingHours));
    expect(writeClaims).toHaveBeenCalledWith('uid', expect.objectContaining({ entitlementExpiresAt }));
  },
);

test('keeps the purchase id out of the claims', async () => {
  await checkProofs(createPurchase(1));
  expect(JSON.stringify(writeClaims.mock.calls)).not.toContain('purchase-token');
});

test('chooses the active purchase that lasts longest', async () => {
  const entitlement = await checkProofs(
    createPurchase(1),
    null,
    createPurchase(24),
    createPurchase(99, false),
  );
  expect(entitlement.expiresAt).toBe('2027-01-02T00:00:00.000Z');
});

test.each([
  ['no proof', []],
  ['an invalid proof', [null]],
  ['a refunded purchase', [createPurchase(48, false)]],
  ['a cancelled purchase past its expiry', [createPurchase(-1)]],
])('removes the claims for %s', async (_caseName, storeResults) => {
  expect((await checkProofs(...storeResults)).active).toBe(false);
  expect(writeClaims).toHaveBeenCalledWith('uid', null);
});

test('returns when a lapsed purchase ended', async () => {
  expect((await checkProofs(createPurchase(-24, false))).expiresAt).toBe('2026-12-31T00:00:00.000Z');
});

test('writes nothing while the state of a proof is unknown', async () => {
  await expect(checkProofs(createPurchase(-1), OUTAGE)).rejects.toBe(OUTAGE);
  expect(writeClaims).not.toHaveBeenCalled();
});

test('grants an active purchase although another proof meets an outage', async () => {
  expect((await checkProofs(OUTAGE, createPurchase(1))).active).toBe(true);
});
