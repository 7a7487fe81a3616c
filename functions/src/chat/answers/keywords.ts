import type { Lexicon } from '@fernlark/functions/src/chat/chatContent';
import { splitWords } from '@fernlark/functions/src/chat/understanding/questionText';
import { stemmer } from 'stemmer';

/** Returns the stems of the content words of `text`, with each synonym reduced to the first of its group. */
export type KeywordExtractor = (text: string) => Set<string>;

export function createKeywordExtractor({ stopWords, synonyms }: Lexicon): KeywordExtractor {
  const stopStems = new Set(stopWords.map(stemmer));
  const canonicalStems = new Map(
    synonyms.flatMap((group) => group.map((word) => [stemmer(word), stemmer(group[0] ?? word)] as const)),
  );
  return (text) =>
    new Set(
      splitWords(text)
        .map(stemmer)
        .filter((stem) => stem.length > 1 && !stopStems.has(stem))
        .map((stem) => canonicalStems.get(stem) ?? stem),
    );
}
