import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject } from '@fernlark/functions/src/chat/subject';
import type { MentionScan } from './animalMentions';

export interface IntentChoice {
  intent: string;
  confidence: number;
}

/** Below this probability the reply admits that the question was not understood. */
const MIN_CONFIDENCE = 0.3;
/** A general answer is one fixed text, so a near miss is plainly the answer to another question. */
const MIN_GENERAL_CONFIDENCE = 0.45;
/** A question with no animal and no pronoun in it needs more evidence to count as on topic. */
const MIN_CONFIDENCE_WITHOUT_ANIMAL = 0.45;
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
export const ANIMAL_PRONOUNS = new Set(['it', 'its', 'they', 'them', 'their', 'these', 'this', 'he', 'she']);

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

/** Drops the general answers about other kinds of animal, and returns the rest by descending probability. */
function rankApplicableIntents(
  probabilities: Map<string, number>,
  kinds: Set<string>,
  { generalAnswers }: ChatContent,
): IntentChoice[] {
  const choices = [...probabilities]
    .filter(([intent]) => generalAnswers.get(intent)?.kinds?.some((kind) => kinds.has(kind)) ?? true)
    .map(([intent, confidence]) => ({ intent, confidence }));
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

export function chooseIntent(
  probabilities: Map<string, number>,
  { words, mentions }: MentionScan,
  ownSubject: Subject,
  content: ChatContent,
): IntentChoice {
  const hasPronoun = words.some((word) => ANIMAL_PRONOUNS.has(word));
  const kinds = new Set([
    ...(hasPronoun || mentions.length === 0 ? ownSubject.kinds : []),
    ...mentions.flatMap(({ subject, kindId }) => [...(subject?.kinds ?? []), kindId ?? 'animal']),
  ]);
  // Without a named animal, a question such as "what is a syrinx?" can be about any kind.
  const isUnrestricted = !hasPronoun && mentions.length === 0;
  const choices = rankApplicableIntents(
    probabilities,
    isUnrestricted ? new Set(content.animalKinds.map(({ names }) => names[0])) : kinds,
    content,
  );

  const emergencies = choices.filter(({ intent }) => isEmergency(intent));
  const emergencyProbability = sumProbabilities(emergencies);
  if (emergencies[0] && emergencyProbability >= MIN_EMERGENCY_PROBABILITY) {
    return { intent: emergencies[0].intent, confidence: emergencyProbability };
  }

  const [best = { intent: 'unknown', confidence: 0 }] = choices;
  const confidence = getPooledConfidence(best, choices, content);
  if (isUnrestricted && confidence < MIN_CONFIDENCE_WITHOUT_ANIMAL) {
    const isRefusalLikely = choices.slice(0, 3).some(({ intent }) => intent === 'off_topic');
    if (isRefusalLikely) return { intent: 'off_topic', confidence };
  }
  const minConfidence = content.generalAnswers.has(best.intent) ? MIN_GENERAL_CONFIDENCE : MIN_CONFIDENCE;
  return { intent: confidence >= minConfidence ? best.intent : 'unknown', confidence };
}
