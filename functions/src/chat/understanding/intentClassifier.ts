import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { MentionScan } from './animalMentions';
import { createIntentScorer, type IntentModel } from './intentModel';
import { createFeatureExtractor } from './lexicalFeatures';
import type { SentenceEncoder } from './sentenceEncoder';

/** Returns the probability of each intent, for each of `scans`. */
export type IntentClassifier = (scans: MentionScan[]) => Promise<Map<string, number>[]>;

const DETERMINERS = new Set(['a', 'an', 'the', 'this', 'that', 'these', 'those']);
const SUBJECT_PRONOUNS = new Set(['it', 'they', 'them', 'my', 'our']);
const PRONOUN_WORDING_WEIGHT = 0.7;

/** Rewords "do coyotes attack people" as "do they attack people", or returns null if the name must stay. */
function replaceNameWithPronoun({ words, mentions: [mention] }: MentionScan): string[] | null {
  if (
    !mention ||
    mention.isYoung ||
    words.slice(0, mention.wordIndex).some((word) => SUBJECT_PRONOUNS.has(word))
  )
    return null;
  const { wordIndex } = mention;
  const startIndex = DETERMINERS.has(words[wordIndex - 1] ?? '') ? wordIndex - 1 : wordIndex;
  if (words[startIndex - 1] === 'baby') return null;
  const isLastWord = wordIndex === words.length - 1;
  const isPlural = mention.isPlural || ['do', 'are'].includes(words[startIndex - 1] ?? '');
  return words.toSpliced(
    startIndex,
    wordIndex + 1 - startIndex,
    isPlural ? (isLastWord ? 'them' : 'they') : 'it',
  );
}

export function createIntentClassifier(
  model: IntentModel,
  content: ChatContent,
  encodeSentences: SentenceEncoder,
): IntentClassifier {
  const extractFeatures = createFeatureExtractor(content, model.vocabulary.split(' '));
  const scoreIntents = createIntentScorer(model);

  /**
   * A name pulls a question towards the examples that share the name, whatever they ask. The wording with a
   * pronoun corrects that, except as far as the name itself points to a refusal, a comparison or a general answer.
   */
  function blendWordings(named: Map<string, number>, pronominal: Map<string, number>): Map<string, number> {
    const namedEvidence = Math.max(
      ...[...named].filter(([intent]) => !content.topics.has(intent)).map(([, probability]) => probability),
    );
    const weight = PRONOUN_WORDING_WEIGHT * (1 - namedEvidence);
    return new Map(
      [...named].map(([intent, probability]) => [
        intent,
        (1 - weight) * probability + weight * (pronominal.get(intent) ?? 0),
      ]),
    );
  }

  return async (scans) => {
    const wordings = scans.map((scan) => ({ named: scan.words, pronominal: replaceNameWithPronoun(scan) }));
    const batch = wordings.flatMap(({ named, pronominal }) => (pronominal ? [named, pronominal] : [named]));
    const embeddings = await encodeSentences(batch.map((words) => words.join(' ')));
    const scoreWords = (words: string[]) =>
      scoreIntents(embeddings[batch.indexOf(words)] ?? [], extractFeatures(words));
    return wordings.map(({ named, pronominal }) =>
      pronominal ? blendWordings(scoreWords(named), scoreWords(pronominal)) : scoreWords(named),
    );
  };
}
