import type { Lexicon } from '@fernlark/functions/src/chat/chatContent';

/** The encoder's time grows with the word count, and a question's meaning is in its last words. */
export const MAX_WORD_COUNT = 28;
const MAX_CLAUSE_COUNT = 3;

const AUXILIARIES = 'is|are|was|do|does|did|can|could|will|would|should|has|have';
const QUESTION_WORDS = 'what|whats|where|when|why|how|who|which';
const YES_NO_OPENING = new RegExp(`^(${AUXILIARIES})$`);
const QUESTION_OPENING = new RegExp(`^(and |also |but |so )*(${QUESTION_WORDS}|${AUXILIARIES}|tell)\\b`, 'i');
const ACCIDENT = /\b(bitten|(?<!a |little |tiny )bit|stung|swallowed|licked)\b/i;
const SENTENCE_BOUNDARY = /(?<=[.?!])\s+|\n+/;
const CLAUSE_BOUNDARY = new RegExp(
  `(?:,| and| also| plus|&) (?=(?:${QUESTION_WORDS}) \\w+ \\w|(?:${AUXILIARIES}) (?:it|they|i)\\b)`,
  'i',
);

/** Splits `text` into lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the last words of `text`, with contractions and text speak written out. */
export function normalizeWords(text: string, { replacements }: Lexicon): string[] {
  return splitWords(text.replace(/\b(it)['’]s\b/gi, '$1 is'))
    .map((word) => word.replace(/(\p{L})\1{2,}/gu, '$1$1'))
    .flatMap((word) => replacements.get(word)?.split(' ') ?? word)
    .slice(-MAX_WORD_COUNT);
}

/** Returns the last clauses of `text` that ask something or report an accident, without the story around them. */
export function findQuestionClauses(text: string): string[] {
  const clauses = text
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => sentence.split(CLAUSE_BOUNDARY))
    .map((clause) => clause.trim())
    .filter((clause) => splitWords(clause).length > 0);
  const accident = clauses.find((clause) => ACCIDENT.test(clause));
  const questions = clauses.filter(
    (clause) => clause !== accident && (clause.endsWith('?') || QUESTION_OPENING.test(clause)),
  );
  return accident ? [accident, ...questions.slice(-1)] : questions.slice(-MAX_CLAUSE_COUNT);
}

/** True for a question that "Yes" or "No" answers without ambiguity. */
export function isYesNoQuestion(words: string[]): boolean {
  return (
    YES_NO_OPENING.test(words[0] ?? '') &&
    !words.some((word) => ['or', 'not', 'only', 'never', 'you', 'and', 'ever'].includes(word))
  );
}
