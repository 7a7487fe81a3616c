import { expect, test } from 'vitest';
import { createSpellingCorrector } from './spellingCorrector';

const vocabulary = new Set(['does', 'it', 'migrate', 'poisonous', 'nest', 'weasel']);
const correctSpelling = createSpellingCorrector(vocabulary, (word) => word === 'weebill');

test.each([
  ['migarte', ['migrate']],
  ['poysonus', ['poisonous']],
  ['doesmigrate', ['does', 'migrate']],
])('reads "%s" as %j', (word, expectedWords) => {
  expect(correctSpelling([word])).toEqual(expectedWords);
});

test('keeps an English word that is close to the vocabulary', () => {
  expect(correctSpelling(['next'])).toEqual(['next']);
});

test('keeps a species name', () => {
  expect(correctSpelling(['weebill'])).toEqual(['weebill']);
});
