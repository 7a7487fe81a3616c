import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import {
  APIError,
  AppStoreServerAPIClient,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import { createAppleSigner } from '@fernlark/dev/server/testing/appleSigner';
import { type MockResponse, startMockStore } from '@fernlark/dev/server/testing/mockStore';
import { expect, test } from 'vitest';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createAppleVerifier } from './appleVerifier';

const EXPIRY_TIME = Date.now() + 86_400_000;
const CREDENTIALS = {
  appId: 1234,
  issuerId: 'issuer',
  keyId: 'key',
  privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
};
const trustedSigner = await createAppleSigner();
const untrustedSigner = await createAppleSigner();

function signTransaction(fields: object = {}, signer = trustedSigner): string {
  return signer.signPayload({
    bundleId: APPLICATION_ID,
    productId: SUBSCRIPTION_PRODUCT_ID,
    environment: 'Production',
    originalTransactionId: '1000',
    expiresDate: EXPIRY_TIME,
    ...fields,
  });
}

function createStatusResponse(fields: object = {}): MockResponse {
  const item = {
    originalTransactionId: '1000',
    status: Status.ACTIVE,
    signedTransactionInfo: signTransaction(),
  };
  return { body: { data: [{ lastTransactions: [{ ...item, ...fields }] }] } };
}

async function startVerifier(response = createStatusResponse()) {
  const { url, requests } = await startMockStore(() => response);
  // The library's client has no base URL option.
  class LoopbackApiClient extends AppStoreServerAPIClient {
    private readonly environment: string;
    constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
      super(...parameters);
      this.environment = parameters[4];
    }
    protected override makeFetchRequest(path: string) {
      return fetch(`${url}/${this.environment}${path}`) as never;
    }
  }
  const { rootCertificate } = trustedSigner;
  return {
    requests,
    verifyToken: createAppleVerifier(CREDENTIALS, { rootCertificate, ApiClient: LoopbackApiClient }),
  };
}

test('the production root is Apple Root CA - G3', () => {
  expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

test('grants an active subscription until its expiry', async () => {
  const { verifyToken } = await startVerifier();
  expect(await verifyToken(signTransaction())).toEqual({
    purchaseId: 'apple:1000',
    grantsAccess: true,
    expiresAt: new Date(EXPIRY_TIME),
  });
});

test('takes the expiry from the latest renewal, not from the proof', async () => {
  const { verifyToken } = await startVerifier();
  const purchase = await verifyToken(signTransaction({ expiresDate: 1 }));
  expect(purchase?.expiresAt).toEqual(new Date(EXPIRY_TIME));
});

test('grants a grace period until its end', async () => {
  const { verifyToken } = await startVerifier(
    createStatusResponse({
      status: Status.BILLING_GRACE_PERIOD,
      signedTransactionInfo: signTransaction({ expiresDate: 1 }),
      signedRenewalInfo: trustedSigner.signPayload({
        environment: 'Production',
        gracePeriodExpiresDate: EXPIRY_TIME,
      }),
    }),
  );
  expect(await verifyToken(signTransaction())).toMatchObject({
    grantsAccess: true,
    expiresAt: new Date(EXPIRY_TIME),
  });
});

test.each([
  ['an expired subscription', { status: Status.EXPIRED }],
  ['a billing retry', { status: Status.BILLING_RETRY }],
  ['a revoked subscription', { status: Status.REVOKED }],
  ['a refunded transaction', { signedTransactionInfo: signTransaction({ revocationDate: Date.now() }) }],
])('denies %s although the proof is valid', async (_caseName, fields) => {
  const { verifyToken } = await startVerifier(createStatusResponse(fields));
  expect(await verifyToken(signTransaction())).toMatchObject({ grantsAccess: false });
});

test('checks a Sandbox purchase against the Sandbox API', async () => {
  const proof = signTransaction({ environment: 'Sandbox' });
  const { verifyToken, requests } = await startVerifier(
    createStatusResponse({ signedTransactionInfo: proof }),
  );
  expect(await verifyToken(proof)).toMatchObject({ grantsAccess: true });
  expect(requests).toEqual(['GET /Sandbox/inApps/v1/subscriptions/1000']);
});

test.each([
  ["the dev fake's token", FAKE_PURCHASE_TOKENS.active],
  ['an untrusted chain', signTransaction({}, untrustedSigner)],
  ['a missing signature', signTransaction().replace(/[^.]+$/, '')],
  ['another app', signTransaction({ bundleId: 'com.example' })],
  ['another product', signTransaction({ productId: 'other_product' })],
  ['the Xcode environment', signTransaction({ environment: 'Xcode' })],
])('refuses %s without calling the API', async (_caseName, proof) => {
  const { verifyToken, requests } = await startVerifier();
  expect(await verifyToken(proof)).toBeNull();
  expect(requests).toEqual([]);
});

test('refuses a subscription that has changed to another product', async () => {
  const signedTransactionInfo = signTransaction({ productId: 'other_product' });
  const { verifyToken } = await startVerifier(createStatusResponse({ signedTransactionInfo }));
  expect(await verifyToken(signTransaction())).toBeNull();
});

test('refuses a transaction that Apple does not know', async () => {
  const { verifyToken } = await startVerifier({
    status: 404,
    body: { errorCode: APIError.TRANSACTION_ID_NOT_FOUND },
  });
  expect(await verifyToken(signTransaction())).toBeNull();
});

test.each([401, 429, 503])('rejects when the API answers %i', async (status) => {
  const { verifyToken } = await startVerifier({ status });
  await expect(verifyToken(signTransaction())).rejects.toMatchObject({ httpStatusCode: status });
});

test('rejects an API response with an untrusted signature', async () => {
  const signedTransactionInfo = signTransaction({}, untrustedSigner);
  const { verifyToken } = await startVerifier(createStatusResponse({ signedTransactionInfo }));
  await expect(verifyToken(signTransaction())).rejects.toThrow(VerificationException);
});
