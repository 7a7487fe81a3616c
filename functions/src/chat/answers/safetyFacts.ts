import type { Turn } from '@fernlark/functions/src/chat/conversation';
import type { Subject } from '@fernlark/functions/src/chat/subject';
import type { TopicPlan } from '@fernlark/functions/src/chat/topicPlan';
import type { AnswerContext } from './answerContext';
import { retrieveSentences } from './sentenceRetrieval';
import { getBestText, type Sentence } from './sentences';

const TOXICITY = /\b(poison|venom|toxi|sting|sick|ill\b|lick)/i;
const PETS = /\b(pets?|cats?|dogs?|poultry|hens|chickens|livestock)\b/i;
/** Prey that is comparable to a pet, poultry or a pond fish. */
const VERTEBRATE_PREY =
  /\b(mammals|rodents|mice|rats|voles|rabbits|hares|squirrels|deer|livestock|poultry|birds|pigeons|ducks|fish|meat)\b/i;

interface SafetyFacts {
  /** Set when the subject has no caution on the plan's topic, because missing data does not imply safety. */
  warning?: string;
  sentences: Sentence[];
}

export function findKindWarning(subject: Subject, { catalog, content }: AnswerContext): string | undefined {
  const { kinds, taxon } = subject;
  const kindWarning = [...content.kindWarnings].find(([kind]) => kinds.has(kind))?.[1];
  if (kindWarning) return kindWarning;
  if (taxon.taxonGroup !== 'other') return undefined;
  return content.kindWarnings.get(catalog.findTaxon(taxon.scientificName) ? 'other' : 'unlisted');
}

/** Returns the whole caution, followed by a sentence that matches `plan.cue` if the caution does not. */
export function selectSafetyFacts(plan: TopicPlan, turn: Turn, context: AnswerContext): SafetyFacts {
  const { subject, isPlural } = turn;
  const caution = getBestText(subject, ['caution'], context);
  const { own, group } = retrieveSentences(plan, turn, context);
  const matches = own.length > 0 ? own : group;
  const isOnTopic = caution.some(({ text }) => plan.cue?.test(text) ?? true);
  const sentences = caution.length > 0 ? [...caution, ...(isOnTopic ? [] : own.slice(0, 1))] : matches;

  // A group's text on toxicity says what the warning would. A species' own safety text may be a reassurance.
  const hasToxicityText = sentences.some(
    (sentence) =>
      (sentence.topic === 'caution' || sentence.layer === 'group' || subject.taxon.rank !== 'species') &&
      TOXICITY.test(sentence.text),
  );
  // "Are snakes venomous?" resolves to the find when that is a snake, but asks about the whole kind.
  const asksAboutKind = isPlural && subject.taxon.rank === 'species';
  const needsWarning = asksAboutKind || !(isOnTopic || hasToxicityText);
  return { warning: needsWarning ? findKindWarning(subject, context) : undefined, sentences };
}

/** Returns the diet sentence if the question can be about predation and the subject takes vertebrate prey. */
export function findPredationFacts(
  { warning = '', sentences }: SafetyFacts,
  { subject, words }: Turn,
  context: AnswerContext,
): Sentence[] {
  const concernsToxicity = TOXICITY.test([...words, warning, ...sentences.map(({ text }) => text)].join(' '));
  const mentionsPets = sentences.some(({ text }) => PETS.test(text));
  if (concernsToxicity || mentionsPets) return [];
  return getBestText(subject, ['diet'], context)
    .slice(0, 1)
    .filter(({ text }) => VERTEBRATE_PREY.test(text));
}
