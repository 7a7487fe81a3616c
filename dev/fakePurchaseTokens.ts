/** Purchase tokens that the fake billing client sends and the fake purchase verifier accepts for either store. */
export const FAKE_PURCHASE_TOKENS = {
  active: 'fake-purchase-active',
  expired: 'fake-purchase-expired',
  storeOutage: 'fake-purchase-store-outage',
} as const;
