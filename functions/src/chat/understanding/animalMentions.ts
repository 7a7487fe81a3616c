import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject, SubjectFactory } from '@fernlark/functions/src/chat/subject';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import pluralize from 'pluralize';
import { indexAnimalKinds, isAmbiguousName } from './lexicalFeatures';
import { splitWords } from './questionText';
import { listEnglishWords } from './spellingCorrector';
import { createCasualNameFinder } from './taxonNames';

/** An animal's name in a question. */
export interface Mention {
  /** The index of its word in `MentionScan.words`. */
  wordIndex: number;
  /** The conversation's own species is the same object as `ownSubject`. Null if the catalog lacks the animal. */
  subject: Subject | null;
  kindId: string | null;
  isPlural: boolean;
  /** True for a word such as "tadpoles", which no pronoun can replace. */
  isYoung?: boolean;
}

export interface MentionScan {
  /** The question with each animal's name reduced to one word that the classifier knows. */
  words: string[];
  mentions: Mention[];
}

export type MentionScanner = (words: string[], ownSubject: Subject) => MentionScan;

const MAX_NAME_WORD_COUNT = 4;
/** A word this common, such as "chat" or "monitor", is not read as a species name on its own. */
const COMMON_WORD_LEVEL = 20;
/** "Birds" or "a bird" means the whole group, even when the conversation's species belongs to it. */
const WIDE_KINDS = new Set(['bird', 'mammal', 'amphibian', 'reptile', 'fish', 'insect', 'animal']);

interface ScannerDependencies {
  catalog: SpeciesCatalog;
  content: ChatContent;
  subjects: SubjectFactory;
  vocabulary: Set<string>;
}

function isOwnName(names: string[], { name, breed }: Subject): boolean {
  return [name, breed ?? ''].some((ownName) =>
    names.some((form) => ` ${splitWords(ownName).join(' ')}`.endsWith(` ${form}`)),
  );
}

function isOwnKind(kindId: string, isPlural: boolean, previousWord: string, ownSubject: Subject): boolean {
  const isGeneric = isPlural
    ? !['these', 'those'].includes(previousWord)
    : ['a', 'an'].includes(previousWord);
  return ownSubject.kinds.has(kindId) && !(WIDE_KINDS.has(kindId) && isGeneric);
}

export function createMentionScanner({
  catalog,
  content,
  subjects,
  vocabulary,
}: ScannerDependencies): MentionScanner {
  const kindsByName = indexAnimalKinds(content.animalKinds);
  const findTaxon = createCasualNameFinder(catalog);
  const commonWords = new Set([
    ...listEnglishWords(COMMON_WORD_LEVEL),
    ...Object.values(content.lexicon.wordClasses).flat(),
  ]);

  function matchName(
    phrase: string,
    previousWord: string,
    ownSubject: Subject,
  ): Omit<Mention, 'wordIndex'> | null {
    if (isAmbiguousName(phrase, previousWord)) return null;
    const name = pluralize.singular(phrase);
    const parentKinds = content.animalKinds.filter(({ youngNames }) => youngNames.includes(name));
    const parentKind = parentKinds.find(({ names }) => ownSubject.kinds.has(names[0])) ?? parentKinds[0];
    const kind = parentKind ?? kindsByName.get(phrase) ?? kindsByName.get(phrase.replace(' ', ''));
    const match = {
      kindId: kind?.names[0] ?? null,
      isPlural: name !== phrase,
      isYoung: parentKind !== undefined,
    };
    if (!kind && (commonWords.has(phrase) || commonWords.has(name))) return null;

    // "Black bear" is a name of the kind "bear", but it does not mean a Brown Bear.
    const isKindName = kind !== undefined && !phrase.includes(' ');
    if (
      isOwnName([name, phrase], ownSubject) ||
      (isKindName && isOwnKind(kind.names[0], match.isPlural, previousWord, ownSubject))
    ) {
      return { ...match, subject: ownSubject };
    }
    const taxon = kind ? null : (findTaxon(name) ?? findTaxon(phrase));
    const subject = kind ? subjects.fromKind(kind) : taxon && subjects.fromTaxon(taxon);
    if (!kind && !subject) return null;
    return { ...match, subject: subject?.taxon === ownSubject.taxon ? ownSubject : subject };
  }

  function findLongestName(words: string[], startIndex: number, ownSubject: Subject) {
    for (let count = Math.min(MAX_NAME_WORD_COUNT, words.length - startIndex); count > 0; count--) {
      const nameWords = words.slice(startIndex, startIndex + count);
      const match = matchName(nameWords.join(' '), words[startIndex - 1] ?? '', ownSubject);
      if (match) return { match, nameWords };
    }
    return null;
  }

  /** Drops the adjectives, so that "Song Sparrow" does not read as a question about song. */
  function reduceName(nameWords: string[], { kindId, isPlural }: Omit<Mention, 'wordIndex'>): string {
    const headNoun = nameWords.at(-1) ?? '';
    if (nameWords.length === 1 && (kindId !== null || vocabulary.has(headNoun))) return headNoun;
    const noun = kindId ?? kindsByName.get(headNoun)?.names[0] ?? 'animal';
    return isPlural ? pluralize(noun) : noun;
  }

  /** In a chat about a moose, "a cow with a calf" is a moose, and advice on cattle would be dangerous. */
  function replaceSexNames(words: string[], { kinds }: Subject): string[] {
    if (words.includes('than')) return words;
    const ownKinds = content.animalKinds.filter(({ names }) => kinds.has(names[0]));
    return words.map(
      (word) =>
        ownKinds.find(({ sexNames }) => sexNames.includes(pluralize.singular(word)))?.names[0] ?? word,
    );
  }

  return (typedWords, ownSubject) => {
    const questionWords = replaceSexNames(typedWords, ownSubject);
    const scan: MentionScan = { words: [], mentions: [] };
    for (let index = 0; index < questionWords.length;) {
      const found = findLongestName(questionWords, index, ownSubject);
      if (found) scan.mentions.push({ ...found.match, wordIndex: scan.words.length });
      scan.words.push(found ? reduceName(found.nameWords, found.match) : (questionWords[index] ?? ''));
      index += found?.nameWords.length ?? 1;
    }
    return scan;
  };
}
