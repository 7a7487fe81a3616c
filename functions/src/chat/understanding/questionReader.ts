import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject, SubjectFactory } from '@fernlark/functions/src/chat/subject';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import pluralize from 'pluralize';
import { createMentionScanner, type MentionScan } from './animalMentions';
import { chooseIntent, isEmergency, isSelfContained, type IntentChoice } from './intentChoice';
import { createIntentScorer, type IntentModel } from './intentModel';
import { createFeatureExtractor } from './lexicalFeatures';
import { findQuestionClauses, normalizeWords, splitWords } from './questionText';
import type { SentenceEncoder } from './sentenceEncoder';
import { createSpellingCorrector } from './spellingCorrector';

/** One question as understood on its own, before the conversation is taken into account. */
export type Reading = MentionScan & IntentChoice;

/** Returns one reading for each question that `message` asks, and always at least one. */
export type QuestionReader = (message: string, ownSubject: Subject) => Promise<[Reading, ...Reading[]]>;

const MIN_CLAUSE_CONFIDENCE = 0.5;

interface ReaderDependencies {
  catalog: SpeciesCatalog;
  content: ChatContent;
  subjects: SubjectFactory;
  model: IntentModel;
  encodeSentences: SentenceEncoder;
}

/** Prefers the clauses of a message to the whole of it, since a story around a question misleads. */
function selectReadings(whole: Reading, clauses: Reading[]): [Reading, ...Reading[]] {
  if (isEmergency(whole.intent) && whole.confidence >= MIN_CLAUSE_CONFIDENCE) return [whole];
  const [first, ...others] = clauses
    .filter(({ intent, confidence }) => isSelfContained(intent) && confidence >= MIN_CLAUSE_CONFIDENCE)
    .filter(({ intent }, index, all) => all.findIndex((other) => other.intent === intent) === index);
  if (!first) return [whole];
  const isWholeBetter =
    others.length === 0 &&
    (first.intent === whole.intent || (isSelfContained(whole.intent) && whole.confidence > first.confidence));
  const clauseNamesAnimal = first.intent === whole.intent && first.mentions.length > 0;
  return isWholeBetter && !clauseNamesAnimal ? [whole] : [first, ...others];
}

export function createQuestionReader(dependencies: ReaderDependencies): QuestionReader {
  const { catalog, content, subjects, model, encodeSentences } = dependencies;
  const vocabulary = model.vocabulary.split(' ');
  const nameWords = new Set(
    catalog.taxa.flatMap(({ commonName }) => commonName.toLowerCase().replaceAll("'", '').split(/[ -]/)),
  );
  const correctSpelling = createSpellingCorrector(
    vocabulary,
    (word) =>
      nameWords.has(word) || nameWords.has(pluralize.singular(word)) || catalog.findTaxon(word) !== null,
  );
  const scanMentions = createMentionScanner({ catalog, subjects, vocabulary, ...content });
  const extractFeatures = createFeatureExtractor(content, vocabulary);
  const scoreIntents = createIntentScorer(model);

  return async (message, ownSubject) => {
    const messageWordCount = splitWords(message).length;
    const clauses = findQuestionClauses(message).filter((clause) => {
      const wordCount = splitWords(clause).length;
      return wordCount > 0 && wordCount < messageWordCount;
    });
    const scans = [message, ...clauses].map((text) =>
      scanMentions(correctSpelling(normalizeWords(text, content.lexicon)), ownSubject),
    );
    const embeddings =
      messageWordCount > 0 ? await encodeSentences(scans.map(({ words }) => words.join(' '))) : [];
    const [whole, ...clauseReadings] = scans.flatMap((scan, index) => {
      const embedding = embeddings[index];
      if (!embedding) return [];
      const probabilities = scoreIntents(embedding, extractFeatures(scan.words));
      return { ...scan, ...chooseIntent(probabilities, scan, ownSubject, content) };
    });
    return whole
      ? selectReadings(whole, clauseReadings)
      : [{ words: [], mentions: [], intent: 'acknowledgement', confidence: 1 }];
  };
}
