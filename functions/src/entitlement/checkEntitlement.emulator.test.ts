import { entitlementSchema } from '@fernlark/contract';
import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import { callFunction, readErrorResponse } from '@fernlark/dev/server/testing/callFunction';
import { createAnonymousUser } from '@fernlark/dev/server/testing/emulatorUser';
import type { User } from 'firebase/auth';
import { expect, test } from 'vitest';

async function sendProof(user: User, token: string): Promise<Response> {
  const body = { proofs: [{ store: 'apple', token }] };
  return callFunction('checkEntitlement', { idToken: await user.getIdToken(), body });
}

async function createSubscriber(): Promise<User> {
  const user = await createAnonymousUser();
  await sendProof(user, FAKE_PURCHASE_TOKENS.active);
  return user;
}

/** Refreshes the ID token, as the app does after a check, and returns the status of a paid call. */
async function getPaidCallStatus(user: User): Promise<number> {
  const idToken = await user.getIdToken(true);
  return (await callFunction('checkBirdName', { idToken, body: { name: 'Strix aluco' } })).status;
}

test.each([undefined, 'malformed'])('refuses the ID token %s', async (idToken) => {
  const response = await callFunction('checkEntitlement', { idToken, body: { proofs: [] } });
  expect(await readErrorResponse(response)).toEqual({ status: 401, code: 'unauthorized' });
});

test('an active purchase unlocks the paid functions', async () => {
  const user = await createAnonymousUser();
  const response = await sendProof(user, FAKE_PURCHASE_TOKENS.active);
  expect(entitlementSchema.parse(await response.json()).active).toBe(true);
  expect(await getPaidCallStatus(user)).toBe(200);
});

test.each([FAKE_PURCHASE_TOKENS.expired, 'unknown-token'])('%s locks a subscriber out', async (token) => {
  const user = await createSubscriber();
  expect(await (await sendProof(user, token)).json()).toMatchObject({ active: false });
  expect(await getPaidCallStatus(user)).toBe(403);
});

test('a store outage leaves the claim in place', async () => {
  const user = await createSubscriber();
  const response = await sendProof(user, FAKE_PURCHASE_TOKENS.storeOutage);
  expect(await readErrorResponse(response)).toEqual({ status: 503, code: 'store_unavailable' });
  expect(await getPaidCallStatus(user)).toBe(200);
});

test('a restore after a reinstall entitles the new user', async () => {
  await createSubscriber();
  expect(await getPaidCallStatus(await createSubscriber())).toBe(200);
});

test('a client cannot send its own claims', async () => {
  const user = await createAnonymousUser();
  const body = { proofs: [], active: true, entitlementExpiresAt: Number.MAX_SAFE_INTEGER };
  await callFunction('checkEntitlement', { idToken: await user.getIdToken(), body });
  expect(await getPaidCallStatus(user)).toBe(403);
});
