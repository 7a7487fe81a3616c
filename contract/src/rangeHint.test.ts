import { expect, test } from 'vitest';
import { createRangeHint } from './rangeHint';

test('rounds the position to half a degree', () => {
  expect(createRangeHint(51.3712, -0.8, new Date(2026, 0, 1))).toMatchObject({
    latitude: 51.5,
    longitude: -1,
  });
});

test.each([
  [new Date(2026, 0, 1), 1],
  [new Date(2026, 4, 15), 19],
  [new Date(2026, 11, 31), 48],
])('maps %s to week %i', (date, expectedWeek) => {
  expect(createRangeHint(0, 0, date).week).toBe(expectedWeek);
});
