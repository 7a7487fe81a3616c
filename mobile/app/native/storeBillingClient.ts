import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import type { BillingClient } from '@fernlark/mobile/app/dependencies';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { getBasePlanOffer, getSubscriptionPlan } from './storePlan';

type PurchaseOutcome = Awaited<ReturnType<BillingClient['purchase']>>;

const OUTCOMES_BY_ERROR_CODE: Record<string, PurchaseOutcome> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'awaitingApproval',
  [Iap.ErrorCode.Pending]: 'awaitingApproval',
  [Iap.ErrorCode.AlreadyOwned]: 'purchased',
};

function getOutcomeOfError(error: unknown): PurchaseOutcome | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? OUTCOMES_BY_ERROR_CODE[String(error.code)] : undefined;
}

/** Called before every operation: it returns at once when connected, and Play drops idle connections. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('The store connection could not be opened.');
}

async function fetchSubscription(): Promise<Iap.ProductSubscription | undefined> {
  await connectToStore();
  const products = (await Iap.fetchProducts({ skus: [SUBSCRIPTION_PRODUCT_ID], type: 'subs' })) ?? [];
  return products.find((product) => product.type === 'subs');
}

async function requestSubscription(): Promise<PurchaseOutcome> {
  const sku = SUBSCRIPTION_PRODUCT_ID;
  const product = await fetchSubscription();
  const offerToken = product?.platform === 'android' ? getBasePlanOffer(product)?.offerTokenAndroid : null;
  const result = await Iap.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku },
      google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : null },
    },
  });
  return [result].flat().some((purchase) => purchase?.purchaseState === 'pending')
    ? 'awaitingApproval'
    : 'purchased';
}

async function getApplePurchases(): ReturnType<BillingClient['getPurchases']> {
  // `getAvailablePurchases` and `isActive` both drop subscribers in the grace period, so the server decides.
  const subscriptions = await Iap.getActiveSubscriptions([SUBSCRIPTION_PRODUCT_ID]);
  const proofs = subscriptions.flatMap(({ purchaseToken: token }) =>
    token ? { store: 'apple' as const, token } : [],
  );
  return { proofs, isAwaitingApproval: false };
}

async function getGooglePurchases(): ReturnType<BillingClient['getPurchases']> {
  const purchases = (await Iap.getAvailablePurchases()).filter(
    ({ productId }) => productId === SUBSCRIPTION_PRODUCT_ID,
  );
  const proofs = purchases.flatMap(({ purchaseToken: token, purchaseState }) =>
    token && purchaseState !== 'pending' ? { store: 'google' as const, token } : [],
  );
  return { proofs, isAwaitingApproval: purchases.some(({ purchaseState }) => purchaseState === 'pending') };
}

export const storeBillingClient: BillingClient = {
  async getPlan() {
    const product = await fetchSubscription();
    return product ? getSubscriptionPlan(product) : null;
  },

  async getPurchases() {
    await connectToStore();
    return Platform.OS === 'ios' ? getApplePurchases() : getGooglePurchases();
  },

  async purchase() {
    try {
      return await requestSubscription();
    } catch (error) {
      const outcome = getOutcomeOfError(error);
      if (!outcome) throw error;
      return outcome;
    }
  },

  async restore() {
    try {
      await connectToStore();
      await Iap.restorePurchases();
      return 'completed';
    } catch (error) {
      if (getOutcomeOfError(error) !== 'cancelled') throw error;
      return 'cancelled';
    }
  },

  async finishPurchases() {
    // The server acknowledges Play purchases, because expo-iap reports a failed acknowledgement as a success.
    if (Platform.OS !== 'ios') return;
    for (const purchase of await Iap.getPendingTransactionsIOS()) {
      await Iap.finishTransaction({ purchase, isConsumable: false });
    }
  },

  async openSubscriptionManagement() {
    await connectToStore();
    await Iap.deepLinkToSubscriptions({
      skuAndroid: SUBSCRIPTION_PRODUCT_ID,
      packageNameAndroid: APPLICATION_ID,
    });
  },

  addPurchaseListener(listener) {
    const subscription = Iap.purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
};
