import type { AnimalKind, ChatContent } from '@fernlark/functions/src/chat/chatContent';
import pluralize from 'pluralize';
import { stemmer } from 'stemmer';
import { findPronounIndex } from './pronouns';

export type FeatureExtractor = (words: string[]) => string[];

/** Stands for each word outside the training vocabulary. */
const UNKNOWN_WORD_FEATURE = '@unknown';

/** Longer questions share one length feature. */
const MAX_DISTINCT_LENGTH = 5;
const ANIMAL_TOKEN = '@animal';
const ARTICLES = new Set(['a', 'an', 'the']);
/** "Do they" and "does it" ask the same thing. */
const CANONICAL_FORMS = new Map(
  Object.entries({
    they: 'it',
    them: 'it',
    these: 'it',
    this: 'it',
    their: 'its',
    does: 'do',
    are: 'is',
    has: 'have',
  }),
);
/** As single words these are more often a verb or an adjective than an animal. */
const AMBIGUOUS_NAMES = new Set(['fly', 'swallow', 'swift', 'seal']);

export function isAmbiguousName(word: string, previousWord = ''): boolean {
  return AMBIGUOUS_NAMES.has(word) && !ARTICLES.has(previousWord);
}

/** Maps the singular and the plural of each name to its kind. */
export function indexAnimalKinds(animalKinds: AnimalKind[]): Map<string, AnimalKind> {
  return new Map(
    animalKinds.flatMap((kind) =>
      kind.names.flatMap((name) => [name, pluralize(name), `${name}s`].map((form) => [form, kind] as const)),
    ),
  );
}

/** Returns the extractor of the classifier's sparse features: stems, word classes and token pairs. */
export function createFeatureExtractor(
  { lexicon, animalKinds }: Pick<ChatContent, 'lexicon' | 'animalKinds'>,
  vocabulary: string[],
): FeatureExtractor {
  const kindsByName = indexAnimalKinds(animalKinds);
  const knownStems = new Set(vocabulary.map(stemmer));
  const classesByStem = new Map<string, string[]>();
  for (const [wordClass, words] of Object.entries(lexicon.wordClasses)) {
    for (const stem of words.map(stemmer)) {
      classesByStem.set(stem, [...(classesByStem.get(stem) ?? []), `@${wordClass}`]);
    }
  }

  function describeWord(word: string, previousWord?: string): { token: string; features: string[] } {
    const stem = stemmer(word);
    const classes = classesByStem.get(stem) ?? [];
    const kind = isAmbiguousName(word, previousWord) ? undefined : kindsByName.get(word);
    if (kind) return { token: ANIMAL_TOKEN, features: [ANIMAL_TOKEN, `=${kind.names[0]}`, ...classes] };
    if (!knownStems.has(stem)) return { token: UNKNOWN_WORD_FEATURE, features: [UNKNOWN_WORD_FEATURE] };
    // Short words stay whole because the stemmer merges "its" with "it".
    const token = CANONICAL_FORMS.get(word) ?? (word.length <= 3 ? word : stem);
    return { token, features: [token, ...classes] };
  }

  return (words) => {
    const descriptions = words.flatMap((word, index) =>
      ARTICLES.has(word) ? [] : describeWord(word, words[index - 1]),
    );
    const tokens = ['^', ...descriptions.map(({ token }) => token), '$'];
    const pairs = tokens.slice(1).map((token, index) => `${tokens[index]} ${token}`);
    const lengthFeature = `@length${Math.min(descriptions.length, MAX_DISTINCT_LENGTH)}`;
    const hasAnimal = tokens.includes(ANIMAL_TOKEN) || findPronounIndex(words) >= 0;
    return [
      ...new Set([
        hasAnimal ? lengthFeature : `${lengthFeature}@noAnimal`,
        ...descriptions.flatMap(({ features }) => features),
        ...pairs,
      ]),
    ];
  };
}
