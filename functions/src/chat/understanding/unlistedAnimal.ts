import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject } from '@fernlark/functions/src/chat/subject';
import pluralize from 'pluralize';
import type { MentionScan } from './animalMentions';
import { BARE_NAME_FOLLOW_UP, isEmergency } from './intentChoice';
import { findPronounIndex } from './pronouns';
import { listEnglishWords } from './spellingCorrector';

/** Returns true if `scan`, classified as `intent`, is about an animal that the catalog lacks. */
export type UnlistedAnimalDetector = (scan: MentionScan, intent: string, ownSubject: Subject) => boolean;

const MAX_NAME_WORD_COUNT = 3;
const HAZARD_WORD =
  /\b(venom\w*|poison\w*|toxic|danger\w*|deadl\w+|lethal|fatal|harm\w*|safe|aggressive|attacks?|kills?|hurts?|bit|bites?|bitten|stings?|stung|touch\w*|handle)\b/;
/** Unlike "dangerous", these words imply an animal. */
const ANIMAL_HAZARD_WORD = /\b(venom\w*|bites?|bitten|stings?|stung)\b/;

// Each prefix is matched against the words that precede a name.
const OBJECT_PREFIX = /\b(my|our|(eats?|hunts?|catch|attacks?|kills?|hurts?|to|for)( an?| the)?)$/;
const SUBJECT_PREFIX = /(^|\b(is|are|do|does|can|could|will|would|by|saw|found) ?)((an?|the)( \w+)?)?$/;
const ARTICLE_PREFIX = /\ban?( \w+)?$/;
const COUNT_NOUN_PREFIX = /\b(the|are|do)$/;
const MODIFIER_PREFIX = /\b(is|can|could|will|would|does) an?( (?!baby|young|male|female|wild)\w+){1,2}$/;
/** The noun before these is the victim: "a jogger was bitten". */
const PASSIVE_AUXILIARIES = new Set(['was', 'were', 'got', 'get', 'has', 'have']);

export function createUnlistedAnimalDetector(
  content: ChatContent,
  wildlifeWords: Set<string>,
  offTopicWords: Set<string>,
): UnlistedAnimalDetector {
  const englishWords = new Set(listEnglishWords());

  function startsOtherAnimalName(words: string[], index: number): boolean {
    return Array.from({ length: MAX_NAME_WORD_COUNT }, (_, offset) => words.slice(index, index + offset + 1))
      .map((nameWords) => nameWords.join(' '))
      .some(
        (name) =>
          content.otherAnimalNames.has(name) || content.otherAnimalNames.has(pluralize.singular(name)),
      );
  }

  /** True for "zorbles" in "are zorbles deadly", but not for a mass noun or a dictionary word such as "chainsaws". */
  function isLikelyAnimalName(word: string, prefix: string, question: string): boolean {
    const singular = pluralize.singular(word);
    if ([word, singular].some((form) => wildlifeWords.has(form) || offTopicWords.has(form))) return false;
    if (!SUBJECT_PREFIX.test(prefix)) return false;
    const isCountNoun = singular !== word || ARTICLE_PREFIX.test(prefix);
    const impliesAnimal = ANIMAL_HAZARD_WORD.test(question);
    if (englishWords.has(word)) return isCountNoun && impliesAnimal;
    return isCountNoun || impliesAnimal || COUNT_NOUN_PREFIX.test(prefix);
  }

  /** True for "is a king brown snake deadly" when the find is another snake, whose mild caution would mislead. */
  function namesUnlistedRelative({ words, mentions }: MentionScan, ownSubject: Subject): boolean {
    return mentions.some(
      ({ subject, kindId, wordIndex }) =>
        subject === ownSubject &&
        content.kindWarnings.has(kindId ?? '') &&
        MODIFIER_PREFIX.test(words.slice(0, wordIndex).join(' ')),
    );
  }

  return (scan, intent, ownSubject) => {
    const { words, mentions } = scan;
    const question = words.join(' ');
    const isHazardQuestion = isEmergency(intent) || HAZARD_WORD.test(question);
    if (!isHazardQuestion && !content.topics.has(intent) && !BARE_NAME_FOLLOW_UP.test(question)) return false;
    if (isHazardQuestion && !isEmergency(intent) && namesUnlistedRelative(scan, ownSubject)) return true;
    const pronounIndex = findPronounIndex(words);

    return words.some((word, index) => {
      // A listed name wins over the unknown word before it, as in "is a Sonoran rattlesnake venomous".
      if (mentions.some(({ wordIndex }) => wordIndex === index || wordIndex === index + 1)) return false;
      const prefix = words.slice(0, index).join(' ');
      const isFirstAnimal =
        (pronounIndex < 0 || pronounIndex > index) && mentions.every(({ wordIndex }) => wordIndex > index);
      if (startsOtherAnimalName(words, index)) {
        return isFirstAnimal || (isHazardQuestion && !OBJECT_PREFIX.test(prefix));
      }
      const isVictim = PASSIVE_AUXILIARIES.has(words[index + 1] ?? '');
      return isHazardQuestion && isFirstAnimal && !isVictim && isLikelyAnimalName(word, prefix, question);
    });
  };
}
