import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject } from '@fernlark/functions/src/chat/subject';
import pluralize from 'pluralize';
import type { MentionScan } from './animalMentions';
import { findPronounIndex } from './pronouns';

export interface IntentChoice {
  intent: string;
  confidence: number;
}

interface ChoiceContext {
  ownSubject: Subject;
  content: ChatContent;
  /** The words of the on-topic examples. Any other word is foreign. */
  wildlifeWords: Set<string>;
}

const UNKNOWN_CHOICE: IntentChoice = { intent: 'unknown', confidence: 0 };
const LIKELY_CHOICE_COUNT = 3;
const REFUSAL_ODDS_FACTOR = 5;
const OTHER_KIND_FACTOR = 0.3;
/** "And a fox?" is too short for the classifier, which sees little but the name. */
export const BARE_NAME_FOLLOW_UP = /^(and|(and )?(what|how) about) (an? |the )?\w+$/;
const HAZARD_QUESTION = /^(?:is|are) (?:\w+ ){1,4}(venomous|poisonous|toxic|dangerous|deadly)$/;
const HAZARD_COMPARISON = /\b(more|less) (venomous|poisonous|dangerous|deadly) than\b/;
const SUBJECT_NOUN = /\b(?:do|does|is|are|can) (?:an? )?(\w+)/;

/** Below this probability the reply admits that the question was not understood. */
const MIN_CONFIDENCE = 0.3;
/** A general answer is one fixed text, so a near miss is plainly the answer to another question. */
const MIN_GENERAL_CONFIDENCE = 0.4;
/** A question with a foreign word and no animal needs more evidence to count as on topic. */
const MIN_CONFIDENCE_WITHOUT_ANIMAL = 0.6;
/** A missed emergency costs more than needless first-aid advice. */
const MIN_EMERGENCY_PROBABILITY = 0.3;

const EMERGENCY_INTENTS = new Set(['bitten', 'ingestion', 'pet_injury', 'snakebite', 'sting_first_aid']);
const CONTEXT_INTENTS = new Set([
  'more',
  'same_question',
  'acknowledgement',
  'greeting',
  'thanks',
  'correction',
  'unknown',
  'assistant',
]);

export function isEmergency(intent: string): boolean {
  return EMERGENCY_INTENTS.has(intent);
}

/** False for small talk and for a follow-up that has no meaning without an earlier question. */
export function isSelfContained(intent: string): boolean {
  return !CONTEXT_INTENTS.has(intent) && !intent.startsWith('follow_up_');
}

function sumProbabilities(choices: IntentChoice[]): number {
  return choices.reduce((sum, { confidence }) => sum + confidence, 0);
}

/** Discounts the general answers about other kinds of animal, and sorts by descending probability. */
function rankIntents(
  probabilities: Map<string, number>,
  scan: MentionScan,
  { ownSubject, content }: ChoiceContext,
): IntentChoice[] {
  const hasPronoun = scan.words.includes('it') || findPronounIndex(scan.words) >= 0;
  const kinds = new Set([
    ...(hasPronoun || scan.mentions.length === 0 ? ownSubject.kinds : []),
    ...scan.mentions.flatMap(({ subject, kindId }) => [...(subject?.kinds ?? []), kindId ?? 'animal']),
  ]);
  // Without any animal, a question such as "what is a syrinx?" can still be about another kind.
  const otherKindFactor = hasPronoun || scan.mentions.length > 0 ? 0 : OTHER_KIND_FACTOR;
  const choices = [...probabilities].map(([intent, probability]) => {
    const applies = content.generalAnswers.get(intent)?.kinds?.some((kind) => kinds.has(kind)) ?? true;
    return { intent, confidence: applies ? probability : probability * otherKindFactor };
  });
  const total = sumProbabilities(choices);
  return choices
    .map(({ intent, confidence }) => ({ intent, confidence: confidence / total }))
    .sort((first, second) => second.confidence - first.confidence);
}

/** Intents that read the same content give similar answers, so doubt between them is no reason to give up. */
function getPooledConfidence(best: IntentChoice, choices: IntentChoice[], { topics }: ChatContent): number {
  const getSource = (intent: string) => topics.get(intent)?.sources[0] ?? intent;
  return sumProbabilities(choices.filter(({ intent }) => getSource(intent) === getSource(best.intent)));
}

