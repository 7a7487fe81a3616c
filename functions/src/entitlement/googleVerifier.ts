import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { StoreVerifier } from './purchaseVerifier';
import { getHttpStatus } from './storeError';

type Publisher = androidpublisher_v3.Androidpublisher;
type AuthClient = InstanceType<typeof auth.OAuth2>;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** CANCELED only means that renewal is off; access lasts until `expiryTime`. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const INVALID_TOKEN_STATUSES: unknown[] = [400, 404, 410];

export function createGoogleAuthClient(serviceAccountKey: unknown): AuthClient {
  const { client_email: email, private_key: key } = serviceAccountSchema.parse(serviceAccountKey);
  return new auth.JWT({ email, key, scopes: ['https://www.googleapis.com/auth/androidpublisher'] });
}

async function fetchSubscription(publisher: Publisher, token: string) {
  try {
    return (await publisher.purchases.subscriptionsv2.get({ packageName: APPLICATION_ID, token })).data;
  } catch (error) {
    if (INVALID_TOKEN_STATUSES.includes(getHttpStatus(error))) return null;
    throw error;
  }
}

/** Google refunds a purchase that stays unacknowledged for 3 days, and expo-iap hides a failure on the phone. */
async function acknowledgePurchase(publisher: Publisher, token: string): Promise<void> {
  try {
    await publisher.purchases.subscriptions.acknowledge({
      packageName: APPLICATION_ID,
      subscriptionId: SUBSCRIPTION_PRODUCT_ID,
      token,
    });
  } catch (error) {
    // The user has paid, so access is granted. The next check acknowledges again.
    logger.warn('The purchase acknowledgement failed.', { status: getHttpStatus(error) });
  }
}

/** `rootUrl` defaults to the Google Play Developer API. */
export function createGoogleVerifier(authClient: AuthClient, rootUrl?: string): StoreVerifier {
  const publisher = androidpublisher({ version: 'v3', auth: authClient, rootUrl });

  return async (token) => {
    // A refused service account key also gives status 400, which must not be read as an invalid purchase.
    await authClient.getAccessToken();
    const subscription = await fetchSubscription(publisher, token);
    const lineItem = subscription?.lineItems?.find((item) => item.productId === SUBSCRIPTION_PRODUCT_ID);
    if (!subscription || !lineItem?.expiryTime) return null;

    const grantsAccess = STATES_WITH_ACCESS.includes(subscription.subscriptionState ?? '');
    if (grantsAccess && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await acknowledgePurchase(publisher, token);
    }
    return { purchaseId: `google:${token}`, grantsAccess, expiresAt: new Date(lineItem.expiryTime) };
  };
}
