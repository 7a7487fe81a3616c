import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { z } from 'zod';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import type { StoreVerifier, VerifiedPurchase } from './purchaseVerifier';

const credentialsSchema = z.object({
  appId: z.int(),
  issuerId: z.string(),
  keyId: z.string(),
  privateKey: z.string(),
});

/** App Review buys in Sandbox against the production server. The library's other environments skip signatures. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * A proof only supplies the transaction id; the state comes from Apple's API. Online checks would add OCSP
 * requests and refuse a year-old proof whose signing certificate has expired since.
 */
const ENABLE_ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION_ERRORS: unknown[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

/** Returns null for a proof that is not signed by Apple for this app, product and environment. */
async function readTransactionId(verifier: SignedDataVerifier, proof: string): Promise<string | null> {
  try {
    const { productId, originalTransactionId } = await verifier.verifyAndDecodeTransaction(proof);
    return productId === SUBSCRIPTION_PRODUCT_ID ? (originalTransactionId ?? null) : null;
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

async function fetchLastTransaction(apiClient: AppStoreServerAPIClient, transactionId: string) {
  try {
    const { data: subscriptionGroups = [] } = await apiClient.getAllSubscriptionStatuses(transactionId);
    return subscriptionGroups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === transactionId);
  } catch (error) {
    if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError))
      return undefined;
    throw error;
  }
}

async function decodePurchase(
  verifier: SignedDataVerifier,
  { status, originalTransactionId, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<VerifiedPurchase | null> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const expiryTime = isInGracePeriod
    ? (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate
    : transaction.expiresDate;
  if (transaction.productId !== SUBSCRIPTION_PRODUCT_ID || expiryTime === undefined) return null;
  return {
    purchaseId: `apple:${originalTransactionId}`,
    grantsAccess: (status === Status.ACTIVE || isInGracePeriod) && transaction.revocationDate === undefined,
    expiresAt: new Date(expiryTime),
  };
}

/** The token is a signed transaction. It still verifies after a refund, so Apple is asked for the present state. */
export function createAppleVerifier(
  credentials: unknown,
  { rootCertificate, ApiClient } = {
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    ApiClient: AppStoreServerAPIClient,
  },
): StoreVerifier {
  const { appId, issuerId, keyId, privateKey } = credentialsSchema.parse(credentials);
  const environments = ENVIRONMENTS.map((environment) => ({
    verifier: new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      APPLICATION_ID,
      appId,
    ),
    apiClient: new ApiClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
  }));

  return async (token) => {
    for (const { verifier, apiClient } of environments) {
      const transactionId = await readTransactionId(verifier, token);
      if (transactionId === null) continue;
      const lastTransaction = await fetchLastTransaction(apiClient, transactionId);
      return lastTransaction ? decodePurchase(verifier, lastTransaction) : null;
    }
    return null;
  };
}
