import { SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { describePlatform } from '@fernlark/dev/testing/describePlatform';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { storeBillingClient } from './storeBillingClient';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
}));

const PURCHASE = { productId: SUBSCRIPTION_PRODUCT_ID, purchaseToken: 'token', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };

function buildOffer(offerTokenAndroid: string, phaseCount: number) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) } };
}

function createStoreError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  Object.values(Iap)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  Iap.initConnection.mockResolvedValue(true);
  const subscriptionOffers = [buildOffer('trial', 2), buildOffer('base-plan', 1)];
  Iap.fetchProducts.mockImplementation(async ({ type }) =>
    type === 'subs' ? [{ type, platform: Platform.OS, subscriptionOffers }] : [],
  );
  Iap.requestPurchase.mockResolvedValue(Platform.OS === 'ios' ? PURCHASE : [PURCHASE]);
});

test('has no plan when the store lacks the product', async () => {
  Iap.fetchProducts.mockResolvedValue([]);
  expect(await storeBillingClient.getPlan()).toBeNull();
});

test('a refused connection rejects, so that it is not read as no subscription', async () => {
  Iap.initConnection.mockResolvedValue(false);
  await expect(storeBillingClient.getPurchases()).rejects.toThrow('connection');
});

test('a completed purchase resolves to purchased', async () => {
  expect(await storeBillingClient.purchase()).toBe('purchased');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'awaitingApproval'],
  ['pending', 'awaitingApproval'],
  ['already-owned', 'purchased'],
])('the purchase error %s resolves to %s', async (code, expectedOutcome) => {
  Iap.requestPurchase.mockRejectedValue(createStoreError(code));
  expect(await storeBillingClient.purchase()).toBe(expectedOutcome);
});

test('any other purchase error rejects', async () => {
  Iap.requestPurchase.mockRejectedValue(createStoreError('network-error'));
  await expect(storeBillingClient.purchase()).rejects.toThrow('network-error');
});

test('a restore resolves to completed', async () => {
  expect(await storeBillingClient.restore()).toBe('completed');
});

test('a restore that does not complete rejects', async () => {
  Iap.restorePurchases.mockRejectedValue(createStoreError('ERR_UNEXPECTED'));
  await expect(storeBillingClient.restore()).rejects.toThrow('ERR_UNEXPECTED');
});

test('the purchase listener receives no purchase token', () => {
  const listener = jest.fn();
  storeBillingClient.addPurchaseListener(listener);
  Iap.purchaseUpdatedListener.mock.lastCall[0](PURCHASE);
  expect(listener.mock.calls).toEqual([[]]);
});

describePlatform('ios', () => {
  test('sends the proof of a subscriber in the grace period', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([]);
    Iap.getActiveSubscriptions.mockResolvedValue([{ ...PURCHASE, isActive: false }]);
    expect((await storeBillingClient.getPurchases()).proofs).toEqual([{ store: 'apple', token: 'token' }]);
  });

  test('finishes unfinished transactions', async () => {
    Iap.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);
    await storeBillingClient.finishPurchases();
    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });
});

describePlatform('android', () => {
  test('buys the base plan that the paywall shows', async () => {
    await storeBillingClient.purchase();
    expect(Iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: [SUBSCRIPTION_PRODUCT_ID],
      subscriptionOffers: [{ sku: SUBSCRIPTION_PRODUCT_ID, offerToken: 'base-plan' }],
    });
  });

  test('a pending payment resolves to awaitingApproval', async () => {
    Iap.requestPurchase.mockResolvedValue([PENDING_PURCHASE]);
    expect(await storeBillingClient.purchase()).toBe('awaitingApproval');
  });

  test('sends the proof of the subscription only', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE, { ...PURCHASE, productId: 'other' }]);
    expect((await storeBillingClient.getPurchases()).proofs).toEqual([{ store: 'google', token: 'token' }]);
  });

  test('a pending purchase is awaited and gives no proof', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);
    expect(await storeBillingClient.getPurchases()).toEqual({ proofs: [], isAwaitingApproval: true });
  });

  test('leaves the acknowledgement to the server', async () => {
    await storeBillingClient.finishPurchases();
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });
});
