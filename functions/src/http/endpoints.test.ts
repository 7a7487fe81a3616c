import { RANGE_HINT_HEADER } from '@fernlark/contract';
import { expect, test } from 'vitest';
import { createEndpoints } from './endpoints';

const OFFLINE_BACKLOG_SIZE = 200;

/** Its sound identifier returns the range hint that it receives. */
const endpoints = createEndpoints(
  { loadSoundIdentifier: async () => async (_audio: Buffer, rangeHint: unknown) => ({ rangeHint }) } as never,
  {} as never,
);

function postSound(rangeHintHeader?: string) {
  const getHeader = (name: string) => (name === RANGE_HINT_HEADER ? rangeHintHeader : undefined);
  return endpoints.identifySound.handlePost({ uid: 'uid', body: Buffer.alloc(1), getHeader });
}

test('passes the range hint to the identifier', async () => {
  const rangeHint = { latitude: 55.5, longitude: -3, week: 18 };
  expect(await postSound(JSON.stringify(rangeHint))).toEqual({ rangeHint });
});

test('passes null without a range hint', async () => {
  expect(await postSound()).toEqual({ rangeHint: null });
});

test.each(['55.5,-3', '{"latitude":91,"longitude":0,"week":1}'])(
  'refuses the range hint %s',
  async (header) => {
    await expect(postSound(header)).rejects.toMatchObject({ code: 'invalid_request' });
  },
);

test.each(Object.entries(endpoints))(
  'the rate limit of %s exceeds an offline backlog',
  (_functionName, endpoint) => {
    expect(endpoint.maxRequestsPerHour).toBeGreaterThan(OFFLINE_BACKLOG_SIZE);
  },
);