/** True for "how long do axolotls live" when the catalog has no axolotl, so that the find does not stand in. */
function hasUnknownSubject(words: string[], wildlifeWords: Set<string>): boolean {
  const noun = SUBJECT_NOUN.exec(words.join(' '))?.[1];
  return noun !== undefined && ![noun, pluralize.singular(noun)].some((form) => wildlifeWords.has(form));
}

/** Weights the refusal by evidence that a linear model cannot combine: an animal is named, or a foreign word is. */
function weightRefusal(
  probabilities: Map<string, number>,
  hasAnimal: boolean,
  hasForeignWord: boolean,
): Map<string, number> {
  if (hasAnimal === hasForeignWord) return probabilities;
  const factor = hasAnimal ? 1 / REFUSAL_ODDS_FACTOR : REFUSAL_ODDS_FACTOR;
  return new Map(probabilities).set('off_topic', (probabilities.get('off_topic') ?? 0) * factor);
}

/** Returns the intent of a question such as "is a blue-ringed octopus dangerous?", from its syntax alone. */
function findHazardIntent({ words, mentions }: MentionScan): string | null {
  if (mentions.length > 0 && HAZARD_COMPARISON.test(words.join(' '))) return 'comparison';
  const adjective = HAZARD_QUESTION.exec(words.join(' '))?.[1];
  if (!adjective) return null;
  const namesAnimal = mentions.some(({ wordIndex }) => wordIndex === words.length - 2);
  if (!namesAnimal) return null;
  return ['dangerous', 'deadly'].includes(adjective) ? 'danger' : 'venom';
}

export function chooseIntent(
  probabilities: Map<string, number>,
  scan: MentionScan,
  context: ChoiceContext,
): IntentChoice {
  const { content, wildlifeWords } = context;
  if (scan.mentions.some(({ isYoung }) => !isYoung) && BARE_NAME_FOLLOW_UP.test(scan.words.join(' '))) {
    return { intent: 'same_question', confidence: 1 };
  }
  const hazardIntent = findHazardIntent(scan);
  if (hazardIntent) return { intent: hazardIntent, confidence: 1 };

  const hasAnimal = scan.mentions.length > 0 || findPronounIndex(scan.words) >= 0;
  const hasForeignWord = scan.words.some(
    (word) => !wildlifeWords.has(word) && !wildlifeWords.has(pluralize.singular(word)),
  );
  const choices = rankIntents(weightRefusal(probabilities, hasAnimal, hasForeignWord), scan, context);

  const emergencies = choices.filter(({ intent }) => isEmergency(intent));
  const emergencyProbability = sumProbabilities(emergencies);
  if (emergencies[0] && emergencyProbability >= MIN_EMERGENCY_PROBABILITY) {
    return { intent: emergencies[0].intent, confidence: emergencyProbability };
  }

  const likelyChoices = choices
    .slice(0, LIKELY_CHOICE_COUNT)
    .map((choice) => ({ ...choice, confidence: getPooledConfidence(choice, choices, content) }));
  const best =
    likelyChoices.find(
      ({ intent, confidence }) =>
        confidence >= (content.generalAnswers.has(intent) ? MIN_GENERAL_CONFIDENCE : MIN_CONFIDENCE),
    ) ?? UNKNOWN_CHOICE;
  // Only an animal is venomous, even one whose name the catalog lacks, so this is neither a refusal nor about the find.
  if (!hasAnimal && hasForeignWord && scan.words.includes('venomous')) {
    return content.generalAnswers.has(best.intent) ? best : UNKNOWN_CHOICE;
  }
  if (hasAnimal || !hasForeignWord) return best;
  if (best.confidence < MIN_CONFIDENCE_WITHOUT_ANIMAL)
    return { intent: 'off_topic', confidence: MIN_CONFIDENCE };
  return content.topics.has(best.intent) && hasUnknownSubject(scan.words, wildlifeWords)
    ? UNKNOWN_CHOICE
    : best;
}
