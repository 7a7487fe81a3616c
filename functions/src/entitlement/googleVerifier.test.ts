import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_ID } from '@fernlark/contract';
import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import { type MockResponse, startMockStore } from '@fernlark/dev/server/testing/mockStore';
import { auth } from '@googleapis/androidpublisher';
import { expect, test } from 'vitest';
import { createGoogleAuthClient, createGoogleVerifier } from './googleVerifier';

const TOKEN = 'purchase-token';
const EXPIRY_TIME = '2040-01-01T00:00:00.000Z';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const ACCESS_TOKEN_REQUEST = 'POST /token';
const LOOKUP_REQUEST = `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${TOKEN}`;
const ACKNOWLEDGE_REQUEST = `POST ${PURCHASES_PATH}/subscriptions/${SUBSCRIPTION_PRODUCT_ID}/tokens/${TOKEN}:acknowledge`;
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

/** `fields` change the stored subscription, and `overrides` replace the response to a request. */
async function startVerifier(fields: object = {}, overrides: Record<string, MockResponse> = {}) {
  const subscription = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: SUBSCRIPTION_PRODUCT_ID, expiryTime: EXPIRY_TIME }],
    ...fields,
  };
  const responses: Record<string, MockResponse> = {
    [ACCESS_TOKEN_REQUEST]: { body: { access_token: 'access-token', expires_in: 3600 } },
    [LOOKUP_REQUEST]: { body: subscription },
    [ACKNOWLEDGE_REQUEST]: {},
    ...overrides,
  };
  const { url, requests } = await startMockStore((requestLine) => responses[requestLine] ?? { status: 400 });
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${url}/token` } });
  authClient.setCredentials({ refresh_token: 'refresh-token' });
  return { requests, verifyToken: createGoogleVerifier(authClient, url) };
}

test.each([
  ['ACTIVE', true],
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['PENDING', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
  ['PENDING_PURCHASE_CANCELED', false],
  ['UNSPECIFIED', false],
])('state %s gives grantsAccess %s', async (state, grantsAccess) => {
  const { verifyToken } = await startVerifier({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
  expect(await verifyToken(TOKEN)).toEqual({
    purchaseId: `google:${TOKEN}`,
    grantsAccess,
    expiresAt: new Date(EXPIRY_TIME),
  });
});

test("refuses the dev fake's token", async () => {
  const { verifyToken } = await startVerifier();
  expect(await verifyToken(FAKE_PURCHASE_TOKENS.active)).toBeNull();
});

test('refuses another product', async () => {
  const { verifyToken } = await startVerifier({
    lineItems: [{ productId: 'other', expiryTime: EXPIRY_TIME }],
  });
  expect(await verifyToken(TOKEN)).toBeNull();
});

test.each([400, 404, 410])('reads status %i as an invalid token', async (status) => {
  const { verifyToken } = await startVerifier({}, { [LOOKUP_REQUEST]: { status } });
  expect(await verifyToken(TOKEN)).toBeNull();
});

test.each([401, 403, 429, 503])('rejects when the API answers %i', async (status) => {
  const { verifyToken } = await startVerifier({}, { [LOOKUP_REQUEST]: { status } });
  await expect(verifyToken(TOKEN)).rejects.toMatchObject({ status });
});

test('rejects when Google refuses the credentials with status 400', async () => {
  const { verifyToken } = await startVerifier({}, { [ACCESS_TOKEN_REQUEST]: { status: 400 } });
  await expect(verifyToken(TOKEN)).rejects.toMatchObject({ status: 400 });
});

test('acknowledges a new purchase', async () => {
  const { verifyToken, requests } = await startVerifier(UNACKNOWLEDGED);
  await verifyToken(TOKEN);
  expect(requests).toContain(ACKNOWLEDGE_REQUEST);
});

test.each([
  ['an acknowledged purchase', {}],
  ['an unpaid purchase', { ...UNACKNOWLEDGED, subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }],
])('does not acknowledge %s', async (_caseName, fields) => {
  const { verifyToken, requests } = await startVerifier(fields);
  await verifyToken(TOKEN);
  expect(requests).toEqual([ACCESS_TOKEN_REQUEST, LOOKUP_REQUEST]);
});

test('grants access although the acknowledgement fails', async () => {
  const { verifyToken } = await startVerifier(UNACKNOWLEDGED, { [ACKNOWLEDGE_REQUEST]: { status: 500 } });
  expect(await verifyToken(TOKEN)).toMatchObject({ grantsAccess: true });
});

test('refuses an incomplete service account key', () => {
  expect(() => createGoogleAuthClient({ client_email: 'verifier@example.com' })).toThrow(/private_key/);
});
