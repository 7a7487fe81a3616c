import {
  chatResponseSchema,
  identifyPhotoResponseSchema,
  identifySoundResponseSchema,
  MAX_AUDIO_BYTES,
  MAX_IMAGE_BYTES,
  MAX_JSON_BYTES,
  searchSpeciesResponseSchema,
} from '@fernlark/contract';
import { callFunction, readErrorResponse } from '@fernlark/dev/server/testing/callFunction';
import { createAnonymousUser, createSubscriberIdToken } from '@fernlark/dev/server/testing/emulatorUser';
import {
  createChatRequest,
  createSquareImage,
  createToneWav,
} from '@fernlark/dev/server/testing/requestBodies';
import { describe, expect, test } from 'vitest';

const idToken = await createSubscriberIdToken();
const unentitledIdToken = await (await createAnonymousUser()).getIdToken();
const expiredClaimIdToken = await createSubscriberIdToken({ expiresAt: new Date(Date.now() - 1000) });

describe.each([
  ['identifySound', MAX_AUDIO_BYTES, 'invalid_media'],
  ['identifyPhoto', MAX_IMAGE_BYTES, 'invalid_media'],
  ['chat', MAX_JSON_BYTES, 'invalid_request'],
  ['checkBirdName', MAX_JSON_BYTES, 'invalid_request'],
  ['searchSpecies', MAX_JSON_BYTES, 'invalid_request'],
] as const)('%s', (functionName, maxBodyBytes, invalidBodyCode) => {
  test.each([
    ['no token', {}, 401, 'unauthorized'],
    ['a malformed token', { idToken: 'malformed' }, 401, 'unauthorized'],
    ['no claim', { idToken: unentitledIdToken }, 403, 'not_entitled'],
    ['an expired claim', { idToken: expiredClaimIdToken }, 403, 'not_entitled'],
    ['an empty body', { idToken }, 400, invalidBodyCode],
    ['an invalid body', { idToken, body: { unknownField: 1 } }, 400, invalidBodyCode],
    ['an oversized body', { idToken, body: Buffer.alloc(maxBodyBytes + 1) }, 413, 'payload_too_large'],
  ])('refuses %s', async (_caseName, options, status, code) => {
    expect(await readErrorResponse(await callFunction(functionName, options))).toEqual({ status, code });
  });
});

test.each(['identifySound', 'identifyPhoto', 'chat'] as const)('%s warms up on GET', async (functionName) => {
  expect((await callFunction(functionName, { idToken, method: 'GET' })).status).toBe(204);
});

test('identifySound returns candidates', async () => {
  const response = await callFunction('identifySound', { idToken, body: createToneWav() });
  expect(identifySoundResponseSchema.parse(await response.json()).candidates).not.toEqual([]);
});

test('identifyPhoto returns candidates', async () => {
  const response = await callFunction('identifyPhoto', { idToken, body: await createSquareImage() });
  expect(identifyPhotoResponseSchema.parse(await response.json()).candidates).not.toEqual([]);
});

test('chat answers about the species', async () => {
  const response = await callFunction('chat', { idToken, body: createChatRequest() });
  expect(chatResponseSchema.parse(await response.json()).topic).toBe('diet');
});

test.each([
  ['Erithacus rubecula', 'eurrob1'],
  ['Canis lupus', null],
])('checkBirdName maps %s to %s', async (name, speciesCode) => {
  const response = await callFunction('checkBirdName', { idToken, body: { name } });
  expect(await response.json()).toEqual({ speciesCode });
});

test('searchSpecies finds a common name', async () => {
  const response = await callFunction('searchSpecies', { idToken, body: { query: 'tawny owl' } });
  expect(searchSpeciesResponseSchema.parse(await response.json()).species[0].scientificName).toBe(
    'Strix aluco',
  );
});
