import type { AnimalKind } from '@fernlark/functions/src/chat/chatContent';
import type { Subject, SubjectFactory } from '@fernlark/functions/src/chat/subject';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import type { Taxon } from '@fernlark/functions/src/species/taxon';
import pluralize from 'pluralize';
import { indexAnimalKinds, isAmbiguousName } from './lexicalFeatures';
import { splitWords } from './questionText';
import { listEnglishWords } from './spellingCorrector';

/** An animal's name in a question. */
export interface Mention {
  /** The index of its first word in `MentionScan.words`. */
  wordIndex: number;
  /** The conversation's own species is the same object as `ownSubject`. Null if the catalog lacks the animal. */
  subject: Subject | null;
  kindId: string | null;
  isPlural: boolean;
}

export interface MentionScan {
  /** The question with each species name reduced to a word that the classifier knows. */
  words: string[];
  mentions: Mention[];
}

export type MentionScanner = (words: string[], ownSubject: Subject) => MentionScan;

const MAX_NAME_WORD_COUNT = 4;
/** A word this common, such as "chat" or "rail", is not read as a species name on its own. */
const COMMON_WORD_LEVEL = 35;
/** In the plural these mean the whole group, even when the conversation's species belongs to it. */
const WIDE_KINDS = new Set(['bird', 'mammal', 'amphibian', 'reptile', 'fish', 'insect', 'animal']);
const DEMONSTRATIVES = new Set(['this', 'that', 'these', 'those']);

interface ScannerDependencies {
  catalog: SpeciesCatalog;
  subjects: SubjectFactory;
  animalKinds: AnimalKind[];
  vocabulary: string[];
}

export function createMentionScanner(dependencies: ScannerDependencies): MentionScanner {
  const { catalog, subjects, animalKinds, vocabulary } = dependencies;
  const kindsByName = indexAnimalKinds(animalKinds);
  const commonWords = new Set([...vocabulary, ...listEnglishWords(COMMON_WORD_LEVEL)]);

  /** Many genera share a name such as "Warbler", so a name that no species has stands for the family. */
  function findNamedTaxon(name: string): Taxon | null {
    const taxon = catalog.findTaxon(name);
    if (!taxon) return null;
    // The catalog ignores spaces, so that "an as" would find the genus Anas.
    if (
      splitWords(taxon.scientificName).length === 1 &&
      splitWords(taxon.commonName).length < name.split(' ').length
    ) {
      return null;
    }
    if (taxon.rank === 'species') return taxon;
    const namesake = name.includes(' ') ? findCommonestNamesake(taxon, name) : undefined;
    return namesake ?? (taxon.rank === 'genus' ? (taxon.lineage[0] ?? taxon) : taxon);
  }

  /** "Barn owl" is a family's name, but people mean a species such as the Western Barn Owl. */
  function findCommonestNamesake(group: Taxon, name: string): Taxon | undefined {
    return catalog.taxa
      .filter((taxon) => taxon.rank === 'species' && taxon.lineage[0] === group)
      .filter((taxon) => splitWords(taxon.commonName).join(' ').endsWith(name))
      .sort((first, second) => second.commonness - first.commonness)[0];
  }

  function matchName(
    phrase: string,
    previousWord: string,
    ownSubject: Subject,
  ): Omit<Mention, 'wordIndex'> | null {
    if (isAmbiguousName(phrase, previousWord)) return null;
    const name = pluralize.singular(phrase);
    const kind = kindsByName.get(phrase);
    const kindId = kind?.names[0] ?? null;
    const match = { kindId, isPlural: name !== phrase };
    if (!kind && commonWords.has(phrase)) return null;

    const isOwnName = [ownSubject.name, ownSubject.breed ?? ''].some((ownName) =>
      [name, phrase].some((form) => ` ${splitWords(ownName).join(' ')}`.endsWith(` ${form}`)),
    );
    const isOwnKind =
      kindId !== null &&
      ownSubject.kinds.has(kindId) &&
      (!WIDE_KINDS.has(kindId) ||
        DEMONSTRATIVES.has(previousWord) ||
        (previousWord === 'the' && !match.isPlural));
    if (isOwnName || isOwnKind) return { ...match, subject: ownSubject };
    if (kind) return { ...match, subject: subjects.fromKind(kind) };

    const taxon = findNamedTaxon(name) ?? findNamedTaxon(phrase);
    if (!taxon) return null;
    return { ...match, subject: taxon === ownSubject.taxon ? ownSubject : subjects.fromTaxon(taxon) };
  }

  function findLongestName(words: string[], startIndex: number, ownSubject: Subject) {
    for (let count = Math.min(MAX_NAME_WORD_COUNT, words.length - startIndex); count > 0; count--) {
      const nameWords = words.slice(startIndex, startIndex + count);
      const match = matchName(nameWords.join(' '), words[startIndex - 1] ?? '', ownSubject);
      if (match) return { match, nameWords };
    }
    return null;
  }

  return (questionWords, ownSubject) => {
    const scan: MentionScan = { words: [], mentions: [] };
    for (let index = 0; index < questionWords.length;) {
      const found = findLongestName(questionWords, index, ownSubject);
      if (!found) {
        scan.words.push(questionWords[index++] ?? '');
        continue;
      }
      const { match, nameWords } = found;
      // Only the head noun stays, so that "Song Sparrow" does not read as a question about song.
      const headNoun = nameWords.at(-1) ?? '';
      const genericNoun = match.isPlural ? 'animals' : 'animal';
      scan.mentions.push({ ...match, wordIndex: scan.words.length });
      scan.words.push(...(match.kindId ? nameWords : [kindsByName.has(headNoun) ? headNoun : genericNoun]));
      index += nameWords.length;
    }
    return scan;
  };
}
