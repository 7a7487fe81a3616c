import { isEntitlementTrusted, recordObservedTime } from './entitlement';

const HOUR_MS = 3_600_000;
const checkedAt = '2027-01-01T00:00:00.000Z';
const checkedAtMs = Date.parse(checkedAt);
const cached = {
  active: true,
  productId: 'yearly',
  expiresAt: null,
  lastCheckedAt: checkedAt,
  latestSeenAt: checkedAt,
  wasEverActive: true,
};

test('trusts an active value for exactly 72 hours', () => {
  expect(isEntitlementTrusted(cached, checkedAtMs + 72 * HOUR_MS)).toBe(true);
});

test('distrusts an active value after 72 hours', () => {
  expect(isEntitlementTrusted(cached, checkedAtMs + 72 * HOUR_MS + 1)).toBe(false);
});

test('distrusts an inactive value', () => {
  expect(isEntitlementTrusted({ ...cached, active: false }, checkedAtMs)).toBe(false);
});

test('distrusts the value after the clock was set back', () => {
  const observed = recordObservedTime(cached, checkedAtMs + 70 * HOUR_MS);
  expect(isEntitlementTrusted(observed, checkedAtMs + HOUR_MS)).toBe(false);
});

test('tolerates an automatic clock correction of one minute', () => {
  expect(isEntitlementTrusted(cached, checkedAtMs - 60_000)).toBe(true);
});
