import { createHash } from 'node:crypto';
import path from 'node:path';
import {
  getChatDirectory,
  loadChatContent,
  readRecordDirectory,
  type ChatContent,
} from '@fernlark/functions/src/chat/chatContent';
import { createFeatureExtractor } from '@fernlark/functions/src/chat/understanding/lexicalFeatures';
import { normalizeWords } from '@fernlark/functions/src/chat/understanding/questionText';
import { expand } from 'brace-expansion';
import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import { z } from 'zod';
import { createQuestionVariant, fillAnimalNames } from './questionVariants';

export interface TrainingSample {
  intent: string;
  text: string;
  features: string[];
}

export interface TrainingSet {
  samples: TrainingSample[];
  /** Commonest first. */
  vocabulary: string[];
  /** Changes whenever the examples, the lexicon or the feature extraction do. */
  hash: string;
}

/** A pattern with many expansions must not outweigh the others of its intent. */
const MAX_EXPANSION_COUNT = 24;
/** An intent with few examples gets further variants up to this count. */
const MIN_SAMPLE_COUNT = 40;
/** Some rare words are hidden from the features, which teaches the model what an unknown word implies. */
const RARE_WORD_DROPOUT = 0.15;
const COMMON_WORD_COUNT = 1200;

function computeHash(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Seeding by text keeps the other samples, and their cached embeddings, when one pattern is edited. */
function createSeededRandom(text: string): () => number {
  return randomLcg(computeHash(text).readUInt32BE() / 2 ** 32);
}

/** Returns expansions of `pattern` that together use each of its words, plus a few more. */
function sampleExpansions(pattern: string): string[] {
  const usedWords = new Set<string>();
  return shuffler(createSeededRandom(pattern))(expand(pattern))
    .filter((expansion, index) => {
      const words = expansion.split(' ');
      const addsWord = words.some((word) => !usedWords.has(word));
      for (const word of words) usedWords.add(word);
      return addsWord || index < 6;
    })
    .slice(0, MAX_EXPANSION_COUNT);
}

function createQuestions(intent: string, patterns: string[], content: ChatContent): string[] {
  const examples = patterns.flatMap(sampleExpansions);
  const variantCount = Math.max(1, Math.ceil(MIN_SAMPLE_COUNT / examples.length) - 1);
  return examples.flatMap((example) => {
    const random = createSeededRandom(example);
    const variants = Array.from({ length: variantCount }, () =>
      createQuestionVariant(example, intent, content, random),
    );
    return [example, ...variants].map((question) => fillAnimalNames(question, content, random));
  });
}

function rankWords(words: string[]): string[] {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]).map(([word]) => word);
}

/** Example patterns by intent. `{a,b}` lists alternatives, and ANIMAL or ANIMALS stands for any animal. */
export function loadExamples(dataDirectory: string): Promise<Map<string, string[]>> {
  return readRecordDirectory(path.join(getChatDirectory(dataDirectory), 'examples'), z.array(z.string()));
}

export async function loadTrainingSet(dataDirectory: string): Promise<TrainingSet> {
  const [content, examples] = await Promise.all([
    loadChatContent(dataDirectory),
    loadExamples(dataDirectory),
  ]);
  const questions = [...examples].flatMap(([intent, patterns]) =>
    createQuestions(intent, patterns, content)
      .map((question) => ({ intent, words: normalizeWords(question, content.lexicon) }))
      .filter(({ words }) => words.length > 0),
  );
  const vocabulary = rankWords([
    ...questions.flatMap(({ words }) => words),
    ...Object.values(content.lexicon.wordClasses).flat(),
  ]);
  const extractFeatures = createFeatureExtractor(content, vocabulary);
  const rareWords = new Set(vocabulary.slice(COMMON_WORD_COUNT));
  const samples = questions.map(({ intent, words }) => {
    const text = words.join(' ');
    const random = createSeededRandom(text);
    const hideWord = (word: string) => (rareWords.has(word) && random() < RARE_WORD_DROPOUT ? '?' : word);
    return { intent, text, features: extractFeatures(words.map(hideWord)) };
  });
  return { samples, vocabulary, hash: computeHash(JSON.stringify([samples, vocabulary])).toString('hex') };
}
