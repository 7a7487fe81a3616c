import { expect, test } from 'vitest';
import { findQuestionClauses, isYesNoQuestion, normalizeWords } from './questionText';

const lexicon = {
  replacements: new Map([['whats', 'what is']]),
  stopWords: [],
  synonyms: [],
  wordClasses: {},
};

test('writes out contractions and shortens stretched words', () => {
  expect(normalizeWords('What’s that? It’s so cooool', lexicon).join(' ')).toBe('what is that it is so cool');
});

test.each([
  ['We saw one today. Where does it nest?', ['Where does it nest?']],
  ['what does it eat and where does it sleep', ['what does it eat', 'where does it sleep']],
  ['does it eat seeds and berries', ['does it eat seeds and berries']],
  ['It stung me. It was sunny. What is it called?', ['It stung me.', 'What is it called?']],
  ['It is a bit small. Is it young?', ['Is it young?']],
])('splits "%s" into %j', (text, expectedClauses) => {
  expect(findQuestionClauses(text)).toEqual(expectedClauses);
});

test.each([
  ['does it migrate', true],
  ['does it migrate or stay', false],
  ['can you tell me if it migrates', false],
  ['where does it migrate', false],
])('classifies "%s" as a yes-or-no question: %s', (question, expected) => {
  expect(isYesNoQuestion(question.split(' '))).toBe(expected);
});
