import { expect, test } from 'vitest';
import { judgeResponse } from './evaluation';

test.each([
  ['voles', 'It eats Voles.', 'diet', 'answered'],
  ['voles', 'It nests in holes.', 'nest', 'wrong'],
  ['voles', 'I am not sure about that, but it eats voles.', 'unknown', 'admitted'],
  ['voles', 'Sorry.', 'off_topic', 'wronglyRefused'],
  ['', 'Sorry.', 'off_topic', 'refused'],
  ['', 'It eats voles.', 'diet', 'notRefused'],
])(
  'judges the expected fact "%s" and the answer "%s" (%s) as %s',
  (expectedFact, text, topic, expectedOutcome) => {
    expect(judgeResponse(expectedFact, { text, topic })).toBe(expectedOutcome);
  },
);
