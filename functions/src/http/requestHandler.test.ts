import { type CallOptions, readErrorResponse, sendRequest } from '@fernlark/dev/server/testing/callFunction';
import { serveFunction } from '@fernlark/dev/server/testing/serveFunction';
import { ApiError } from '@fernlark/functions/src/apiError';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { createRequestHandler, type Endpoint, type IdTokenVerifier } from './requestHandler';

vi.mock('firebase-functions/logger');

/** Reads a token of the form `uid` or `uid:purchaseHash`. */
const decodeTestToken = (async (idToken: string) => {
  const [uid, purchaseHash] = idToken.split(':');
  return { uid, purchaseHash, entitlementExpiresAt: Date.now() + 60_000 };
}) as unknown as IdTokenVerifier;

async function startEndpoint(overrides: Partial<Endpoint> = {}) {
  const endpoint: Endpoint = {
    requiresEntitlement: true,
    maxBodyBytes: 4,
    maxRequestsPerHour: 1,
    handlePost: async ({ body }) => ({ byteCount: body.length }),
    ...overrides,
  };
  const url = await serveFunction(createRequestHandler(endpoint, decodeTestToken));
  return (options: CallOptions = {}) => sendRequest(url, { idToken: 'user:purchase', ...options });
}

test('accepts a body at the size limit', async () => {
  const callEndpoint = await startEndpoint();
  expect(await (await callEndpoint({ body: Buffer.alloc(4) })).json()).toEqual({ byteCount: 4 });
});

test('refuses a body over the size limit', async () => {
  const callEndpoint = await startEndpoint();
  const response = await callEndpoint({ body: Buffer.alloc(5) });
  expect(await readErrorResponse(response)).toEqual({ status: 413, code: 'payload_too_large' });
});

test('passes a missing body as an empty one', async () => {
  const callEndpoint = await startEndpoint();
  expect(await (await callEndpoint()).json()).toEqual({ byteCount: 0 });
});

test('shares the rate limit between the users of one purchase', async () => {
  const callEndpoint = await startEndpoint();
  await callEndpoint({ idToken: 'first:purchase' });
  const response = await callEndpoint({ idToken: 'second:purchase' });
  expect(await readErrorResponse(response)).toEqual({ status: 429, code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test.each([
  ['purchases', 'user:first', 'user:second'],
  ['users without a purchase', 'first', 'second'],
])('limits %s separately', async (_caseName, firstToken, secondToken) => {
  const callEndpoint = await startEndpoint({ requiresEntitlement: false });
  await callEndpoint({ idToken: firstToken });
  expect((await callEndpoint({ idToken: secondToken })).status).toBe(200);
});

test('warms up on GET without using the rate limit', async () => {
  const warmUp = vi.fn();
  const callEndpoint = await startEndpoint({ warmUp });
  expect((await callEndpoint({ method: 'GET' })).status).toBe(204);
  expect(warmUp).toHaveBeenCalledOnce();
  expect((await callEndpoint()).status).toBe(200);
});

test('does not warm up for a user without an entitlement', async () => {
  const warmUp = vi.fn();
  const callEndpoint = await startEndpoint({ warmUp });
  expect((await callEndpoint({ method: 'GET', idToken: 'user' })).status).toBe(403);
  expect(warmUp).not.toHaveBeenCalled();
});

test.each(['GET', 'PUT', 'DELETE'])('refuses %s where only POST is defined', async (method) => {
  const callEndpoint = await startEndpoint();
  expect(await readErrorResponse(await callEndpoint({ method }))).toEqual({
    status: 405,
    code: 'method_not_allowed',
  });
});

test('returns the code and the message of an ApiError', async () => {
  const error = { code: 'model_unavailable', message: 'The model file is missing.' } as const;
  const callEndpoint = await startEndpoint({
    handlePost: () => Promise.reject(new ApiError(error.code, error.message)),
  });
  const response = await callEndpoint();
  expect([response.status, await response.json()]).toEqual([503, { error }]);
});

test("neither returns nor logs an unexpected error's message", async () => {
  const callEndpoint = await startEndpoint({
    handlePost: () => Promise.reject(new TypeError('private question')),
  });
  const response = await callEndpoint();
  const output = JSON.stringify([await response.json(), vi.mocked(logger.error).mock.lastCall]);
  expect(response.status).toBe(500);
  expect(output).toContain('TypeError');
  expect(output).not.toContain('private question');
});
