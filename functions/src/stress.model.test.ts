import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { MAX_JSON_BYTES, RANGE_HINT_HEADER } from '@fernlark/contract';
import { FAKE_PURCHASE_TOKENS } from '@fernlark/dev/fakePurchaseTokens';
import { createDevFunctions } from '@fernlark/dev/server/createDevFunctions';
import { type CallOptions, sendRequest } from '@fernlark/dev/server/testing/callFunction';
import { createSubscriberIdToken } from '@fernlark/dev/server/testing/emulatorUser';
import { serveFunction } from '@fernlark/dev/server/testing/serveFunction';
import { createChatRequest, createSquareImage, readSample } from '@fernlark/dev/server/testing/requestBodies';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { FunctionName } from './http/endpoints';

// The emulator gives each concurrent request its own process. Here they share one, as on a deployed instance.

type Call = [FunctionName, CallOptions];

const REQUEST_COUNT = 500;
/** Allocator pools fill during these requests, so memory growth is measured after them. */
const WARM_UP_REQUEST_COUNT = 200;
const CLIENT_COUNT = 4;
const MAX_HEAP_GROWTH_MB = 20;
const MAX_RESIDENT_GROWTH_MB = 200;
const TEST_TIMEOUT_MS = 20 * 60_000;
const VARYING_FIELDS = ['id', 'candidateId', 'expiresAt', 'lastCheckedAt'];

const [robin, owl, dog] = await Promise.all([readSample('robin'), readSample('owl'), readSample('dog')]);
const edinburghInMay = { [RANGE_HINT_HEADER]: JSON.stringify({ latitude: 56, longitude: -3, week: 18 }) };

const VALID_CALLS: Call[] = [
  ['identifySound', { body: robin }],
  ['identifySound', { body: owl, headers: edinburghInMay }],
  ['identifyPhoto', { body: dog }],
  ['identifyPhoto', { body: await createSquareImage() }],
  ['chat', { body: createChatRequest() }],
  ['chat', { body: createChatRequest('Could I come across one near my house?') }],
  ['checkBirdName', { body: { name: 'Strix aluco' } }],
  ['checkBirdName', { body: { name: 'European Robin' } }],
  ['searchSpecies', { body: { query: 'fox' } }],
  ['searchSpecies', { body: { query: 'tree frog' } }],
  ['checkEntitlement', { body: { proofs: [{ store: 'google', token: FAKE_PURCHASE_TOKENS.active }] } }],
  ['checkEntitlement', { body: { proofs: [] } }],
];

const functionNames = fc.constantFrom(...VALID_CALLS.map(([functionName]) => functionName));
const malformedCalls = fc.oneof(
  fc.tuple(functionNames, fc.record({ body: fc.uint8Array({ maxLength: 2000, size: 'max' }) })),
  fc.tuple(functionNames, fc.record({ body: fc.dictionary(fc.nat().map(String), fc.jsonValue()) })),
  fc.nat(robin.length >> 2).map((length): Call => ['identifySound', { body: robin.subarray(0, length) }]),
  fc.nat(dog.length >> 1).map((length): Call => ['identifyPhoto', { body: dog.subarray(0, length) }]),
  fc.constantFrom<Call>(
    ['identifySound', { body: dog }],
    ['identifyPhoto', { body: robin }],
    ['identifySound', { body: robin, headers: { [RANGE_HINT_HEADER]: '{' } }],
    ['chat', { body: Buffer.from('{"question":'), headers: { 'content-type': 'application/json' } }],
    ['chat', { body: Buffer.alloc(MAX_JSON_BYTES + 1) }],
    ['searchSpecies', { body: { query: 'fox' }, idToken: 'malformed' }],
  ),
);
const validCalls = fc.constantFrom(...VALID_CALLS);
const steps = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('valid'), call: validCalls }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('malformed'), call: malformedCalls }) },
  {
    weight: 1,
    arbitrary: fc.record({ kind: fc.constant('aborted'), call: validCalls, delayMs: fc.nat(50) }),
  },
);
const STEPS = fc.sample(steps, { seed: 1, numRuns: REQUEST_COUNT, unbiased: true });

function measureMemoryMb() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  const { heapUsed, arrayBuffers, rss } = process.memoryUsage();
  return { heap: (heapUsed + arrayBuffers) / 1e6, resident: rss / 1e6 };
}

async function readStableBody(response: Response): Promise<unknown> {
  expect(response.status).toBe(200);
  return JSON.parse(await response.text(), (key, value) =>
    VARYING_FIELDS.includes(key) ? undefined : value,
  );
}

test(
  '500 mixed requests get their own answers and leave memory flat',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const idToken = await createSubscriberIdToken();
    const urls: Record<string, string> = {};
    for (const [name, handler] of Object.entries(createDevFunctions()))
      urls[name] = await serveFunction(handler);
    const sendCall = ([name, options]: Call, signal?: AbortSignal) =>
      sendRequest(urls[name], { idToken, signal, ...options });

    const expectedBodies = new Map<Call, unknown>();
    for (const call of VALID_CALLS) expectedBodies.set(call, await readStableBody(await sendCall(call)));

    async function runStep(step: (typeof STEPS)[number]): Promise<void> {
      if (step.kind === 'aborted') {
        await sendCall(step.call, AbortSignal.timeout(step.delayMs)).catch(() => undefined);
      } else if (step.kind === 'valid') {
        expect(await readStableBody(await sendCall(step.call))).toEqual(expectedBodies.get(step.call));
      } else {
        const response = await sendCall(step.call);
        expect([400, 401, 413], `${step.call[0]}: ${await response.text()}`).toContain(response.status);
      }
    }

    async function runConcurrently(batch: typeof STEPS): Promise<void> {
      const queue = batch.values();
      const runClient = async () => {
        for (const step of queue) await runStep(step);
      };
      await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
    }

    await runConcurrently(STEPS.slice(0, WARM_UP_REQUEST_COUNT));
    const before = measureMemoryMb();
    await runConcurrently(STEPS.slice(WARM_UP_REQUEST_COUNT));
    const after = measureMemoryMb();
    console.info('Memory in MB:', { before, after });
    expect(after.heap - before.heap).toBeLessThan(MAX_HEAP_GROWTH_MB);
    expect(after.resident - before.resident).toBeLessThan(MAX_RESIDENT_GROWTH_MB);
  },
);
